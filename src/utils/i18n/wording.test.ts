import { testWording } from '../../../test/fakes/testWording';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

const us = testWording().format;
const canada = testWording({ region: 'CA', uses24HourClock: true }).format;
const moore = [Date.parse('2013-05-20T19:56Z'), 'America/Chicago'];

test('distances follow the wind unit', () => {
  expect([us.distance(22.289, 1).text, us.width(1737.4).text, us.speed(10).text]).toEqual([
    '13.9 mi',
    '1,900 yd',
    '22 mph',
  ]);
  expect([canada.distance(22.3).text, canada.width(1737).text, canada.speed(10).text]).toEqual([
    '22 km',
    '1,737 m',
    '36 km/h',
  ]);
});

test('large numbers are grouped, and their decimals are not', () => {
  expect([us.number(999.6), us.number(-1234567), us.number(1234.5678, 4)]).toEqual([
    '1,000',
    '−1,234,567',
    '1,234.5678',
  ]);
});

test('a voice says the unit in full', () => {
  expect([us.distance(1.7).spoken, canada.distance(1.7).spoken]).toEqual(['1 mile', '2 kilometers']);
});

test('a temperature just under freezing is not minus zero', () => {
  expect([canada.temperature(-0.2), canada.temperature(-12), us.temperature(25.5)]).toEqual([
    '0°',
    '−12°',
    '78°',
  ]);
});

test('times follow the zone of the event and the clock habit of the device', () => {
  expect([us.zonedTime(...moore), us.hour(...moore), us.time24(...moore)]).toEqual([
    '2:56 pm CDT',
    '2 pm',
    '14:56',
  ]);
  expect([canada.time(...moore), canada.hour(...moore)]).toEqual(['14:56', '14:00']);
  expect(us.time(Date.parse('2013-05-21T05:05Z'), 'America/Chicago')).toBe('12:05 am');
  expect([us.date(...moore), us.day('2011-04-27', 'long')]).toEqual(['May 20, 2013', 'April 27, 2011']);
});

test('a countdown never reads zero while time is left', () => {
  expect([1, 2 * HOUR_MS, 258 * MINUTE_MS, 51 * HOUR_MS].map(us.duration)).toEqual([
    '1 min',
    '2 h',
    '4 h 18 min',
    '2 d 3 h',
  ]);
});

test('text that looks like a placeholder or markup stays as it is', () => {
  const place = '<b>{{place}} $t(common:back)';
  expect(testWording().t('common:link.backTo', { place })).toBe(`Back to ${place}`);
});
