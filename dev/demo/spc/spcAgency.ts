import type { DemoAgency } from '../scenario';

export const spcAgency: DemoAgency = () => undefined;
