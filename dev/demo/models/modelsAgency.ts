import type { DemoAgency } from '../scenario';
import { geometReply } from './geometReply';
import { nomadsReply } from './nomadsReply';

export const modelsAgency: DemoAgency = ({ host, searchParams }, world) => {
  if (host === 'nomads.ncep.noaa.gov') return nomadsReply(searchParams, world);
  const asksForValue = host === 'geo.weather.gc.ca' && searchParams.get('REQUEST') === 'GetFeatureInfo';
  return asksForValue ? geometReply(searchParams, world) : undefined;
};
