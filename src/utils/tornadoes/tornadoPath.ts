import { toPosition, type Position } from '../geo/point';
import type { TornadoEvent } from './tornado';

/** The best path on record: the track, else a straight line, else the touchdown alone. */
export function tornadoPath({
  trackGeo,
  start,
  end,
}: Pick<TornadoEvent, 'trackGeo' | 'start' | 'end'>): Position[] {
  return trackGeo ?? (end === null ? [start] : [start, end]).map(toPosition);
}
