import { inMay, nceiFile, segmentsThrough } from '../../../test/fixtures/archiveFiles';
import { Tally } from '../Tally';
import { recentTornadoes } from './recentTornadoes';
import { readSegments } from './segment';

const [first, second, third] = segmentsThrough(
  [1600, 35.2, -97.6],
  [1610, 35.3, -97.6],
  [1620, 35.3, -97.5],
  [1630, 35.4, -97.4],
);
/** Starts 3 km and four minutes from the end of the first. */
const looseSecond = { ...second, BEGIN_TIME: 1614, BEGIN_LAT: 35.327 };

const linkTo = county => ({ TOR_OTHER_CZ_STATE: 'OK', TOR_OTHER_CZ_FIPS: `00${county}` });

function chain(rows, tally = new Tally()) {
  const file = nceiFile(...rows.map(row => ({ ...inMay(2026), TOR_F_SCALE: 'EF1', ...row })));
  return recentTornadoes(readSegments(file, tally), tally);
}

const segmentCounts = (...rows) => chain(rows).map(({ injuries }) => injuries / 3);

test('makes one preliminary tornado of segments in any order, also when it returns to a county', () => {
  const tornadoes = chain([
    { ...third, CZ_FIPS: 1, DEATHS_DIRECT: 1, DEATHS_INDIRECT: 5 },
    { ...first, ...linkTo(3), TOR_F_SCALE: 'EFU', DAMAGE_PROPERTY: '10K' },
    { ...second, ...linkTo(1), TOR_F_SCALE: 'EF4', TOR_WIDTH: 1000, DEATHS_DIRECT: 2, DAMAGE_PROPERTY: '2M' },
  ]);
  expect(tornadoes).toMatchObject([
    {
      isPreliminary: true,
      rating: 'EF4',
      startTimeMs: Date.parse('2026-05-20T22:00Z'),
      endTimeMs: Date.parse('2026-05-20T22:30Z'),
      start: { lat: 35.2, lon: -97.6 },
      end: { lat: 35.4, lon: -97.4 },
      lengthKm: 38.625,
      widthM: 914.4,
      fatalities: 3,
      propertyLoss: 2_010_000,
      trackQuality: 'centerline',
      shapeSource: 'countySegments',
    },
  ]);
});

test.each([
  ['a link across a small gap', [{ ...first, ...linkTo(3) }, looseSecond], [2]],
  ['no link across a small gap', [first, looseSecond], [1, 1]],
  ['no link between segments that meet', [first, second], [2]],
  ['no link within one county', [first, { ...second, CZ_FIPS: 1 }], [1, 1]],
  ['a link that points backwards', [first, { ...second, ...linkTo(1) }], [2]],
  ['a link that finds nothing', [{ ...first, ...linkTo(5) }, third], [1, 1]],
])('counts tornadoes rightly with %s', (_case, rows, counts) => {
  expect(segmentCounts(...rows)).toEqual(counts);
});

test('starts at the right end when two short segments link to each other', () => {
  const [out, back] = segmentsThrough([1600, 35.2, -97.6], [1602, 35.21, -97.6], [1603, 35.22, -97.6]);
  expect(
    chain([
      { ...back, ...linkTo(1) },
      { ...out, ...linkTo(3) },
    ]),
  ).toMatchObject([{ start: { lat: 35.2 }, end: { lat: 35.22 } }]);
});

test('gives a segment that two tornadoes link to, to the one that meets it', () => {
  const neighbor = { ...first, ...linkTo(3), END_LAT: 35.28 };
  expect(segmentCounts(neighbor, { ...first, ...linkTo(3) }, second)).toEqual([1, 2]);
});

test('reports a tornado that has no position', () => {
  const tally = new Tally();
  expect(chain([{ BEGIN_LAT: '', BEGIN_LON: '' }], tally)).toEqual([]);
  expect(tally.lines()).toEqual(['NCEI tornadoes left out for want of a position: 1']);
});
