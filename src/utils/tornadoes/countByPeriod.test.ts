import { toDayNumber } from '../time/dayNumber';
import { countByPeriod } from './countByPeriod';

test.each([
  [
    'decades',
    ['1950-01-03', '1959-12-31', '1960-01-01', '2026-08-27'],
    '1950-01-01',
    [2, 1, 0, 0, 0, 0, 0, 1],
  ],
  ['five years', ['2003-05-08', '2019-12-31'], '2000-01-01', [1, 0, 0, 1]],
  ['years', ['1965-04-11', '1969-01-01'], '1965-01-01', [1, 0, 0, 0, 1]],
  ['months', ['2011-01-31', '2011-02-01', '2011-05-22'], '2011-01-01', [1, 1, 0, 0, 1]],
  ['days', ['2011-04-27', '2011-04-25', '2011-04-27'], '2011-04-25', [1, 0, 2]],
])('counts by %s', (_period, days, firstDay, counts) => {
  const { periods } = countByPeriod(days.map(toDayNumber));

  expect(periods[0].firstDay).toBe(firstDay);
  expect(periods.map(({ count }) => count)).toEqual(counts);
});

test('shows a lone tornado among the empty decades that were searched', () => {
  const { periods } = countByPeriod([toDayNumber('1987-07-31')], { from: '1950-01-01', to: '2026-08-27' });
  expect(periods.map(({ count }) => count)).toEqual([0, 0, 0, 1, 0, 0, 0, 0]);
});
