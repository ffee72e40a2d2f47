import { spcFile } from '../../../test/fixtures/archiveFiles';
import { Tally } from '../Tally';
import { assignIds } from './assignIds';
import { mendPositions } from './mendPositions';
import { readSpc } from './spc';

const importAll = (...rows) =>
  assignIds(readSpc(spcFile(...rows), new Tally())).map(report => mendPositions(report, new Tally()));
const importOne = row => importAll(row)[0];
const utc = row => new Date(importOne(row).startTimeMs).toISOString().slice(0, 16);

test('reads miles and yards, and makes the id from the touchdown', () => {
  expect(importOne({})).toMatchObject({
    id: 'us-19990520-2200-3520n9760w',
    start: { lat: 35.2, lon: -97.6 },
    end: { lat: 35.3, lon: -97.4 },
    lengthKm: 21.726,
    widthM: 402.3,
    fatalities: 0,
    injuries: 3,
    endTimeMs: null,
    trackQuality: 'endpoints',
  });
});

describe('ids', () => {
  const idsByLength = (...rows) =>
    Object.fromEntries(importAll(...rows).map(each => [each.lengthKm, each.id]));

  test('survive an edition that renumbers and reorders the rows', () => {
    expect(idsByLength({ om: 7, len: 10 }, { om: 8, len: 20 }, { om: 8, dy: 21 })).toEqual(
      idsByLength({ om: '9905211600-01', dy: 21 }, { om: '9905201600-01', len: 20 }, { om: 1, len: 10 }),
    );
  });

  test('tell apart rows that agree in every field', () => {
    expect(importAll({}, {}, {}).map(({ id }) => id.slice(-8))).toEqual(['20n9760w', 'n9760w-2', 'n9760w-3']);
  });
});

describe('times', () => {
  test.each([3, 6, 0])('are Central Standard under zone code %i, in any state and season', tz => {
    expect(utc({ tz, st: 'OH', f1: 57, slat: 39.6, slon: -84 })).toBe('1999-05-20T22:00');
  });

  test('are GMT under zone code 9', () => expect(utc({ tz: 9 })).toBe('1999-05-20T16:00'));

  test('can fall in the next year in UTC', () => {
    expect(utc({ yr: 2010, mo: 12, dy: 31, time: '20:09:00' })).toBe('2011-01-01T02:09');
  });

  test('end after midnight, but an end in the minute of the start is unknown', () => {
    const late = { yr: 2011, time: '23:50:00' };
    const { startTimeMs, endTimeMs } = importOne({ ...late, edat: '2011-05-21', etime: '00:10:00' });
    expect(endTimeMs - startTimeMs).toBe(20 * 60_000);
    expect(importOne({ ...late, edat: '2011-05-20', etime: '23:50:00' }).endTimeMs).toBeNull();
  });
});

test.each([
  [{ yr: 2007, mo: 1, dy: 31, time: '23:00:00' }, { rating: 'F2' }],
  [{ yr: 2007, mo: 2, dy: 1 }, { rating: 'EF2' }],
  [{ mag: -9 }, { rating: 'EFU' }],
  [{ fc: 1 }, { isRatingEstimated: true }],
  [{ yr: 1995, loss: '5.0' }, { propertyLoss: null }],
  [{ yr: 1996, loss: '0.07' }, { propertyLoss: 70_000 }],
  [{ yr: 2007, loss: '5000' }, { propertyLoss: 5000 }],
  [{ yr: 2007, loss: '0' }, { propertyLoss: null }],
  [{ len: 0 }, { lengthKm: null }],
  [{ wid: 0 }, { widthM: null }],
  [{ elat: '0.0', elon: '0.0' }, { end: null }],
  [{ elat: 35.2, elon: -97.6 }, { end: null }],
])('reads %j as %j', (row, facts) => expect(importOne(row)).toMatchObject(facts));

test('takes a tenth of a mile by ten yards for no measurement', () => {
  expect(importOne({ len: 0.1, wid: 10 })).toMatchObject({ lengthKm: null, widthM: null });
  expect(importOne({ len: 0.1, wid: 20 })).toMatchObject({ lengthKm: 0.161, widthM: 18.3 });
});

describe('positions', () => {
  test('draws no 250 km line for a five-mile tornado', () => {
    expect(importOne({ len: 5, elon: -94.9 })).toMatchObject({ end: null, lengthKm: 8.047 });
  });

  test('brings a Louisiana tornado typed into Missouri back to its parish, as an estimate with the same id', () => {
    const { id, start, isStartEstimated } = importOne({ st: 'LA', f1: 23, slat: 39.97, slon: -92.97 });
    expect(start).toEqual({ lat: expect.closeTo(29.8, 1), lon: expect.closeTo(-93.3, 1) });
    expect(isStartEstimated).toBe(true);
    expect(id).toMatch(/3997n9297w$/);
  });

  test.each([
    ['Idaho under the code of Iowa', { st: 'ID', stf: 19, f1: 45, slat: 43.87, slon: -116.5 }],
    ['a track of two states, which names no county', { st: 'TN', f1: 0, f2: 83, slat: 36.48, slon: -89.13 }],
    ['Hawaii', { st: 'HI', f1: 3, slat: 21.4, slon: -158 }],
    ['Alaska', { st: 'AK', f1: 50, slat: 60.8, slon: -161.8 }],
    ['Puerto Rico', { st: 'PR', f1: 127, slat: 18.4, slon: -66.1 }],
    ['the Virgin Islands', { st: 'VI', f1: 10, slat: 17.72, slon: -64.72 }],
  ])('leaves alone %s', (_case, row) => {
    expect(importOne(row)).toMatchObject({
      start: { lat: row.slat, lon: row.slon },
      isStartEstimated: false,
    });
  });
});

test('counts a tornado once, however many state and county rows repeat it', () => {
  expect(importAll({ sg: 1 }, { sg: 2 }, { sg: 2 }, { sg: -9, slat: 0, slon: 0 })).toHaveLength(1);
});

test('keeps as two the rows that meet end to start, as the official count does', () => {
  const first = { yr: 2024, edat: '2024-05-20', etime: '16:20:00' };
  expect(importAll(first, { yr: 2024, time: '16:20:00', slat: 35.3, slon: -97.4 })).toHaveLength(2);
});
