import type { Translate } from '../i18n/createI18n';
import type { Quantity } from '../i18n/measureFormat';
import type { Wording } from '../i18n/wording';
import type { Outbreak, TornadoRecord } from './tornado';

export function tornadoTitle(t: Translate, { name, nearPlace }: TornadoRecord): string {
  return name ?? t('tornadoes:near', { place: nearPlace });
}

/** "3,325 tornadoes" */
export function tornadoCount({ t, format }: Wording, count: number): string {
  return t('tornadoes:count', { count, value: format.number(count) });
}

/** "1 death" */
export function deathCount({ t, format }: Wording, count: number): string {
  return t('tornadoes:deaths', { count, value: format.number(count) });
}

/** "13.9 mi". A very short path gets another decimal, so that it does not read as nothing. */
export function pathLength({ format }: Wording, km: number): Quantity {
  return format.distance(km, km < 0.1 ? 2 : 1);
}

/** "2.4 mi away". No path is known well enough to be called 0.0 away. */
export function distanceAway({ t, format }: Wording, km: number): string {
  const { value, unit } = format.distance(km, 1);
  return t(Number(value) === 0 ? 'story:veryClose' : 'story:away', { value, unit });
}

/** "May 31", "Apr 25–28" or "Mar 31–Apr 1". The year is in the outbreak's name. */
export function outbreakDays({ t, format }: Wording, { startDate, endDate }: Outbreak): string {
  const first = format.day(startDate, 'monthDay');
  if (startDate === endDate) return first;
  const end = new Date(endDate);
  const isSameMonth = new Date(startDate).getUTCMonth() === end.getUTCMonth();
  return t('explorer:dates.range', {
    first,
    last: isSameMonth ? end.getUTCDate() : format.day(endDate, 'monthDay'),
  });
}
