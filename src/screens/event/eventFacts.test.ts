import { testWording } from '../../../test/fakes/testWording';
import { tornado } from '../../../test/fixtures/tornadoes';
import { warnedTornado } from '../../../test/fixtures/warningArchive';
import { eventScene } from './eventScene';
import { eventStats } from './eventStats';
import { dateAndTime } from './eventWords';

const wording = testWording();
const figures = record =>
  Object.fromEntries(eventStats(wording, record).map(({ label, figure }) => [label, figure && figure.value]));

test('times are local, and neither a missing end nor a missing time of day is made up', () => {
  expect(
    [warnedTornado, tornado(), tornado({ isTimeKnown: false })].map(record => dateAndTime(wording, record)),
  ).toEqual(['May 6, 2015 · 4:30 pm–4:50 pm CDT', 'May 6, 2015 · 4:30 pm CDT', 'May 6, 2015 · Time unknown']);
});

test('a figure that is not on record is never shown as zero', () => {
  expect(figures(tornado({ lengthKm: null, widthM: null, fatalities: 0, injuries: null }))).toEqual({
    'Path length': null,
    'Path width': null,
    'On the ground': null,
    Fatalities: '0',
    Injuries: null,
  });
});

test('a loss too small to be the whole gives way to the speed', () => {
  expect(figures({ ...warnedTornado, propertyLoss: 2.8e9 })).toMatchObject({ 'Reported loss': '$2.8' });
  expect(figures({ ...warnedTornado, propertyLoss: 25_000 })).toMatchObject({ 'Mean speed': '34' });
});

test('a record that implies an impossible speed shows none', () => {
  expect(figures({ ...warnedTornado, lengthKm: 60 })).not.toHaveProperty('Mean speed');
});

test('the map gives a bare touchdown no end, and a lone outline no spot of worst damage', () => {
  const area = [
    [
      [
        [-97.5, 35.3],
        [-97.4, 35.3],
        [-97.4, 35.4],
        [-97.5, 35.3],
      ],
    ],
  ];
  const labels = (...levels) =>
    eventScene(
      wording,
      tornado({ rating: 'F4', footprintGeo: levels.map(level => ({ level, area })) }),
      'dark',
    ).markers.map(({ label }) => label);
  expect(labels(4)).toEqual(['Touchdown 4:30 pm']);
  expect(labels(1, 4)).toContain('F4 damage');
});
