import { DAY_MS } from '../time/durations';
import type { Matches } from './catalogue/matches';

const MINUTES_PER_HOUR = 60;

/** Those on record: a tornado whose toll is unknown adds nothing. */
export function totalDeaths(matches: Matches): number {
  return matches.column('fatalities').reduce<number>((sum, deaths) => sum + (deaths ?? 0), 0);
}

/** How often each whole number from 0 up to `binCount` occurs. */
export function tally(bins: number[], binCount: number): number[] {
  const counts = new Array<number>(binCount).fill(0);
  bins.forEach(bin => (counts[bin] = (counts[bin] ?? 0) + 1));
  return counts;
}

/** January first. */
export function countsByMonth(matches: Matches): number[] {
  const months = matches.column('day').map(day => new Date(day * DAY_MS).getUTCMonth());
  return tally(months, 12);
}

/** By local hour from midnight. Tornadoes with no time on record are left out. */
export function countsByHour(matches: Matches): number[] {
  const isTimeKnown = matches.column('isTimeKnown');
  const minutes = matches.column('minuteOfDay').filter((_, index) => isTimeKnown[index]);
  const hours = minutes.map(minute => Math.floor(minute / MINUTES_PER_HOUR));
  return tally(hours, 24);
}
