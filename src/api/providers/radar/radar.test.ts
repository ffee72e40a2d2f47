import fc from 'fast-check';
import { tornado } from '../../../../test/fixtures/tornadoes';
import { ONLINE_TILES } from '../tiles/onlineTiles';
import { liveRadarAddress } from './liveRadar';
import { parseRadarTimes } from './parseRadarTimes';
import { hasPastRadar, pastRadarAddresses } from './pastRadar';

const dimension = times => `<Layer><Dimension name="time" units="ISO8601">${times}</Dimension></Layer>`;
const clockTimes = xml => parseRadarTimes(xml).map(timeMs => new Date(timeMs).toISOString().slice(11, 19));

describe('live radar', () => {
  test('reads a list of instants, newest first', () => {
    const xml = dimension('2026-05-06T21:10:38.000Z,\n 2026-05-06T21:12:41.000Z');
    expect(clockTimes(xml)).toEqual(['21:12:41', '21:10:38']);
  });

  test('reads an interval, and guesses no frame at an end that is off the period', () => {
    const xml = dimension('2026-05-06T21:00:00Z/2026-05-06T21:14:00Z/PT6M');
    expect(clockTimes(xml)).toEqual(['21:12:00', '21:06:00', '21:00:00']);
  });

  test('keeps only the newest frames of an endless interval', () => {
    const times = clockTimes(dimension('1970-01-01T00:00:00Z/2026-05-06T21:14:00Z/PT1S'));
    expect([times[0], times.length]).toEqual(['21:14:00', 200]);
  });

  test.each([
    ['an error sent with status 200', '<ServiceExceptionReport>No such layer</ServiceExceptionReport>'],
    ['an empty list', dimension(' ')],
    ['a time with no zone', dimension('2026-05-06T21:10:38')],
    ['a period of nothing', dimension('2026-05-06T21:00:00Z/2026-05-06T21:12:00Z/PT0M')],
    ['an interval that runs backwards', dimension('2026-05-06T21:12:00Z/2026-05-06T21:00:00Z/PT6M')],
  ])('refuses %s', (_, xml) => {
    expect(() => parseRadarTimes(xml)).toThrow();
  });

  test('gives real times or an error, wherever a reply is damaged', () => {
    const xml = dimension('2026-05-06T20:54:00Z,2026-05-06T21:00:00Z/2026-05-06T21:12:00Z/PT6M');
    const outcome = text => {
      try {
        const times = parseRadarTimes(text);
        return times.length > 0 && times.every(Number.isFinite);
      } catch (error) {
        return !(error instanceof TypeError || error instanceof RangeError);
      }
    };
    const damage = fc.tuple(fc.nat(xml.length), fc.string({ maxLength: 3 }));
    fc.assert(
      fc.property(damage, ([at, junk]) => outcome(xml.slice(0, at) + junk + xml.slice(at + 1))),
      { seed: 7, numRuns: 500 },
    );
  });

  test('asks GeoMet for a frame without milliseconds', () => {
    const address = liveRadarAddress(ONLINE_TILES.liveRadar.geomet, Date.parse('2026-05-06T21:12:00Z'));
    expect(address).toMatch(/LAYERS=RADAR_1KM_RRAI.*&TIME=2026-05-06T21:12:00Z$/);
  });
});

describe('past radar', () => {
  const layersAt = iso =>
    pastRadarAddresses(ONLINE_TILES.pastRadar, Date.parse(iso)).map(
      address => address.match(/USCOMP-([^/]+)/)[1],
    );

  test.each([
    ['2013-05-20T20:15:00Z', ['N0Q-201305202015', 'N0R-201305202015']],
    ['2010-11-13T16:20:00Z', ['N0R-201011131620']],
    ['1994-12-31T23:55:00Z', []],
  ])('at %s tries %j', (iso, layers) => {
    expect(layersAt(iso)).toEqual(layers);
  });

  test.each([
    ['Oklahoma in 1999', {}, true],
    ['1994', { startTimeMs: Date.parse('1994-04-25T12:00Z') }, false],
    ['Canada', { country: 'CA' }, false],
    ['Puerto Rico', { start: { lat: 18.4, lon: -66.1 } }, false],
    ['an unknown time of day', { isTimeKnown: false }, false],
  ])('knows whether it covers %s', (_, overrides, expected) => {
    const base = { startTimeMs: Date.parse('1999-05-03T23:26Z'), start: { lat: 35.1, lon: -97.8 } };
    expect(hasPastRadar(tornado({ ...base, ...overrides }))).toBe(expected);
  });
});
