import { roundPoint, type Point } from '../../utils/geo/point';

/** How far around a place a nationwide product is kept. */
export const VICINITY_KM = 500;

/** To about 10 km, so that neighbors share a cache entry and no model learns the exact position. */
export const coarsePoint = (point: Point): Point => roundPoint(point, 1);

export function vicinityKey(point: Point): string {
  const { lat, lon } = coarsePoint(point);
  return `${lat},${lon}`;
}
