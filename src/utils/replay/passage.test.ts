import { tornado } from '../../../test/fixtures/tornadoes';
import { distanceKm } from '../geo/distance';
import { MINUTE_MS } from '../time/durations';
import { groundTimeMs } from './groundTime';
import { headingDegAt } from './heading';
import { kmAtTime, passageOf, pointAtTime, timeAtKm, travelledPath } from './passage';

const startTimeMs = Date.parse('2015-05-06T21:30Z');
const after = minutes => startTimeMs + minutes * MINUTE_MS;
const start = { lat: 35, lon: -98 };
const end = { lat: 35.27, lon: -97.89 };

/** 10 km east, then 30 km north, in 40 minutes. */
const dogleg = passageOf(
  tornado({
    startTimeMs,
    endTimeMs: after(40),
    start,
    end,
    trackGeo: [
      [-98, 35],
      [-97.89, 35],
      [-97.89, 35],
      [-97.89, 35.27],
    ],
  }),
);

test.each([
  ['its recorded times', { endTimeMs: after(39), lengthKm: 25 }, 39],
  ['50 km/h with no end time', { lengthKm: 25 }, 30],
  ['50 km/h when it ends in the minute it began', { endTimeMs: startTimeMs, lengthKm: 5 }, 6],
  ['its two ends with no length', { lengthKm: null, start, end }, 38],
  ['nothing for a bare touchdown', { lengthKm: null }, 0],
])('time on the ground comes from %s', (_, record, minutes) => {
  expect(Math.round(groundTimeMs(tornado({ startTimeMs, ...record })) / MINUTE_MS)).toBe(minutes);
});

test('half the time is half the length, not half the vertices', () => {
  expect(distanceKm(pointAtTime(dogleg, after(20)), { lat: 35.09, lon: -97.89 })).toBeLessThan(0.1);
  expect(timeAtKm(dogleg, kmAtTime(dogleg, after(13)))).toBeCloseTo(after(13), 0);
});

test('the tornado stays at its ends outside its own time', () => {
  expect([after(-5), after(45)].map(timeMs => pointAtTime(dogleg, timeMs))).toEqual([start, end]);
});

test('the travelled path keeps its bends and ends at the tornado', () => {
  const { lat, lon } = pointAtTime(dogleg, after(20));
  expect(travelledPath(dogleg, after(20)).slice(-2)).toEqual([
    [-97.89, 35],
    [lon, lat],
  ]);
});

test('a touchdown with no path stays in place and gets no direction', () => {
  const touchdown = passageOf(tornado({ startTimeMs, start, lengthKm: 8 }));
  expect(pointAtTime(touchdown, after(5))).toEqual(start);
  expect(headingDegAt(touchdown, after(5))).toBeNull();
});

test('the heading takes a right-angle bend without a jerk', () => {
  const headings = Array.from({ length: 401 }, (_, step) => headingDegAt(dogleg, after(step / 10)));
  const changes = values => values.slice(1).map((value, index) => Math.abs(value - values[index]));

  expect(headings[0]).toBeCloseTo(90, 0);
  expect(headings.at(-1)).toBeCloseTo(0, 0);
  expect(Math.max(...changes(headings))).toBeLessThan(1.5);
  expect(Math.max(...changes(changes(headings)))).toBeLessThan(0.15);
});
