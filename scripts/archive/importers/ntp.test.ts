import { bearingDeg, distanceKm } from '../../../src/utils/geo/distance';
import { ntpFile } from '../../../test/fixtures/archiveFiles';
import { Tally } from '../Tally';
import { readNtp } from './ntp';

const importOne = (row, tally = new Tally()) => readNtp(ntpFile(row), tally)[0];

test('takes tornadoes over land and water, and no other rated event', () => {
  const types = ['tornado_over_land', 'tornado_over_water', 'downburst', 'non_tornadic_vortex', ''];
  const file = ntpFile(...types.map(type => ({ 'Event Type': type, 'Event Description': 'Two\nlines' })));
  expect(readNtp(file, new Tally())).toHaveLength(2);
});

test.each([
  [{ Damage: 'ef3' }, { rating: 'EF3' }],
  [{ Damage: 'default_ef0' }, { rating: 'EF0' }],
  [{ Damage: '' }, { rating: 'EFU' }],
  [{ Injuries: 'unknown' }, { injuries: null }],
  [{ Fatalities: '' }, { fatalities: null }],
  [{ 'Time (Local)': '', 'Time (UTC)': '' }, { isTimeKnown: false }],
  [
    { 'Event Name': ' L. Érié (Erieau) (2)', Province: 'Ontario' },
    { site: { name: 'Lake Érié', region: 'ON' } },
  ],
])('reads %j as %j', (row, facts) => expect(importOne(row)).toMatchObject(facts));

test('estimates the end away from where the tornado came from, and says so', () => {
  const { start, end, isEndEstimated } = importOne({ 'Track Length (km)': 12, 'Mean Motion (from)': 240 });
  expect(distanceKm(start, end)).toBeCloseTo(12, 1);
  expect(bearingDeg(start, end)).toBeCloseTo(60, 0);
  expect(isEndEstimated).toBe(true);
});

test('invents no direction for a length alone', () => {
  expect(importOne({ 'Track Length (km)': 12 })).toMatchObject({
    lengthKm: 12,
    end: null,
    isEndEstimated: false,
  });
});

test.each([
  [{ 'Time (Local)': 1855, 'Time (UTC)': 55 }, '2020-07-05T00:55Z'],
  [{ 'Time (Local)': 55, 'Time (UTC)': 325, 'Local Time Zone': 'NDT' }, '2020-07-04T03:25Z'],
])('dates %j by the local day', (row, utc) => {
  const tally = new Tally();
  expect(importOne(row, tally).startTimeMs).toBe(Date.parse(utc));
  expect(tally.lines()).toEqual([]);
});

test('keeps the local clock when the UTC one disagrees, and reports it', () => {
  const tally = new Tally();
  expect(importOne({ 'Time (UTC)': 930 }, tally).startTimeMs).toBe(Date.parse('2020-07-04T21:30Z'));
  expect(tally.lines()).toEqual(['NTP local times kept against the UTC column: 1']);
});
