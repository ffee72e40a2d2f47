import { DAY_MS } from './durations';

/** Days from 1970-01-01 to a calendar day given as YYYY-MM-DD. */
export function toDayNumber(isoDay: string): number {
  return Date.parse(isoDay) / DAY_MS;
}

export function toIsoDay(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}
