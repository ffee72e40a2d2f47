import type { DemoAgency } from '../scenario';

export const modelsAgency: DemoAgency = () => undefined;
