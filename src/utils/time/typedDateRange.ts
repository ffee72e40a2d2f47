import { readTypedDate, type TypedDateProblem } from './typedDate';

export type RangeEdge = 'from' | 'to';

/** First and last day, as YYYY-MM-DD. Either end may be open. */
export type DateRange = Partial<Record<RangeEdge, string>>;

export interface DateRangeProblem {
  edge: RangeEdge;
  problem: TypedDateProblem | 'reversed';
}

/** Both ends in the first field, as in "2011–2013". */
const TWO_YEARS = /^\s*(\d{4})\s*(?:[-–—]|to)\s*(\d{4})\s*$/i;

/** A blank end stays open. A month or year counts from its first day, or up to its last. */
export function readTypedDateRange(typed: Record<RangeEdge, string>): DateRange | DateRangeProblem {
  const ends = TWO_YEARS.exec(typed.from)?.slice(1) ?? [typed.from, typed.to];
  const [from, to] = ends.map(text => (text.trim() === '' ? undefined : readTypedDate(text)));
  if (typeof from === 'string') return { edge: 'from', problem: from };
  if (typeof to === 'string') return { edge: 'to', problem: to };
  if (from && to && from.first > to.last) return { edge: 'to', problem: 'reversed' };
  return { from: from?.first, to: to?.last };
}
