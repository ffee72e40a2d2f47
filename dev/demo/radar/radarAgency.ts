import type { DemoAgency } from '../scenario';

export const radarAgency: DemoAgency = () => undefined;
