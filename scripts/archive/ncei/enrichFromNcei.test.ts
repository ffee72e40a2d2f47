import { nceiFile, segmentsThrough, spcFile } from '../../../test/fixtures/archiveFiles';
import { assignIds } from '../importers/assignIds';
import { readSpc } from '../importers/spc';
import { Tally } from '../Tally';
import { enrichFromNcei } from './enrichFromNcei';
import { readSegments } from './segment';

function enrichAll(spcRows, nceiRows) {
  const tally = new Tally();
  const reports = assignIds(readSpc(spcFile(...spcRows), tally));
  return enrichFromNcei(reports, readSegments(nceiFile(...nceiRows), tally), tally);
}

const enrich = (spcRow, ...nceiRows) => enrichAll([spcRow], nceiRows)[0];

const [north, east] = segmentsThrough([1600, 35.2, -97.6], [1610, 35.28, -97.55], [1625, 35.3, -97.4]);

test('adds no tornado, and lets SPC stand where NCEI was revised later', () => {
  const revised = { TOR_F_SCALE: 'F3', TOR_LENGTH: 12, DEATHS_DIRECT: 1 };
  expect(enrichAll([{}], [revised, { BEGIN_DAY: 2 }])).toMatchObject([
    { rating: 'F2', lengthKm: 21.726, fatalities: 0 },
  ]);
});

describe('tracks', () => {
  test('bend through the county crossing', () => {
    const { trackGeo, trackQuality } = enrich({}, east, north);
    expect(trackGeo.flat()).toEqual([-97.6, 35.2, -97.55, 35.28, -97.4, 35.3]);
    expect(trackQuality).toBe('centerline');
  });

  test('bend halfway between counties that disagree on the crossing', () => {
    expect(enrich({}, north, { ...east, BEGIN_LON: -97.59 }).trackGeo[1][0]).toBeCloseTo(-97.57);
  });

  test.each([
    ['the crossing is on the straight line', [1610, 35.25, -97.5]],
    ['the crossing is mistyped', [1610, 36.28, -97.55]],
  ])('stay straight when %s', (_case, crossing) => {
    const rows = segmentsThrough([1600, 35.2, -97.6], crossing, [1625, 35.3, -97.4]);
    expect(enrich({}, ...rows)).toMatchObject({ trackGeo: null, trackQuality: 'endpoints' });
  });

  test('do not take in a segment that is another tornado', () => {
    const other = { time: '16:10:00', slat: 35.28, slon: -97.55 };
    expect(enrichAll([{}, other], [north, east])).toMatchObject([{ trackGeo: null }, { trackGeo: null }]);
  });
});

describe('end times', () => {
  test('come from the last county', () => {
    expect(enrich({}, north, east).endTimeMs).toBe(Date.parse('1999-05-20T22:25Z'));
  });

  test.each([
    ['the last county is missing', [north]],
    ['the last county ends as it starts', [north, { ...east, END_TIME: 1610 }]],
    ['no tornado could be that fast', [{ END_TIME: 1601 }]],
  ])('stay unknown when %s', (_case, rows) => expect(enrich({}, ...rows).endTimeMs).toBeNull());
});

describe('times of 1993 to 1995', () => {
  const in1994 = { BEGIN_YEARMONTH: 199405, END_YEARMONTH: 199405 };

  test.each([
    ['EST', 1800, '1994-05-20T23:00Z'],
    ['MST', 1400, '1994-05-20T21:00Z'],
    ['PST', 1200, '1994-05-20T20:00Z'],
    ['EST', 1700, '1994-05-20T22:00Z'],
  ])('follow NCEI in %s at %i, under the same id', (CZ_TIMEZONE, BEGIN_TIME, utc) => {
    expect(enrich({ yr: 1994 }, { ...in1994, CZ_TIMEZONE, BEGIN_TIME })).toMatchObject({
      id: 'us-19940520-2200-3520n9760w',
      startTimeMs: Date.parse(utc),
    });
  });

  test('are matched by county where NCEI has no position', () => {
    const unplaced = { ...in1994, BEGIN_LAT: '', BEGIN_LON: '', EVENT_NARRATIVE: 'Ours.' };
    expect(
      enrich({ yr: 1994 }, { ...unplaced, CZ_FIPS: 9, EVENT_NARRATIVE: 'Theirs.' }, unplaced).narrative,
    ).toBe('Ours.');
  });

  test('set no example for other years', () => {
    expect(enrich({}, { CZ_TIMEZONE: 'EST', BEGIN_TIME: 1800 }).startTimeMs).toBe(
      Date.parse('1999-05-20T22:00Z'),
    );
  });
});

test('restores a lost F rating, but rates no tornado that was found unratable', () => {
  expect(enrich({ yr: 2007, mo: 1, mag: -9 }, { BEGIN_YEARMONTH: 200701, TOR_F_SCALE: 'F1' }).rating).toBe(
    'F1',
  );
  expect(enrich({ yr: 2020, mag: -9 }, { BEGIN_YEARMONTH: 202005, TOR_F_SCALE: 'EF1' }).rating).toBe('EFU');
});

test('takes the length from NCEI where only that one can join the ends', () => {
  expect(enrich({ len: 1.3 }, {}).lengthKm).toBe(21.726);
});

describe('narratives', () => {
  const told = (EVENT_NARRATIVE, row = {}) => ({
    ...row,
    EVENT_NARRATIVE,
    EPISODE_NARRATIVE: 'A day of storms.',
  });

  test('are kept for strong and for deadly tornadoes only', () => {
    const kept = [{ mag: 2 }, { mag: 0, fat: 1 }, { mag: 1 }].map(
      row => enrich(row, told('Told.')).narrative,
    );
    expect(kept).toEqual(['Told.', 'Told.', null]);
  });

  test('run county by county, without the paragraphs that repeat', () => {
    const rows = [
      told('Then a school.||Peak wind 120 mph.', east),
      told('First a barn.|Peak wind 120 mph.', north),
    ];
    expect(enrich({}, ...rows).narrative).toBe('First a barn.\nPeak wind 120 mph.\nThen a school.');
  });

  test.each([
    ['It crossed the|river.  It was a "wedge".', 'It crossed the river. It was a "wedge".'],
    ['The town\uFFFD\uFFFD\uFFFDs mill on\uFFFD\uFFFDElm Street.', "The town's mill on Elm Street."],
    ['', 'A day of storms.'],
    ['See description below.', 'A day of storms.'],
  ])('read %j as %j', (text, narrative) => expect(enrich({}, told(text)).narrative).toBe(narrative));
});
