import type { Point } from '../../../src/utils/geo/point';

interface GribContent {
  runMs: number;
  leadHours: number;
  /** A square latitude–longitude grid. */
  grid: { southwest: Point; side: number; stepDeg: number };
  /** Values by field, named as the reader names them: "7,6 108:9000 108:0". */
  fields: Record<string, number[]>;
}

type Bytes = number[];

const MISSING = 255;
const NCEP = 7;

const u16 = (value: number): Bytes => [(value >> 8) & 255, value & 255];
const u32 = (value: number): Bytes => [...u16(value >>> 16), ...u16(value)];
const zeros = (count: number): Bytes => Array<number>(count).fill(0);
const ascii = (text: string): Bytes => [...text].map(letter => letter.charCodeAt(0));
const angle = (degrees: number): Bytes =>
  u32(Math.round(Math.abs(degrees) * 1e6) + (degrees < 0 ? 2 ** 31 : 0));

function float32(value: number): Bytes {
  const view = new DataView(new ArrayBuffer(4));
  view.setFloat32(0, value);
  return u32(view.getUint32(0));
}

function section(number: number, ...parts: (number | Bytes)[]): Bytes {
  const body = parts.flat();
  return [...u32(body.length + 5), number, ...body];
}

function runSection(runMs: number): Bytes {
  const run = new Date(runMs);
  const time = [
    ...u16(run.getUTCFullYear()),
    run.getUTCMonth() + 1,
    run.getUTCDate(),
    run.getUTCHours(),
    0,
    0,
  ];
  return section(1, u16(NCEP), u16(0), [2, 1, 1], time, [0, 1]);
}

function gridSection({ southwest: { lat, lon }, side, stepDeg }: GribContent['grid']): Bytes {
  const corner = (steps: number): Bytes => [
    ...angle(lat + steps * stepDeg),
    ...angle((lon + steps * stepDeg + 360) % 360),
  ];
  const head = [0, ...u32(side ** 2), ...zeros(4)];
  const sphere = [6, ...zeros(15)];
  const size = [...u32(side), ...u32(side), ...zeros(8)];
  const fromSouthwest = 64;
  return section(
    3,
    head,
    sphere,
    size,
    corner(0),
    48,
    corner(side - 1),
    angle(stepDeg),
    angle(stepDeg),
    fromSouthwest,
  );
}

function productSection(field: string, leadHours: number): Bytes {
  const [category = 0, number = 0, top = 0, topValue = 0, bottom = MISSING, bottomValue = 0] = field
    .split(/\D/)
    .map(Number);
  const lead = [1, ...u32(leadHours)];
  return section(
    4,
    zeros(4),
    category,
    number,
    2,
    zeros(5),
    lead,
    [top, 0],
    u32(topValue),
    [bottom, 0],
    u32(bottomValue),
  );
}

/** Simple packing, in tenths above the smallest value, 16 bits each. */
function dataSections(values: number[]): Bytes {
  const tenths = values.map(value => Math.round(value * 10));
  const least = Math.min(...tenths);
  return [
    ...section(5, u32(values.length), u16(0), float32(least), u16(0), u16(1), 16, 0),
    ...section(6, MISSING),
    ...section(7, ...tenths.map(value => u16(value - least))),
  ];
}

/** A GRIB2 file like those that the NOMADS filter cuts, with one message a field. */
export function writeGrib2({ runMs, leadHours, grid, fields }: GribContent): Uint8Array {
  const messages = Object.entries(fields).flatMap(([field, values]) => {
    const body = [
      runSection(runMs),
      gridSection(grid),
      productSection(field, leadHours),
      dataSections(values),
      ascii('7777'),
    ].flat();
    return [ascii('GRIB'), [0, 0, 0, 2], u32(0), u32(body.length + 16), body].flat();
  });
  return Uint8Array.from(messages);
}
