import { at, between, warnedTornado } from '../../../../test/fixtures/warningArchive';
import { passageOf } from '../passage';
import { strongestOver, warningsInForce } from './inForce';
import { leadTime, warnedShare } from './leadTime';
import { townsAlong } from './townsAlong';
import { warningLevel } from './warningLevel';

const { start, startTimeMs } = warnedTornado;
const passage = passageOf(warnedTornado);
const elsewhere = between(-96, -95);

const warning = (from, until, overrides = {}) => ({
  kind: 'tornado',
  pds: false,
  emergency: false,
  issuedMs: at(from),
  expiresMs: at(until),
  polygon: between(-98, -97),
  ...overrides,
});

test('a warning is in force from its first minute, and no longer at its last', () => {
  const count = clock => warningsInForce([warning('21:00', '21:30')], at(clock)).length;
  expect(['20:59:59', '21:00', '21:29:59', '21:30'].map(count)).toEqual([0, 1, 1, 0]);
});

test('overlapping warnings are drawn weakest first, and the strongest over a point is named', () => {
  const tags = [{ emergency: true, polygon: elsewhere }, { pds: true }, { kind: 'severe', pds: true }, {}];
  const warnings = tags.map(tag => warning('21:00', '22:00', tag));
  expect(warningsInForce(warnings, startTimeMs).map(warningLevel)).toEqual([
    'severe',
    'tornado',
    'pds',
    'emergency',
  ]);
  expect(strongestOver(warnings, start, startTimeMs)).toBe(warnings[1]);
});

test.each([
  [
    'counts through updates and successors',
    [warning('21:05', '21:15'), warning('21:15', '21:25'), warning('21:20', '22:00')],
    { status: 'warned', minutes: 25 },
  ],
  [
    'leaves out an earlier storm’s warning',
    [warning('20:40', '21:19'), warning('21:20', '22:00')],
    { status: 'warned', minutes: 10 },
  ],
  [
    'is zero for a warning in the minute of touchdown',
    [warning('21:30', '22:00')],
    { status: 'warned', minutes: 0 },
  ],
  [
    'says how late the first warning came',
    [warning('21:00', '21:30'), warning('21:34', '22:00')],
    { status: 'late', minutes: 4 },
  ],
  [
    'is a lower bound where the cover began before the search',
    [warning('20:25', '21:45')],
    { status: 'atLeast', minutes: 65 },
  ],
  [
    'ignores thunderstorm warnings, other places and a storm hours later',
    [
      warning('21:00', '22:00', { kind: 'severe' }),
      warning('21:00', '22:00', { polygon: elsewhere }),
      warning('22:45', '23:00'),
    ],
    { status: 'unwarned' },
  ],
])('lead time %s', (_what, warnings, expected) => {
  expect(leadTime(warnings, { point: start, timeMs: startTimeMs }, startTimeMs)).toEqual(expected);
});

test('ground counts as warned only if the warning was out when the tornado got there', () => {
  expect(warnedShare([warning('21:35', '22:00')], passage)).toBeCloseTo(0.75);
  expect(warnedShare([warning('21:35', '22:00', { polygon: between(-98, -97.4) })], passage)).toBeCloseTo(
    0.25,
  );
});

test('towns come in the order the tornado reached them, and none for a bare touchdown', () => {
  const towns = [
    { name: 'Last', lat: 35.3, lon: -97.28 },
    { name: 'Far', lat: 35.4, lon: -97.4 },
    { name: 'Halfway', lat: 35.32, lon: -97.4 },
  ];
  const minutesIn = timeMs => Math.round((timeMs - startTimeMs) / 60_000);
  expect(townsAlong(passage, towns).map(({ town, timeMs }) => [town.name, minutesIn(timeMs)])).toEqual([
    ['Halfway', 10],
    ['Last', 20],
  ]);
  expect(townsAlong(passageOf({ ...warnedTornado, end: null }), [{ name: 'Here', ...start }])).toEqual([]);
});
