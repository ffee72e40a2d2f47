import { moore } from '../../../test/fixtures/places';
import { HOUR_MS } from '../time/durations';
import { conditionFromText } from './conditionFromText';
import { isNightAt, moonAt } from './sunAndMoon';
import { weatherAt } from './weatherAt';

const utqiagvik = { lat: 71.29, lon: -156.79 };

test.each([
  ['Moore before sunset', moore, '2026-06-21T20:40-05:00', false],
  ['Moore after sunset', moore, '2026-06-21T20:55-05:00', true],
  ['the midnight sun', utqiagvik, '2026-06-21T02:00-08:00', false],
  ['noon in the polar night', utqiagvik, '2026-12-21T13:00-09:00', true],
])('tells day from night: %s', (_name, point, time, isNight) => {
  expect(isNightAt(point, Date.parse(time))).toBe(isNight);
});

test.each([
  ['the solar eclipse of April 2024', '2024-04-08T18:20Z', { name: 'new', lit: expect.closeTo(0) }],
  ['a week later', '2024-04-15T19:00Z', { name: 'firstQuarter', lit: expect.closeTo(0.5, 1) }],
  ['the lunar eclipse of March 2025', '2025-03-14T07:00Z', { name: 'full', lit: expect.closeTo(1) }],
  ['four days later', '2025-03-18T07:00Z', { name: 'waningGibbous' }],
])('knows the moon at %s', (_name, time, moon) => {
  expect(moonAt(Date.parse(time))).toMatchObject(moon);
});

test('weather cached at noon has turned to night by late evening, and lost the hours that passed', () => {
  const noonMs = Date.parse('2026-05-06T12:00-05:00');
  const hourly = Array.from({ length: 24 }, (_, hour) => ({ timeMs: noonMs + hour * HOUR_MS }));
  const evening = weatherAt({ isNight: false, hourly }, moore, noonMs + 10.5 * HOUR_MS);
  expect(evening).toMatchObject({ isNight: true, hourly: hourly.slice(10) });
});

test.each([
  ['Chance Showers And Thunderstorms', 'thunderstorm'],
  ['Light Freezing Rain', 'ice'],
  ['Rain And Snow Likely', 'ice'],
  ['Snow Showers', 'snow'],
  ['Freezing Fog', 'fog'],
  ['Partly Sunny', 'partlyCloudy'],
  ['A few clouds', 'clear'],
  ['Funnel Cloud', 'violentStorm'],
  ['Not observed', null],
])('reads "%s" as %s', (text, condition) => {
  expect(conditionFromText(text)).toBe(condition);
});
