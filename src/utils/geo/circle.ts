import CheapRuler from 'cheap-ruler';
import { distanceToPathKm } from './distance';
import type { Bounds, Point, Position } from './point';

export interface Circle {
  centre: Point;
  radiusKm: number;
}

export interface CircleTests {
  /** False only if nothing inside the bounds can touch the circle. */
  mayTouch: (bounds: Bounds) => boolean;
  /** True only if all of the bounds lie inside the circle. */
  surrounds: (bounds: Bounds) => boolean;
  isCrossedBy: (path: Position[]) => boolean;
}

/** Up to 80° of latitude, a ruler set at one end of a distance is off by less than its square over this. */
const RULER_ERROR_SCALE_KM = 5000;

/**
 * Agrees with `distanceToPathKm`, but calls it only for the few paths that may graze the edge.
 * Tuples are indexed here because, without a JIT, destructuring one costs more than the sums.
 */
export function circleTests({ centre, radiusKm }: Circle): CircleTests {
  const { lat, lon } = centre;
  const { kx, ky } = new CheapRuler(lat);
  const doubtKm = radiusKm ** 2 / RULER_ERROR_SCALE_KM;

  function isWithin(km: number, degreesEast: number, degreesNorth: number): boolean {
    const eastKm = degreesEast * kx;
    const northKm = degreesNorth * ky;
    return Math.sqrt(eastKm * eastKm + northKm * northKm) <= km;
  }

  function mayTouch(bounds: Bounds): boolean {
    return isWithin(radiusKm + doubtKm, gap(lon, bounds[0], bounds[2]), gap(lat, bounds[1], bounds[3]));
  }

  const isWellInside = (vertex: Position): boolean =>
    isWithin(radiusKm - doubtKm, vertex[0] - lon, vertex[1] - lat);

  function legMayTouch(to: Position, index: number, path: Position[]): boolean {
    const from = path[index && index - 1] ?? to;
    return mayTouch([from[0], from[1], to[0], to[1]]);
  }

  return {
    mayTouch,
    surrounds: bounds =>
      isWithin(
        radiusKm - doubtKm,
        Math.max(lon - bounds[0], bounds[2] - lon),
        Math.max(lat - bounds[1], bounds[3] - lat),
      ),
    isCrossedBy: path =>
      path.some(isWellInside) || (path.some(legMayTouch) && distanceToPathKm(centre, path) <= radiusKm),
  };
}

/** How far a value lies outside the range between two others, given in either order. */
function gap(value: number, a: number, b: number): number {
  return a < b ? Math.max(a - value, value - b, 0) : Math.max(b - value, value - a, 0);
}
