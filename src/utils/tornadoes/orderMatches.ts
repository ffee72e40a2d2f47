import type { Circle } from '../geo/circle';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import type { Matches } from './catalogue/matches';
import type { MatchOrder } from './matchOrder';
import { RATING_LEVELS, ratingsAt, type Rating } from './rating';

const METRES_PER_KM = 1000;
const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
/** More days than the record spans, so that a date only ever breaks a tie. */
const TIE_BREAK_DAYS = 2 ** 16;

const LEVEL_OF: Partial<Record<Rating, number>> = Object.fromEntries(
  RATING_LEVELS.flatMap(level => ratingsAt(level).map(rating => [rating, level])),
);

/** A whole number for the match at an index. The lowest is listed first. */
type Rank = (index: number) => number;

/** Unknown values go last. */
const RANKS: Record<MatchOrder, (matches: Matches, near?: Circle) => Rank> = {
  rating: ({ column }) => {
    const [ratings, days] = [column('rating'), column('day')];
    return index => -(LEVEL_OF[ratings[index] ?? 'EFU'] ?? -1) * TIE_BREAK_DAYS - (days[index] ?? 0);
  },
  deaths: ({ column }) => {
    const [deaths, days] = [column('fatalities'), column('day')];
    return index => -(deaths[index] ?? -1) * TIE_BREAK_DAYS - (days[index] ?? 0);
  },
  date: ({ column }) => {
    const [days, minutes] = [column('day'), column('minuteOfDay')];
    return index => -(days[index] ?? 0) * MINUTES_PER_DAY - (minutes[index] ?? 0);
  },
  distance: ({ distancesKm }, near) => {
    const km = near ? distancesKm(near) : [];
    return index => Math.round((km[index] ?? 0) * METRES_PER_KM);
  },
};

/** Sorts strongest, latest, closest or deadliest first. Returns a way to take the first few indexes. */
export function orderMatches(
  matches: Matches,
  order: MatchOrder,
  near?: Circle,
): (limit: number) => number[] {
  const { count } = matches;
  const rankOf = RANKS[order](matches, near);
  // With rank and index in one number the engine sorts natively. Without a JIT, a comparator is far slower.
  const packed = new Float64Array(count);
  for (let index = 0; index < count; index++) packed[index] = rankOf(index) * count + index;
  packed.sort();
  return limit => Array.from(packed.subarray(0, limit), both => both - Math.floor(both / count) * count);
}
