import type { Circle } from '../geo/circle';
import type { Country } from '../places/place';
import type { RatingLevel } from './rating';

/** As an `outbreakId`, matches the tornadoes of every famous outbreak. */
export const ANY_OUTBREAK = 'all';

/** Each part that is set narrows the search. */
export interface TornadoQuery {
  /** Measured to the nearest part of the path, not to the touchdown. */
  near?: Circle;
  /** First and last day as YYYY-MM-DD, on the calendar of the place where the tornado struck. */
  from?: string;
  to?: string;
  /** Setting either leaves out unrated tornadoes. */
  min?: RatingLevel;
  max?: RatingLevel;
  country?: Country;
  outbreakId?: string;
}

/** True if dates, ratings or a country narrow the search. */
export function isFiltered({ from, to, min, max, country }: TornadoQuery): boolean {
  return (from ?? to ?? min ?? max ?? country) !== undefined;
}
