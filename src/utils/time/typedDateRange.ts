import { readTypedDate, type TypedDateProblem } from './typedDate';

export type RangeEdge = 'from' | 'to';

/** First and last day, as YYYY-MM-DD. Either end may be open. */
export type DateRange = Partial<Record<RangeEdge, string>>;

export interface DateRangeProblem {
  edge: RangeEdge;
  problem: TypedDateProblem | 'reversed';
}

/** A blank end stays open. A month or year counts from its first day, or up to its last. */
export function readTypedDateRange(typed: Record<RangeEdge, string>): DateRange | DateRangeProblem {
  const [from, to] = [typed.from, typed.to].map(text =>
    text.trim() === '' ? undefined : readTypedDate(text),
  );
  if (typeof from === 'string') return { edge: 'from', problem: from };
  if (typeof to === 'string') return { edge: 'to', problem: to };
  if (from && to && from.first > to.last) return { edge: 'to', problem: 'reversed' };
  return { from: from?.first, to: to?.last };
}
