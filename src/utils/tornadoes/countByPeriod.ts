import { toDayNumber, toIsoDay } from '../time/dayNumber';
import { DAY_MS } from '../time/durations';
import type { DateRange } from '../time/typedDateRange';
import { tally } from './matchTotals';

export type PeriodUnit = 'day' | 'month' | 'year';

export interface PeriodCounts {
  unit: PeriodUnit;
  /** Each period runs from its first day, as YYYY-MM-DD, up to the next one's. */
  periods: { firstDay: string; count: number }[];
}

const MAX_PERIODS = 12;

/** The lengths a period may have, shortest first. */
const STEPS = [
  ['day', 1],
  ['day', 7],
  ['month', 1],
  ['month', 3],
  ['year', 1],
  ['year', 5],
] as const;
const LONGEST_STEP = ['year', 10] as const;

const dateOf = (day: number): Date => new Date(day * DAY_MS);

/** Numbers the days, months or years from 1970, and gives the day on which each begins. */
const CALENDARS: Record<
  PeriodUnit,
  { numberOf: (day: number) => number; firstDayOf: (number: number) => number }
> = {
  day: { numberOf: day => day, firstDayOf: day => day },
  month: {
    numberOf: day => (dateOf(day).getUTCFullYear() - 1970) * 12 + dateOf(day).getUTCMonth(),
    firstDayOf: month => Date.UTC(1970, month) / DAY_MS,
  },
  year: {
    numberOf: day => dateOf(day).getUTCFullYear() - 1970,
    firstDayOf: year => Date.UTC(1970 + year, 0) / DAY_MS,
  },
};

function periodStarts(
  firstDay: number,
  lastDay: number,
  [unit, length]: readonly [PeriodUnit, number],
): number[] {
  const { numberOf, firstDayOf } = CALENDARS[unit];
  const first = Math.floor(numberOf(firstDay) / length);
  const count = Math.min(Math.floor(numberOf(lastDay) / length) - first + 1, MAX_PERIODS + 1);
  return Array.from({ length: count }, (_, period) => firstDayOf((first + period) * length));
}

/** Counts day numbers in the shortest calendar periods that fit a small chart, which takes in all of `span` too. */
export function countByPeriod(days: number[], span: DateRange = {}): PeriodCounts {
  if (days.length === 0) return { unit: 'year', periods: [] };
  const firstDay = days.reduce((a, b) => (a < b ? a : b), span.from ? toDayNumber(span.from) : Infinity);
  const lastDay = days.reduce((a, b) => (a > b ? a : b), span.to ? toDayNumber(span.to) : -Infinity);
  const step =
    STEPS.find(candidate => periodStarts(firstDay, lastDay, candidate).length <= MAX_PERIODS) ?? LONGEST_STEP;
  const starts = periodStarts(firstDay, lastDay, step);

  const periodOfDay = new Uint8Array(lastDay - firstDay + 1);
  starts.forEach((start, period) => periodOfDay.fill(period, Math.max(0, start - firstDay)));
  const counts = tally(
    days.map(day => periodOfDay[day - firstDay] ?? 0),
    starts.length,
  );
  return {
    unit: step[0],
    periods: starts.map((start, period) => ({ firstDay: toIsoDay(start), count: counts[period] ?? 0 })),
  };
}
