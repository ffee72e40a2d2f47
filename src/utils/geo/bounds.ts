import CheapRuler from 'cheap-ruler';
import { toPosition, type Bounds, type Point, type Position } from './point';

export function boundsAround(centre: Point, radiusKm: number): Bounds {
  return new CheapRuler(centre.lat).bufferPoint(toPosition(centre), radiusKm);
}

export function boundsOf(positions: Position[]): Bounds {
  return positions.reduce<Bounds>(
    ([west, south, east, north], [lon, lat]) => [
      Math.min(west, lon),
      Math.min(south, lat),
      Math.max(east, lon),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}
