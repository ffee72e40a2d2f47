import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { openingSpeed, playheadAt, SPEEDS } from './playback';
import { fractionAtTime, timeAtFraction, timelineOf } from './timeline';

const lasting = durationMs => timelineOf([{ startMs: 0, endMs: durationMs }]);
const hours = (from, to) => ({ startMs: from * HOUR_MS, endMs: to * HOUR_MS });

test('1× is real time, and a faster speed stops at the end', () => {
  const after = (minutes, speed) =>
    playheadAt({ fraction: 0.25, sinceMs: 0, speed }, lasting(40 * MINUTE_MS), minutes * MINUTE_MS);
  expect([after(10, 1), after(1, 10), after(10, 30)]).toEqual([0.5, 0.5, 1]);
});

test('a paused playhead stays where it is', () => {
  expect(playheadAt({ fraction: 0.3, sinceMs: null, speed: 30 }, lasting(MINUTE_MS), HOUR_MS)).toBe(0.3);
});

test.each([0, 3])('a tornado of %i seconds stays on screen for ten', seconds => {
  const timeline = lasting(seconds * SECOND_MS);
  expect(playheadAt({ fraction: 0, sinceMs: 0, speed: 1 }, timeline, 5 * SECOND_MS)).toBe(0.5);
  expect(timeAtFraction(timeline, 1)).toBe(seconds * SECOND_MS);
});

test.each([
  [2, 1],
  [3, 2],
  [20, 10],
  [39, 30],
  [174, 30],
])('a tornado of %i minutes opens at %i×', (minutes, speed) => {
  expect(openingSpeed(lasting(minutes * MINUTE_MS), SPEEDS.tornado)).toBe(speed);
});

test('an outbreak plays through a short lull and skips the quiet hours', () => {
  const timeline = timelineOf([hours(20, 22), hours(0, 1), hours(0.25, 0.5), hours(1.5, 2)]);

  expect(timeline.spans).toEqual([hours(0, 2), hours(20, 22)]);
  expect([0, 0.25, 0.75, 1].map(fraction => timeAtFraction(timeline, fraction) / HOUR_MS)).toEqual([
    0, 1, 21, 22,
  ]);
  expect([1, 10, 21].map(hour => fractionAtTime(timeline, hour * HOUR_MS))).toEqual([0.25, 0.5, 0.75]);
});
