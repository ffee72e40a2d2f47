const MAX_BITS = 32;

/** GRIB writes a negative integer as a sign bit and a magnitude, not in two's complement. */
function signedAt(section: DataView, offset: number): number {
  const word = section.getUint16(offset);
  return word < 0x8000 ? word : 0x8000 - word;
}

/** The values of a field in simple packing (template 5.0), from its sections 5 and 7. */
export function unpack(packing: DataView, data: DataView, count: number): number[] {
  const reference = packing.getFloat32(11);
  const step = 2 ** signedAt(packing, 15);
  const divisor = 10 ** signedAt(packing, 17);
  // Zero for a constant field, such as CAPE on a calm day.
  const bits = packing.getUint8(19);
  if (bits > MAX_BITS) throw new RangeError(`GRIB values of ${bits} bits`);

  const values: number[] = [];
  let offset = 5;
  let held = 0;
  let heldBits = 0;
  while (values.length < count) {
    for (; heldBits < bits; heldBits += 8) held = held * 256 + data.getUint8(offset++);
    heldBits -= bits;
    const spare = 1 << heldBits;
    values.push((reference + Math.floor(held / spare) * step) / divisor);
    held %= spare;
  }
  if (!values.every(Number.isFinite)) throw new RangeError('GRIB values out of range');
  return values;
}
