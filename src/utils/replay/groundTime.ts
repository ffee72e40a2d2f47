import { distanceKm } from '../geo/distance';
import { HOUR_MS } from '../time/durations';
import type { TornadoRecord } from '../tornadoes/tornado';

export const ASSUMED_SPEED_KMH = 50;

type Timing = Pick<TornadoRecord, 'startTimeMs' | 'endTimeMs' | 'lengthKm' | 'start' | 'end'>;

/** Null without an end time. Times are kept to the minute, so an end in the minute of touchdown tells nothing. */
export function recordedGroundTimeMs({ startTimeMs, endTimeMs }: Timing): number | null {
  return endTimeMs !== null && endTimeMs > startTimeMs ? endTimeMs - startTimeMs : null;
}

/** Most records have no end time, and get one from the length of the path. */
export function groundTimeMs(timing: Timing): number {
  const lengthKm = timing.lengthKm || distanceKm(timing.start, timing.end ?? timing.start);
  return recordedGroundTimeMs(timing) ?? Math.round((lengthKm / ASSUMED_SPEED_KMH) * HOUR_MS);
}
