import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';

export type Cell<T> = v.GenericSchema<string, T>;

const NUMERAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export const decimal: Cell<number> = v.pipe(v.string(), v.regex(NUMERAL), v.transform(Number));

export const amount: Cell<number> = v.pipe(decimal, v.minValue(0));

export const count: Cell<number> = v.pipe(amount, v.integer());

/** "14:05:00", "1405" or, with no leading zeros, "55", as the time since midnight. */
export const clockMs: Cell<number> = v.pipe(
  v.string(),
  v.transform(text => text.replace(/^(\d+):(\d\d)(:\d\d)?$/, '$1$2')),
  count,
  v.check(hhmm => hhmm <= 2400 && hhmm % 100 < 60),
  v.transform(hhmm => Math.floor(hhmm / 100) * HOUR_MS + (hhmm % 100) * MINUTE_MS),
);

/** Null for a blank cell, or for the agency's code for "not known", which an export may spell "-999.0". */
export function orUnknown<T>(cell: Cell<T>, code?: number | 'unknown'): Cell<T | null> {
  return v.pipe(
    v.string(),
    v.transform(text => (text === '' || Number(text) === code || text.toLowerCase() === code ? null : text)),
    v.nullable(cell),
  );
}

/** What the table gives for the cell's text, in any case. Other text makes the row unusable. */
export function coded<T>(table: Record<string, T>): Cell<T> {
  const values = new Map(Object.entries(table).map(([code, value]) => [code.toUpperCase(), value]));
  return v.pipe(
    v.string(),
    v.toUpperCase(),
    v.check(code => values.has(code)),
    v.transform(code => values.get(code) as T),
  );
}
