import { isContiguousUs } from '../../utils/outlooks/contiguousUs';
import type { Locality } from '../../utils/places/place';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';
import type { RadarService } from '../mapPorts';
import { fetchRadarTimes } from '../providers/radar/liveRadar';
import { SourceError } from '../transport/SourceError';
import type { Feed } from './feed';

const LOOP_FRAMES = 6;
const MIN_FRAME_GAP_MS = 5 * MINUTE_MS;

export interface RadarLoop {
  service: RadarService;
  /** Oldest first, ending on the newest frame that the service has. */
  timesMs: number[];
}

/** The services that cover a place, in the order to try them. */
export function radarServicesFor(place: Locality): RadarService[] {
  if (place.country === 'CA') return ['geomet'];
  return isContiguousUs(place) ? ['mrms', 'geomet'] : [];
}

function loopTimes(newestFirstMs: number[]): number[] {
  const loop: number[] = [];
  for (const timeMs of newestFirstMs)
    if (timeMs <= (loop[0] ?? Infinity) - MIN_FRAME_GAP_MS) loop.unshift(timeMs);
  return loop.slice(-LOOP_FRAMES);
}

/** About the last half hour of radar, from the first service that answers. */
export const radarFeed: Feed<RadarService[], RadarLoop> = {
  freshMs: 3 * MINUTE_MS,
  keepMs: HOUR_MS,
  key: services => `radar/${services.join()}`,
  async load(services, { transport }) {
    let failure: unknown = new SourceError({ kind: 'notCovered' });
    for (const service of services) {
      try {
        return { service, timesMs: loopTimes(await fetchRadarTimes(transport, service)) };
      } catch (error) {
        failure = error;
      }
    }
    throw failure;
  },
};
