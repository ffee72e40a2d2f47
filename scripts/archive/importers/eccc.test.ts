import { ecccFile } from '../../../test/fixtures/archiveFiles';
import { Tally } from '../Tally';
import { assignIds } from './assignIds';
import { readEccc } from './eccc';

const importAll = (...rows) => assignIds(readEccc(ecccFile(...rows), new Tally()));
const importOne = row => importAll(row)[0];

const KENORA = { START_LAT_: 49.8, START_LON_: -94.5 };
const REGINA = { PROVINCE: 'SK', START_LAT_: 50.4, START_LON_: -104.6 };
const GANDER = { PROVINCE: 'NL', START_LAT_: 49, START_LON_: -54.6 };

test.each([
  ['a UTC column that is a day out', { YYYYMMDDHH: '19900705 2300' }, '1990-07-04T19:30Z'],
  ['a clock without leading zeros', { HHMM_LOCAL: 153 }, '1990-07-04T05:53Z'],
  ['a real midnight', { HHMM_LOCAL: 0, YYYYMMDDHH: '19900704 0400' }, '1990-07-04T04:00Z'],
  ['a real midnight with no space', { HHMM_LOCAL: 0, YYYYMMDDHH: '199007040400' }, '1990-07-04T04:00Z'],
  ['northwestern Ontario', KENORA, '1990-07-04T20:30Z'],
  ['Saskatchewan', REGINA, '1990-07-04T21:30Z'],
  ['Newfoundland', GANDER, '1990-07-04T18:00Z'],
])('goes by the local clock for %s', (_case, row, utc) => {
  expect(importOne(row)).toMatchObject({ startTimeMs: Date.parse(utc), isTimeKnown: true });
});

test.each([
  ['a blank UTC column', { YYYYMMDDHH: '' }],
  ['a UTC date alone', { YYYYMMDDHH: '19900704' }],
  ['month 0 and day 0', { MM_LOCAL: 0, DD_LOCAL: 0, YYYYMMDDHH: '19900704' }],
])('keeps the day but claims no time for %s', (_case, row) => {
  expect(importOne({ HHMM_LOCAL: 0, ...row })).toMatchObject({
    startTimeMs: Date.parse('1990-07-04T12:00-04:00'),
    isTimeKnown: false,
  });
});

test('takes -999 for unknown, never for zero', () => {
  const unknown = {
    end: null,
    lengthKm: null,
    widthM: null,
    fatalities: null,
    injuries: null,
    propertyLoss: null,
  };
  expect(importOne({ LENGTH_M: '-999.0', HUMAN_INJ: '-999.00' })).toMatchObject(unknown);
});

test('reads a path as a straight line in metres, and stays on the F scale after 2007', () => {
  const path = { END_LAT_N: 43.7, END_LON_W: -80.3, LENGTH_M: 8100, WIDTH_MAX_: 300 };
  expect(importOne({ ...path, YYYY_LOCAL: 2009, HUMAN_FATA: 0, DMG_THOUS: 2.5 })).toMatchObject({
    rating: 'F1',
    end: { lat: 43.7, lon: -80.3 },
    trackQuality: 'endpoints',
    lengthKm: 8.1,
    widthM: 300,
    fatalities: 0,
    propertyLoss: 2500,
  });
});

test('doubts a length too short to join the ends', () => {
  const { end, lengthKm } = importOne({ END_LAT_N: 43.7, END_LON_W: -80.3, LENGTH_M: 810 });
  expect([end, lengthKm]).toEqual([{ lat: 43.7, lon: -80.3 }, null]);
});

test('gives twins at one time and place an id each', () => {
  const ids = importAll({ NEAR_CMMTY: 'Fergus #1' }, { NEAR_CMMTY: 'Fergus #2' }).map(({ id }) => id);
  expect(ids).toEqual(['ca-19900704-1930-4370n8040w', 'ca-19900704-1930-4370n8040w-2']);
});

test.each([
  ['16 km S of Morden', 'Morden'],
  ['12.9 km SSE  of Moose Jaw (#2)', 'Moose Jaw'],
  ['Near Ear Falls / Lac Seul #1', 'Ear Falls'],
  ['Alma to Hillsburgh', 'Alma'],
  ['100 Mile House', '100 Mile House'],
  ['Jackson\u0092s Cove', 'Jackson’s Cove'],
  ['St-Just-de-Bretenières\u00a0', 'St-Just-de-Bretenières'],
])('names %j as %s', (NEAR_CMMTY, name) => expect(importOne({ NEAR_CMMTY }).site.name).toBe(name));
