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
 * Agrees with `distanceToPathKm`, but calls it only for the few paths that graze the edge. The sums
 * are written out because, without a JIT, each call or destructured tuple costs more than they do.
 */
export function circleTests({ centre, radiusKm }: Circle): CircleTests {
  const { lat, lon } = centre;
  const { kx, ky } = new CheapRuler(lat);
  const doubtKm = radiusKm ** 2 / RULER_ERROR_SCALE_KM;

  function isCrossedBy(path: Position[]): boolean {
    let isGrazing = false;
    for (let index = 0, from = path[0]; from; from = path[++index]) {
      const to = path[index + 1] ?? from;
      const x = (from[0] - lon) * kx;
      const y = (from[1] - lat) * ky;
      const dx = (to[0] - from[0]) * kx;
      const dy = (to[1] - from[1]) * ky;
      const share = -(x * dx + y * dy) / (dx * dx + dy * dy);
      // A leg that is nearest at its far end is measured as the start of the next one.
      const along = share > 0 && share < 1 ? share : 0;
      const km = Math.hypot(x + dx * along, y + dy * along);
      if (km <= radiusKm - doubtKm) return true;
      isGrazing ||= km <= radiusKm + doubtKm;
    }
    return isGrazing && distanceToPathKm(centre, path) <= radiusKm;
  }

  return {
    mayTouch: bounds =>
      Math.hypot(
        Math.max(bounds[0] - lon, lon - bounds[2], 0) * kx,
        Math.max(bounds[1] - lat, lat - bounds[3], 0) * ky,
      ) <=
      radiusKm + doubtKm,
    surrounds: bounds =>
      Math.hypot(
        Math.max(lon - bounds[0], bounds[2] - lon) * kx,
        Math.max(lat - bounds[1], bounds[3] - lat) * ky,
      ) <=
      radiusKm - doubtKm,
    isCrossedBy,
  };
}
