import type { ValidPeriod } from '../../../src/utils/outlooks/outlook';
import { nextClockTimeMs, stormDayStartMs } from '../../../src/utils/outlooks/stormDay';
import { DAY_MS, MINUTE_MS } from '../../../src/utils/time/durations';

const ISSUES_UTC = ['1200', '1300', '1630', '2000', '0100'];

/** The times of a day's latest outlook. Day 1 always covers the present. */
export function outlookIssue(day: number, nowMs: number): ValidPeriod & { issuedAtMs: number } {
  const todayMs = stormDayStartMs(nowMs);
  const latestMs = Math.max(
    ...ISSUES_UTC.map(hhmm => nextClockTimeMs(todayMs, hhmm)).filter(ms => ms <= nowMs),
  );
  return {
    issuedAtMs: latestMs - 12 * MINUTE_MS,
    validFromMs: Math.max(latestMs, todayMs + (day - 1) * DAY_MS),
    validToMs: todayMs + day * DAY_MS,
  };
}
