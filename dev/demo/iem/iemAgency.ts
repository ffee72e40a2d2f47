import type { DemoAgency } from '../scenario';

export const iemAgency: DemoAgency = () => undefined;
