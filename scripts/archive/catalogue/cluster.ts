import { boundsOf } from '../../../src/utils/geo/bounds';
import type { Bounds, Position } from '../../../src/utils/geo/point';

interface Bounded {
  bounds: Bounds;
}

const STEPS_PER_DEGREE = 100;

/** Rounded outward, past any rounding of the paths inside. */
export function jointBounds(items: Bounded[]): Bounds {
  const corners = items.flatMap<Position>(({ bounds: [west, south, east, north] }) => [
    [west, south],
    [east, north],
  ]);
  const [west, south, east, north] = boundsOf(corners);
  const step = (degrees: number, by: number): number =>
    (Math.round(degrees * STEPS_PER_DEGREE) + by) / STEPS_PER_DEGREE;
  return [step(west, -1), step(south, -1), step(east, 1), step(north, 1)];
}

/** Groups neighbours by halving the longer side, as a k-d tree does. Only the last group can be short. */
export function cluster<Item extends Bounded>(items: Item[], size: number): Item[][] {
  if (items.length <= size) return items.length === 0 ? [] : [items];
  const [west, south, east, north] = boundsOf(items.map(({ bounds }) => [bounds[0], bounds[1]]));
  const [low, high] = east - west > north - south ? ([0, 2] as const) : ([1, 3] as const);
  const sorted = items.toSorted((a, b) => a.bounds[low] + a.bounds[high] - b.bounds[low] - b.bounds[high]);
  const half = Math.ceil(items.length / size / 2) * size;
  return [...cluster(sorted.slice(0, half), size), ...cluster(sorted.slice(half), size)];
}
