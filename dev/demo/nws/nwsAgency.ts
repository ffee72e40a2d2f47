import type { DemoAgency } from '../scenario';

export const nwsAgency: DemoAgency = () => undefined;
