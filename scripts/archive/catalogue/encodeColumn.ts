import {
  BITS_PER_CHAR,
  FIRST_CHAR_CODE,
  SEPARATOR,
  type ColumnHeader,
} from '../../../src/utils/tornadoes/catalogue/layout';
import { asciiJson } from './asciiJson';

/** Codes are shifted about in 32-bit integers. */
const MAX_CODE = 2 ** 24;

function pack(codes: number[], key: ColumnHeader[1]): string {
  const bitsPerCode = 32 - Math.clz32(Math.max(...codes));
  const chars: number[] = [];
  let pending = 0;
  let pendingBits = 0;
  for (const code of codes) {
    pending |= code << pendingBits;
    for (pendingBits += bitsPerCode; pendingBits >= BITS_PER_CHAR; pendingBits -= BITS_PER_CHAR) {
      chars.push(pending % 2 ** BITS_PER_CHAR);
      pending >>= BITS_PER_CHAR;
    }
  }
  const text = String.fromCharCode(...[...chars, pending].map(char => char + FIRST_CHAR_CODE));
  return asciiJson([bitsPerCode, key] satisfies ColumnHeader) + SEPARATOR.field + text;
}

function packByDictionary(values: unknown[]): string {
  const distinct = [...new Set(values)];
  const codes = new Map(distinct.map((value, code) => [value, code]));
  const areNames = distinct.every(value => typeof value === 'string' && !value.includes(SEPARATOR.name));
  return pack(
    values.map(value => codes.get(value) ?? 0),
    areNames ? distinct.join(SEPARATOR.name) : distinct,
  );
}

function packByOffset(values: unknown[]): string | null {
  if (!values.every((value): value is number => Number.isInteger(value))) return null;
  const least = Math.min(...values);
  const codes = values.map(value => value - least);
  return Math.max(...codes) < MAX_CODE ? pack(codes, least) : null;
}

/** Loses nothing, and takes only the bits that these values need: none a row if they are all alike. */
export function encodeColumn(values: unknown[]): string {
  const byDictionary = packByDictionary(values);
  const byOffset = packByOffset(values);
  return byOffset !== null && byOffset.length < byDictionary.length ? byOffset : byDictionary;
}
