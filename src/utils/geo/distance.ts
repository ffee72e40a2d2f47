import CheapRuler from 'cheap-ruler';
import { toPoint, toPosition, type Point, type Position } from './point';

/** A flat-earth ruler set halfway between two latitudes, good to 0.1% over 500 km. */
export function rulerBetween(a: Point, b: Point): CheapRuler {
  return new CheapRuler((a.lat + b.lat) / 2);
}

export function distanceKm(a: Point, b: Point): number {
  return rulerBetween(a, b).distance(toPosition(a), toPosition(b));
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingDeg(from: Point, to: Point): number {
  return (rulerBetween(from, to).bearing(toPosition(from), toPosition(to)) + 360) % 360;
}

/** Distance to the nearest part of a path, which may be a single vertex. */
export function distanceToPathKm(point: Point, path: Position[]): number {
  const [first] = path;
  if (first === undefined) return Infinity;
  const nearest =
    path.length === 1 ? first : new CheapRuler(point.lat).pointOnLine(path, toPosition(point)).point;
  return distanceKm(point, toPoint(nearest));
}
