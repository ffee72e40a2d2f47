import { BITS_PER_CHAR, FIRST_CHAR_CODE, SEPARATOR, type ColumnHeader } from './layout';

/** Gives any row's value straight from the packed text, so that opening a column costs next to nothing. */
export function readColumn(line: string): (row: number) => unknown {
  const [header = '', codes = ''] = line.split(SEPARATOR.field);
  const [bitsPerCode, storedKey] = JSON.parse(header) as ColumnHeader;
  const key = typeof storedKey === 'string' ? storedKey.split(SEPARATOR.name) : storedKey;
  const mask = (1 << bitsPerCode) - 1;
  return row => {
    const firstBit = row * bitsPerCode;
    const skippedBits = firstBit % BITS_PER_CHAR;
    let at = (firstBit - skippedBits) / BITS_PER_CHAR;
    let code = (codes.charCodeAt(at) - FIRST_CHAR_CODE) >> skippedBits;
    for (let bits = BITS_PER_CHAR - skippedBits; bits < bitsPerCode; bits += BITS_PER_CHAR) {
      code |= (codes.charCodeAt(++at) - FIRST_CHAR_CODE) << bits;
    }
    return typeof key === 'number' ? key + (code & mask) : key[code & mask];
  };
}
