import { utcSecond } from '../../../utils/time/utcText';
import type { RadarService, TileLayer } from '../../mapPorts';
import type { Transport } from '../../transport/transport';
import { withQuery } from '../../transport/withQuery';
import { parseRadarTimes } from './parseRadarTimes';
import { RADAR_SERVICES } from './radarServices';

/** The times of the frames that a service has, newest first. */
export async function fetchRadarTimes(transport: Transport, service: RadarService): Promise<number[]> {
  const { base, layer } = RADAR_SERVICES[service];
  const query = { service: 'WMS', version: '1.3.0', request: 'GetCapabilities' };
  // Unless told a layer, GeoMet describes thousands.
  const url = withQuery(base, service === 'geomet' ? { ...query, layer } : query);
  return parseRadarTimes(await transport.text(url));
}

/** The tile template of one frame. */
export function liveRadarAddress({ address }: TileLayer, timeMs: number): string {
  return address.replace('{time}', utcSecond(timeMs));
}
