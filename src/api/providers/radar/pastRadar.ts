import { MINUTE_MS } from '../../../utils/time/durations';
import { utcDigits } from '../../../utils/time/utcText';
import type { TornadoRecord } from '../../../utils/tornadoes/tornado';
import type { TileLayer } from '../../mapPorts';

export const PAST_RADAR_STEP_MS = 5 * MINUTE_MS;

/** Sharpest first. */
const PRODUCTS = [
  { name: 'N0Q', sinceMs: Date.UTC(2010, 10, 13, 16, 25) },
  { name: 'N0R', sinceMs: Date.UTC(1995, 0, 1) },
];

/** The archive covers the lower 48 states from 1995. A tornado with no time on record has no frame to match. */
export function hasPastRadar({
  country,
  start,
  startTimeMs,
  isTimeKnown,
}: Pick<TornadoRecord, 'country' | 'start' | 'startTimeMs' | 'isTimeKnown'>): boolean {
  const isInLower48 = country === 'US' && start.lat > 24 && start.lat < 50;
  return isInLower48 && isTimeKnown && PRODUCTS.some(({ sinceMs }) => startTimeMs >= sinceMs);
}

/** The tile templates that may hold a frame, in the order to try them. */
export function pastRadarAddresses({ address }: TileLayer, frameMs: number): string[] {
  const time = utcDigits(frameMs);
  return PRODUCTS.filter(({ sinceMs }) => frameMs >= sinceMs).map(({ name }) =>
    address.replace('{product}', name).replace('{time}', time),
  );
}
