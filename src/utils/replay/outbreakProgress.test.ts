import { tornado } from '../../../test/fixtures/tornadoes';
import { MINUTE_MS } from '../time/durations';
import { outbreakPassages, runningTotals, touchdownHistogram } from './outbreakProgress';
import { timelineOf } from './timeline';

const during = (from, to, record) =>
  tornado({ startTimeMs: from * MINUTE_MS, endTimeMs: to * MINUTE_MS, ...record });

const passages = outbreakPassages([
  during(0, 10, { fatalities: 2, injuries: 30 }),
  during(5, 60, { fatalities: 20, injuries: null }),
  during(50, 55),
  during(-300, -290, { isTimeKnown: false, fatalities: 1 }),
]);

test('a tornado counts from its touchdown, and its casualties from its end', () => {
  expect(runningTotals(passages, 20 * MINUTE_MS)).toEqual({
    touchdowns: 2,
    onGround: 1,
    fatalities: 2,
    injuries: 30,
  });
});

test('a tornado with no time on record does not move the clock, and is counted at the end', () => {
  const { startMs, endMs } = timelineOf(passages);
  expect(startMs).toBe(0);
  expect(runningTotals(passages, endMs - 1).touchdowns).toBe(3);
  expect(runningTotals(passages, endMs)).toEqual({
    touchdowns: 4,
    onGround: 0,
    fatalities: 23,
    injuries: 30,
  });
});

test('the histogram holds every touchdown', () => {
  expect(touchdownHistogram(passages, timelineOf(passages), 3)).toEqual([2, 0, 2]);
});
