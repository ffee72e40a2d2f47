import * as v from 'valibot';
import { HOUR_MS } from '../../../src/utils/time/durations';
import { FIRST_YEAR } from '../../../src/utils/tornadoes/recordCoverage';

const LAST_YEAR = 2099;

/** Stands in for an unknown time of day, since it keeps the date right in any nearby zone. */
export const NOON_MS = 12 * HOUR_MS;

/** Mayfield's, at just under three hours, is the longest in the record. */
const MAX_GROUND_TIME_MS = 3 * HOUR_MS;

/** Midnight UTC of that day. NaN for a day that is not in the calendar, or not in the record's years. */
export function dayMs(year: number, month: number, day: number): number {
  const date = new Date(Date.UTC(year, month - 1, day));
  const isReal = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return isReal && year >= FIRST_YEAR && year <= LAST_YEAR ? date.getTime() : NaN;
}

/** The same for text that starts "2011-04-27" or "20110427". */
export function parseDayMs(text: string): number {
  const [, year, month, day] = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(text) ?? [];
  return dayMs(Number(year), Number(month), Number(day));
}

/** The last step of an importer's row schema. */
export function hasRealDate<Row extends { startTimeMs: number }>(): v.CheckAction<Row, string> {
  return v.check(row => Number.isFinite(row.startTimeMs), 'there is no such date');
}

/** An end in the minute of the start means that none was recorded, and a far later one is a slip. */
export function credibleEndMs(startTimeMs: number, endTimeMs: number): number | null {
  return endTimeMs > startTimeMs && endTimeMs - startTimeMs <= MAX_GROUND_TIME_MS ? endTimeMs : null;
}
