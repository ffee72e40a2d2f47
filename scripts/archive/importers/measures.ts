import * as v from 'valibot';
import { roundPoint, type Point } from '../../../src/utils/geo/point';
import type { Country } from '../../../src/utils/places/place';
import { REGION_NAMES } from '../../../src/utils/places/regions';
import { RATING_LEVELS } from '../../../src/utils/tornadoes/rating';
import { KM_PER_MILE, METRES_PER_YARD } from '../../../src/utils/units/units';
import { amount, coded, count, decimal, orUnknown, type Cell } from '../table/cells';

const POINT_DECIMALS = 4;
const COVERED = { south: 17, north: 84, west: -180, east: -52 };

export const latitude = v.pipe(decimal, v.minValue(COVERED.south), v.maxValue(COVERED.north));
export const longitude = v.pipe(decimal, v.minValue(COVERED.west), v.maxValue(COVERED.east));
export const level = v.pipe(count, v.picklist(RATING_LEVELS));
export const rating = v.pipe(
  v.string(),
  v.picklist([...RATING_LEVELS.flatMap(each => [`F${each}`, `EF${each}`] as const), 'EFU']),
);

/** For `pointOrNull`. */
export const anyDegrees = orUnknown(decimal);

/** The postal code, from itself or from the full name. */
export function regionOf(country: Country): Cell<string> {
  const spellings = Object.entries(REGION_NAMES[country]).flatMap(([code, name]) =>
    [code, name].map(spelling => [spelling, code] as const),
  );
  return coded(Object.fromEntries(spellings));
}

/** A size of zero, or of -999 in Canada, means that it was not measured. */
function size(factor: number, decimals: number): Cell<number | null> {
  return v.pipe(
    orUnknown(amount, -999),
    v.transform(value => (value ? Number((value * factor).toFixed(decimals)) : null)),
  );
}

export const lengthKmFrom = { miles: size(KM_PER_MILE, 3), km: size(1, 3), metres: size(0.001, 3) };
export const widthMFrom = { yards: size(METRES_PER_YARD, 1), metres: size(1, 1) };

export function pointAt(lat: number, lon: number): Point {
  return roundPoint({ lat, lon }, POINT_DECIMALS);
}

/** Null for a blank, for the codes 0 and -999, and for a mistyped position far from both countries. */
export function pointOrNull(lat: number | null, lon: number | null): Point | null {
  if (lat === null || lon === null) return null;
  const { south, north, west, east } = COVERED;
  return lat >= south && lat <= north && lon >= west && lon <= east ? pointAt(lat, lon) : null;
}
