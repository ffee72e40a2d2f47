import moment from 'moment-timezone';
import { DAY_MS, MINUTE_MS } from './durations';
import { localDay, zoneAbbreviation, zoneRuleAt } from './zones';
import { zoneSpansAhead } from './zoneSpans';

test('agrees with current tzdata in every U.S. and Canadian zone, whatever the device carries', () => {
  const zones = ['US', 'CA', 'PR'].flatMap(country => moment.tz.zonesForCountry(country));
  for (const zone of [...zones, 'America/Yellowknife']) {
    for (let timeMs = Date.UTC(2025, 0, 1); timeMs < Date.UTC(2029, 0, 1); timeMs += 17.3 * DAY_MS) {
      const offsetMinutes = zoneRuleAt(timeMs, zone).offsetMs / MINUTE_MS;
      expect([zone, timeMs, offsetMinutes]).toEqual([zone, timeMs, moment.tz(timeMs, zone).utcOffset()]);
    }
  }
});

test('an evening tornado keeps its local day', () => {
  expect(localDay(Date.parse('2021-12-11T02:54Z'), 'America/Chicago')).toBe('2021-12-10');
  expect(localDay(Date.parse('1955-05-26T04:15:30.5Z'), 'America/Chicago')).toBe('1955-05-25');
});

test('the minute after midnight belongs to the new day', () => {
  expect(localDay(Date.parse('2013-05-21T05:01Z'), 'America/Chicago')).toBe('2013-05-21');
});

test('a tornado of the 1950s has its zone by name', () => {
  expect(zoneAbbreviation(Date.parse('1953-05-29T02:00Z'), 'America/Denver')).toBe('MST');
  expect(zoneAbbreviation(Date.parse('1953-06-09T21:08Z'), 'America/New_York')).toBe('EDT');
});

test('Newfoundland’s time has its name, and Yukon’s its offset', () => {
  const zones = ['America/St_Johns', 'America/Whitehorse'];
  expect(zones.map(zone => zoneAbbreviation(Date.UTC(2025, 6), zone))).toEqual(['NDT', 'UTC−7']);
});

test.each(['America/Chicago', 'America/St_Johns', 'America/Phoenix', 'America/Edmonton'])(
  'the spans of %s cover the year ahead, and change when its clocks do',
  zone => {
    const nowMs = Date.parse('2026-02-11T17:43:21Z');
    const spans = zoneSpansAhead(zone, nowMs);
    for (let timeMs = Date.UTC(2026, 1, 11); timeMs < nowMs + 365 * DAY_MS; timeMs += 30 * MINUTE_MS) {
      const { offsetMs } = spans.find(span => span.fromMs <= timeMs && timeMs < span.toMs);
      expect(offsetMs / MINUTE_MS).toBe(-moment.tz.zone(zone).utcOffset(timeMs));
    }
  },
);
