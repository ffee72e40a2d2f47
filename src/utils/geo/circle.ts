import CheapRuler from 'cheap-ruler';
import { boundsAround } from './bounds';
import { distanceToPathKm } from './distance';
import { toPosition, type Bounds, type Point, type Position } from './point';

export interface Circle {
  centre: Point;
  radiusKm: number;
}

export interface CircleTests {
  /** False only if nothing inside the bounds can touch the circle. */
  mayTouch: (bounds: Bounds) => boolean;
  isCrossedBy: (path: Position[]) => boolean;
}

/** Up to 80° of latitude, a ruler set at one end of a distance is off by less than its square over this. */
const RULER_ERROR_SCALE_KM = 5000;

/** Agrees with `distanceToPathKm`, but calls it only for paths near the edge: one ruler settles the rest. */
export function circleTests({ centre, radiusKm }: Circle): CircleTests {
  const ruler = new CheapRuler(centre.lat);
  const position = toPosition(centre);
  const doubtKm = radiusKm ** 2 / RULER_ERROR_SCALE_KM;
  const [west, south, east, north] = boundsAround(centre, radiusKm + doubtKm);
  return {
    mayTouch: bounds => bounds[0] <= east && bounds[1] <= north && bounds[2] >= west && bounds[3] >= south,
    isCrossedBy: path => {
      const roughKm = path.reduce(
        (km, to, index) => Math.min(km, ruler.pointToSegmentDistance(position, path[index + 1] ?? to, to)),
        Infinity,
      );
      return (Math.abs(roughKm - radiusKm) > doubtKm ? roughKm : distanceToPathKm(centre, path)) <= radiusKm;
    },
  };
}
