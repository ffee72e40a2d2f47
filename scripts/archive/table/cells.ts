import * as v from 'valibot';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';

type Cell<T> = v.GenericSchema<unknown, T>;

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

/** Null for a blank cell, or for one of the agency's codes for "not known". */
export function orUnknown<T>(cell: Cell<T>, ...codes: string[]): Cell<T | null> {
  return v.pipe(
    v.string(),
    v.transform((text): unknown => (text === '' || codes.includes(text) ? null : text)),
    v.nullable(cell),
  );
}

/** What the table gives for the cell's text. Any other text makes the row unusable. */
export function coded<T>(table: Record<string, T>): Cell<T> {
  return v.pipe(
    v.string(),
    v.check(code => Object.hasOwn(table, code)),
    v.transform(code => table[code] as T),
  );
}
