import { writeGrib2 } from '../../../../dev/demo/models/writeGrib2';
import { readGrib2 } from './grib2';
import { isInHrrrDomain } from './hrrrDomain';

const runMs = Date.parse('2026-05-06T19:00:00Z');
const grid = { southwest: { lat: 35, lon: -98 }, side: 2, stepDeg: 0.25 };
const cin = [-56, -0.5, 0, -312.4];

/** Where each section starts in a message from the writer. */
const SECTIONS = { 3: 37, 4: 109, 5: 143, 6: 164, 7: 170 };

function fileWith(section?, offset?, ...bytes) {
  const file = writeGrib2({ runMs, leadHours: 2, grid, fields: { '7,7 108:9000 108:0': cin } });
  if (section) file.set(bytes, SECTIONS[section] + offset);
  return file;
}

test('reads a field with its levels, its times and its negative values', () => {
  const validMs = Date.parse('2026-05-06T21:00:00Z');
  expect(readGrib2(fileWith())).toEqual([{ field: '7,7 108:9000 108:0', runMs, validMs, values: cin }]);
});

test('a negative scale is a sign bit and a magnitude', () => {
  expect(readGrib2(fileWith(5, 17, 0x80, 1))[0].values[0]).toBeCloseTo(-5600);
});

test('a field of zero bits is constant', () => {
  expect(readGrib2(fileWith(5, 19, 0))[0].values).toEqual(Array(4).fill(-312.4));
});

test.each([
  ['complex packing', fileWith(5, 10, 3)],
  ['a bitmap', fileWith(6, 5, 0)],
  ['another grid', fileWith(3, 13, 20)],
  ['rows from the north', fileWith(3, 71, 0)],
  ['a lead time in minutes', fileWith(4, 17, 0)],
  ['a section of no length', fileWith(4, 0, 0, 0, 0, 0)],
  ['more bits than there is data for', fileWith(5, 19, 24)],
  ['an empty reply', new Uint8Array()],
])('refuses %s', (_name, file) => {
  expect(() => readGrib2(file)).toThrow(RangeError);
});

test.each([
  ['Oklahoma City', 35.47, -97.52, true],
  ['Key West', 24.56, -81.78, true],
  ['Halifax', 44.65, -63.58, true],
  ['Saskatoon, in the margin', 52.13, -106.67, false],
  ['Edmonton', 53.55, -113.49, false],
  ['Honolulu', 21.31, -157.86, false],
])('knows whether HRRR covers %s', (_name, lat, lon, isCovered) => {
  expect(isInHrrrDomain({ lat, lon })).toBe(isCovered);
});
