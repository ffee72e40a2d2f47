import { DAY_MS } from '../time/durations';
import type { Wording } from './wording';

/** "7:15 pm CDT" today, "Thu 7:15 pm CDT" on a day close by, and "Oct 29 7:15 pm CDT" further off. */
export function dayAndTime({ format }: Wording, timeMs: number, nowMs: number, timeZone: string): string {
  const time = format.zonedTime(timeMs, timeZone);
  if (format.isSameDay(timeMs, nowMs, timeZone)) return time;
  const style = Math.abs(timeMs - nowMs) < 6 * DAY_MS ? 'weekday' : 'monthDay';
  return `${format.date(timeMs, timeZone, style)} ${time}`;
}
