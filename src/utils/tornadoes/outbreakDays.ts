import type { Wording } from '../i18n/wording';
import type { Outbreak } from './tornado';

/** "May 31", "Apr 25–28" or "Mar 31–Apr 1". The year is in the outbreak's name. */
export function outbreakDays({ t, format }: Wording, { startDate, endDate }: Outbreak): string {
  const first = format.day(startDate, 'monthDay');
  if (startDate === endDate) return first;
  const end = new Date(endDate);
  const isSameMonth = new Date(startDate).getUTCMonth() === end.getUTCMonth();
  return t('story:dayRange', {
    first,
    last: isSameMonth ? end.getUTCDate() : format.day(endDate, 'monthDay'),
  });
}
