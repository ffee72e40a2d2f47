import { nceiFile } from '../../../test/fixtures/archiveFiles';
import { Tally } from '../Tally';
import { readSegments } from './segment';

const readOne = row => readSegments(nceiFile(row), new Tally())[0];

test('passes over the other kinds of storm without complaint', () => {
  const tally = new Tally();
  const file = nceiFile({}, { EVENT_TYPE: 'Waterspout', STATE: 'GULF OF MEXICO' }, { EVENT_TYPE: 'Hail' });
  expect(readSegments(file, tally)).toHaveLength(1);
  expect(tally.lines()).toEqual([]);
});

test.each([
  ['GMT', 16],
  ['AST AST-4 EDT', 20],
  ['EST EST-5 CDT', 21],
  ['CST CST-6 MDT UNK CSC', 22],
  ['MST MST-7 PDT', 23],
  ['PST PST-8', 24],
  ['AKST-9', 25],
  ['HST HST-10', 26],
])('goes by the zone of the row, not of the place: %s', (zones, utcHour) => {
  for (const CZ_TIMEZONE of zones.split(' '))
    expect(readOne({ STATE: 'OHIO', CZ_TIMEZONE }).startTimeMs).toBe(Date.UTC(1999, 4, 20, utcHour));
});

test.each([
  [{ STATE: 'ALASKA', CZ_TIMEZONE: 'AST' }, { startTimeMs: Date.parse('1999-05-20T16:00-09:00') }],
  [{ BEGIN_YEARMONTH: 195505, BEGIN_TIME: 100 }, { startTimeMs: Date.parse('1955-05-20T01:00-06:00') }],
  [{ END_TIME: 1600 }, { endTimeMs: null }],
  [{ END_DAY: 28 }, { endTimeMs: null }],
  [{ BEGIN_LON: '' }, { start: null }],
  [{ END_LON: -12.42 }, { end: null }],
  [{ BEGIN_LON: -99 }, { start: { lat: 35.2, lon: -99 } }],
  [{ TOR_LENGTH: '.1' }, { lengthKm: 0.161 }],
  [{ TOR_F_SCALE: '' }, { rating: 'EFU' }],
  [{ STATE: 'IL', CZ_NAME: 'ILZ003 - 004>006' }, { region: 'IL' }],
  [{ TOR_OTHER_CZ_STATE: 'AL', TOR_OTHER_CZ_FIPS: '059' }, { linkedCounty: 1059 }],
  [{ TOR_OTHER_CZ_STATE: 'IN-C181.1' }, { linkedCounty: null }],
])('reads %j as %j', (row, facts) => expect(readOne(row)).toMatchObject(facts));

test.each([
  ['25M', 25e6],
  ['250K', 250e3],
  ['1.60B', 1.6e9],
  ['.5K', 500],
  ['7500', 7500],
  ['', null],
  ['K', null],
])('reads damage of %j', (DAMAGE_PROPERTY, dollars) => {
  expect(readOne({ DAMAGE_PROPERTY }).propertyLoss).toBe(dollars);
});
