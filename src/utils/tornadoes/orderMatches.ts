import type { Circle } from '../geo/circle';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import type { Matches } from './catalogue/matches';
import type { MatchOrder } from './matchOrder';
import { RATING_LEVELS, ratingsAt, type Rating } from './rating';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
/** More days than the record spans, so that a date only ever breaks a tie. */
const TIE_BREAK_DAYS = 2 ** 16;

const LEVEL_OF: Partial<Record<Rating, number>> = Object.fromEntries(
  RATING_LEVELS.flatMap(level => ratingsAt(level).map(rating => [rating, level])),
);

function mostThenLatest<Value>(
  matches: Matches,
  values: Value[],
  amountOf: (value: Value) => number,
): number[] {
  const days = matches.column('day');
  return values.map((value, index) => -(amountOf(value) * TIE_BREAK_DAYS + (days[index] ?? 0)));
}

/** A whole number for each match. The lowest is listed first, and unknown values last. */
const RANKS: Record<MatchOrder, (matches: Matches, near?: Circle) => number[]> = {
  rating: matches => mostThenLatest(matches, matches.column('rating'), rating => LEVEL_OF[rating] ?? -1),
  deaths: matches => mostThenLatest(matches, matches.column('fatalities'), deaths => deaths ?? -1),
  date: matches => {
    const minutes = matches.column('minuteOfDay');
    return matches.column('day').map((day, index) => -(day * MINUTES_PER_DAY + (minutes[index] ?? 0)));
  },
  distance: (matches, near) =>
    near ? matches.distancesKm(near).map(km => Math.round(km * 1000)) : RANKS.rating(matches),
};

/** The matches' indexes: strongest, latest, closest or deadliest first. */
export function orderMatches(matches: Matches, order: MatchOrder, near?: Circle): number[] {
  const { count } = matches;
  const ranks = RANKS[order](matches, near);
  // With rank and index in one number the engine sorts natively. Without a JIT, a comparator is far slower.
  const packed = new Float64Array(ranks.map((rank, index) => rank * count + index)).sort();
  return ranks.map((_, place) => (((packed[place] ?? 0) % count) + count) % count);
}
