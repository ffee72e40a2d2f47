import { HOUR_MS } from '../../../utils/time/durations';
import { unpack } from './simplePacking';

export interface GribMessage {
  /** Category and number, then each level's type and value: "7,6 108:9000 108:0". */
  field: string;
  runMs: number;
  /** For a maximum over an interval, the start of that interval. */
  validMs: number;
  /** Row by row, from the southwest corner. */
  values: number[];
}

const GRIB = 0x47524942;
const END = 0x37373737;
const HEAD_BYTES = 16;
const END_BYTES = 4;
const NONE = 255;
const HOURS = 1;
const FROM_SOUTHWEST = 64;
const PRODUCT_TEMPLATES = [0, 8];
/** By grid template: latitude–longitude and Lambert. */
const SCAN_MODE_OFFSET: Partial<Record<number, number>> = { 0: 71, 30: 64 };
/** A constant field takes no room, so the size of a reply does not bound its grid. */
const MAX_CELLS = 50_000;

function check(isMet: boolean, subject: string): asserts isMet {
  if (!isMet) throw new RangeError(`Unreadable GRIB ${subject}`);
}

function part(view: DataView, offset: number, length: number): DataView {
  check(length > 0 && offset + length <= view.byteLength, 'length');
  return new DataView(view.buffer, view.byteOffset + offset, length);
}

function sectionOf(message: DataView, number: number): DataView {
  for (let offset = HEAD_BYTES; ;) {
    const section = part(message, offset, message.getUint32(offset));
    if (section.getUint8(4) === number) return section;
    offset += section.byteLength;
  }
}

function cellCount(grid: DataView): number {
  const scanOffset = SCAN_MODE_OFFSET[grid.getUint16(12)];
  check(scanOffset !== undefined && grid.getUint8(scanOffset) === FROM_SOUTHWEST, 'grid');
  const count = grid.getUint32(30) * grid.getUint32(34);
  check(count > 0 && count <= MAX_CELLS, 'grid size');
  return count;
}

function fieldOf(product: DataView): string {
  const levels = [22, 28]
    .filter(offset => product.getUint8(offset) !== NONE)
    .map(offset => `${product.getUint8(offset)}:${product.getUint32(offset + 2)}`);
  return [`${product.getUint8(9)},${product.getUint8(10)}`, ...levels].join(' ');
}

function readMessage(message: DataView): GribMessage {
  check(message.getUint32(message.byteLength - END_BYTES) === END, 'end');
  const run = sectionOf(message, 1);
  const count = cellCount(sectionOf(message, 3));
  const product = sectionOf(message, 4);
  const packing = sectionOf(message, 5);
  check(PRODUCT_TEMPLATES.includes(product.getUint16(7)) && product.getUint8(17) === HOURS, 'product');
  check(packing.getUint16(9) === 0 && packing.getUint32(5) === count, 'packing');
  check(sectionOf(message, 6).getUint8(5) === NONE, 'bitmap');

  const runMs = Date.UTC(run.getUint16(12), run.getUint8(14) - 1, run.getUint8(15), run.getUint8(16));
  return {
    field: fieldOf(product),
    runMs,
    validMs: runMs + product.getUint32(18) * HOUR_MS,
    values: unpack(packing, sectionOf(message, 7), count),
  };
}

/** Reads the small GRIB2 files that the NOMADS filter cuts, and throws a RangeError on anything else. */
export function readGrib2(bytes: Uint8Array): GribMessage[] {
  const file = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const messages: GribMessage[] = [];
  let offset = 0;
  do {
    check(file.getUint32(offset) === GRIB && file.getUint8(offset + 7) === 2, 'header');
    const message = part(file, offset, file.getUint32(offset + 12));
    messages.push(readMessage(message));
    offset += message.byteLength;
  } while (offset < file.byteLength);
  return messages;
}
