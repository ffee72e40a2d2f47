import { DAY_MS, floorToStep, HOUR_MS, MINUTE_MS } from '../time/durations';

const NOON_UTC_MS = 12 * HOUR_MS;

/** Outlooks and storm reports count their days from 12 UTC to 12 UTC. */
export function stormDayStartMs(timeMs: number): number {
  return floorToStep(timeMs - NOON_UTC_MS, DAY_MS) + NOON_UTC_MS;
}

/** The first instant from `fromMs` on at which a UTC clock reads HHMM. */
export function nextClockTimeMs(fromMs: number, hhmm: string): number {
  const timeOfDayMs = Number(hhmm.slice(0, 2)) * HOUR_MS + Number(hhmm.slice(2)) * MINUTE_MS;
  return fromMs + ((timeOfDayMs - (fromMs % DAY_MS) + DAY_MS) % DAY_MS);
}
