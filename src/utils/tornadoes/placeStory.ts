import type { Circle } from '../geo/circle';
import { toIsoDay } from '../time/dayNumber';
import type { Matches } from './catalogue/matches';
import type { TrackedTornado } from './catalogue/row';
import { closestMatch, type ClosestMatch } from './closestMatch';
import { countsByHour, countsByMonth } from './matchTotals';
import { orderMatches } from './orderMatches';

export interface PlaceStory {
  closest: ClosestMatch;
  /** The latest of those with the top rating. Null if none is rated. */
  strongest: TrackedTornado | null;
  latest: TrackedTornado;
  /** As YYYY-MM-DD. */
  today: string;
  /** Those that struck on today's month and day, strongest first. */
  onThisDay: TrackedTornado[];
  byMonth: number[];
  byHour: number[];
}

const monthAndDay = (isoDay: string): string => isoDay.slice('YYYY-'.length);

/** Null if no match enters the circle. `today` is the place's own date, as YYYY-MM-DD. */
export function placeStory(matches: Matches, near: Circle, today: string): PlaceStory | null {
  const closest = closestMatch(matches, near);
  if (closest === null) return null;
  const days = matches.column('day');
  const byRating = orderMatches(matches, 'rating')(matches.count);
  const strongest = matches.tornadoAt(byRating[0] ?? 0);
  return {
    closest,
    strongest: strongest.rating === 'EFU' ? null : strongest,
    latest: matches.tornadoAt(orderMatches(matches, 'date')(1)[0] ?? 0),
    today,
    onThisDay: byRating
      .filter(index => monthAndDay(toIsoDay(days[index] ?? 0)) === monthAndDay(today))
      .map(matches.tornadoAt),
    byMonth: countsByMonth(matches),
    byHour: countsByHour(matches),
  };
}
