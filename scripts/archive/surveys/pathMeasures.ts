import CheapRuler from 'cheap-ruler';
import { distanceToPathKm } from '../../../src/utils/geo/distance';
import { toPoint, type Position } from '../../../src/utils/geo/point';

export function endsOf(path: Position[]): [first: Position, last: Position] {
  const [first] = path;
  const last = path.at(-1);
  if (first === undefined || last === undefined) throw new RangeError('A path needs a vertex');
  return [first, last];
}

export function lengthOfKm(path: Position[]): number {
  const [[, lat]] = endsOf(path);
  return new CheapRuler(lat).lineDistance(path);
}

export function meanDistanceKm(vertices: Position[], path: Position[]): number {
  return vertices.reduce((sum, vertex) => sum + distanceToPathKm(toPoint(vertex), path), 0) / vertices.length;
}
