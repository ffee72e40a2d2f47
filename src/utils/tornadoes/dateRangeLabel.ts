import type { Wording } from '../i18n/wording';
import type { DateRange, RangeEdge } from '../time/typedDateRange';

const YEAR_EDGE = { from: '-01-01', to: '-12-31' };

/** One end of a range as a person would type it: the year alone, where that means the same. */
export function dateEdgeLabel({ format }: Wording, range: DateRange, edge: RangeEdge): string {
  const day = range[edge];
  if (day === undefined) return '';
  return day.endsWith(YEAR_EDGE[edge]) ? day.slice(0, 'YYYY'.length) : format.day(day);
}

/** Null for a range that is open at both ends. */
export function dateRangeLabel(wording: Wording, range: DateRange): string | null {
  const first = dateEdgeLabel(wording, range, 'from');
  const last = dateEdgeLabel(wording, range, 'to');
  if (first === last) return first || null;
  if (first === '') return wording.t('explorer:dates.until', { last });
  return wording.t(last === '' ? 'explorer:dates.since' : 'explorer:dates.range', { first, last });
}
