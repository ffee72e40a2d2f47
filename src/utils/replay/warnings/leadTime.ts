import { isInsideArea } from '../../geo/area';
import type { Point } from '../../geo/point';
import { MINUTE_MS } from '../../time/durations';
import type { HistoricWarning } from '../historicWarning';
import { pointAtKm, timeAtKm, type Passage } from '../passage';
import { spansInForce, strongestOver } from './inForce';
import { withUntimedUpdates } from './untimedUpdates';
import { SEARCH_MARGIN_MS } from './warningSearch';

export type LeadTime =
  /** `atLeast`: the cover reaches back beyond the warnings that were looked up. */
  { status: 'warned' | 'atLeast' | 'late'; minutes: number } | { status: 'unwarned' };

export interface Arrival {
  point: Point;
  timeMs: number;
}

const PATH_SAMPLES = 200;

/**
 * How long a point had been under tornado warnings without a break when the tornado reached it. An
 * earlier storm's warning that had run out by then does not count.
 */
export function leadTime(
  warnings: HistoricWarning[],
  { point, timeMs }: Arrival,
  touchdownMs: number,
): LeadTime {
  const cover = spansInForce(
    withUntimedUpdates(warnings).filter(
      ({ kind, polygon }) => kind === 'tornado' && isInsideArea(point, polygon),
    ),
  ).find(({ endMs }) => endMs > timeMs);

  if (cover === undefined || cover.startMs > timeMs + SEARCH_MARGIN_MS) return { status: 'unwarned' };
  // Whole clock minutes, so that the figure agrees with the two times as they are shown.
  const minutes = Math.floor(timeMs / MINUTE_MS) - Math.floor(cover.startMs / MINUTE_MS);
  if (minutes < 0) return { status: 'late', minutes: -minutes };
  return { status: cover.startMs < touchdownMs - SEARCH_MARGIN_MS ? 'atLeast' : 'warned', minutes };
}

/** The share of the path, from 0 to 1, that was under a tornado warning as the tornado crossed it. */
export function warnedShare(warnings: HistoricWarning[], passage: Passage): number {
  const samplesKm = Array.from(
    { length: PATH_SAMPLES },
    (_, n) => ((n + 0.5) / PATH_SAMPLES) * passage.lengthKm,
  );
  const cover = withUntimedUpdates(warnings);
  const warned = samplesKm.filter(
    km => strongestOver(cover, pointAtKm(passage, km), timeAtKm(passage, km))?.kind === 'tornado',
  );
  return warned.length / PATH_SAMPLES;
}
