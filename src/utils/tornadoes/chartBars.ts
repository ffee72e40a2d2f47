import type { Wording } from '../i18n/wording';
import { HOUR_MS } from '../time/durations';
import type { PeriodCounts, PeriodUnit } from './countByPeriod';

export interface Bar {
  /** In full, for a screen reader. */
  name: string;
  /** In brief, for the axis. */
  tick: string;
  count: number;
}

const TICKS: Record<PeriodUnit, (wording: Wording, isoDay: string) => string> = {
  year: ({ t }, isoDay) => t('explorer:timeline.shortYear', { year: isoDay.slice(2, 4) }),
  month: ({ format }, isoDay) => format.day(isoDay, 'month').charAt(0),
  day: ({ format }, isoDay) => format.number(new Date(isoDay).getUTCDate()),
};

export function timelineBars(wording: Wording, { unit, periods }: PeriodCounts): Bar[] {
  return periods.map(({ firstDay, count }) => ({
    name: wording.t('explorer:timeline.since', { day: wording.format.day(firstDay) }),
    tick: TICKS[unit](wording, firstDay),
    count,
  }));
}

export function monthBars({ format }: Wording, counts: number[]): Bar[] {
  return counts.map((count, month) => {
    const name = format.date(Date.UTC(1970, month), 'UTC', 'month');
    return { name, tick: name.charAt(0), count };
  });
}

export function hourBars({ format }: Wording, counts: number[]): Bar[] {
  return counts.map((count, hour) => {
    const name = format.hour(hour * HOUR_MS, 'UTC');
    return { name, tick: name, count };
  });
}

/** Undefined if several share the top. */
export function tallestBar(bars: Bar[]): Bar | undefined {
  const [first, second] = [...bars].sort((a, b) => b.count - a.count);
  return first?.count === second?.count ? undefined : first;
}
