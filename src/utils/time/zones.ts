import { memoize } from '../functions/memoize';
import { HOUR_MS, SECOND_MS } from './durations';

interface FrozenZone {
  sinceMs: number;
  offsetHours: number;
}

/**
 * Zones that stopped changing their clocks in November 2026 (tzdata 2026f). A phone with older
 * zone data would show every warning there an hour off, so these are not left to `Intl`.
 */
const FROZEN_ZONES: Partial<Record<string, FrozenZone>> = {
  'America/Vancouver': { sinceMs: Date.UTC(2026, 10, 1, 9), offsetHours: -7 },
  'America/Edmonton': { sinceMs: Date.UTC(2026, 10, 1, 8), offsetHours: -6 },
  'America/Yellowknife': { sinceMs: Date.UTC(2026, 10, 1, 8), offsetHours: -6 },
  'America/Inuvik': { sinceMs: Date.UTC(2026, 10, 1, 8), offsetHours: -6 },
  'America/Winnipeg': { sinceMs: Date.UTC(2026, 10, 1, 7), offsetHours: -5 },
};

export interface ZoneRule {
  offsetMs: number;
  /** "CDT", or "UTC−7" where no abbreviation is settled. */
  abbreviation: string;
}

/** In U.S. English, `Intl` has no name for Newfoundland's time. */
const MISSING_NAMES: Partial<Record<string, string>> = { 'GMT-3:30': 'NST', 'GMT-2:30': 'NDT' };

/** Prints "5/20/2013, 14:56:00 CDT". Making a formatter is slow, so each is kept. */
const formatterFor = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      timeZoneName: 'short',
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

export function zoneRuleAt(timeMs: number, timeZone: string): ZoneRule {
  const frozen = FROZEN_ZONES[timeZone];
  if (frozen !== undefined && timeMs >= frozen.sinceMs) {
    return { offsetMs: frozen.offsetHours * HOUR_MS, abbreviation: `UTC−${-frozen.offsetHours}` };
  }
  const text = formatterFor(timeZone).format(timeMs);
  const [month = 1, day, year = 0, hour = 0, minute, second] = text.split(/\D+/).map(Number);
  // Some engines print midnight as hour 24.
  const wallMs = Date.UTC(year, month - 1, day, hour % 24, minute, second);
  const name = text.slice(text.lastIndexOf(' ') + 1);
  return {
    offsetMs: wallMs - Math.floor(timeMs / SECOND_MS) * SECOND_MS,
    abbreviation: MISSING_NAMES[name] ?? name.replace('GMT-', 'UTC−'),
  };
}

/** Midwinter and midsummer of a year for which `Intl` has zone names. It has none before 1970. */
const NAMED_SEASONS_MS = [Date.UTC(2010, 0), Date.UTC(2010, 6)];

export function zoneAbbreviation(timeMs: number, timeZone: string): string {
  const rule = zoneRuleAt(timeMs, timeZone);
  if (timeMs >= 0) return rule.abbreviation;
  const seasons = NAMED_SEASONS_MS.map(seasonMs => zoneRuleAt(seasonMs, timeZone));
  return (seasons.find(season => season.offsetMs === rule.offsetMs) ?? rule).abbreviation;
}

/** The calendar day in the zone, as YYYY-MM-DD. */
export function localDay(timeMs: number, timeZone: string): string {
  return new Date(timeMs + zoneRuleAt(timeMs, timeZone).offsetMs).toISOString().slice(0, 10);
}
