import type { DemoAgency } from '../scenario';

export const ecccAgency: DemoAgency = () => undefined;
