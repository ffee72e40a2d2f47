import CheapRuler from 'cheap-ruler';
import { boundsOf } from '../../geo/bounds';
import { distanceKm } from '../../geo/distance';
import { toPoint, toPosition, type Bounds } from '../../geo/point';
import type { City } from '../../places/place';
import { timeAtKm, type Passage } from '../passage';
import type { Arrival } from './leadTime';

/** The table has only a town's center, and its edge can be some way nearer the path. */
const TOWN_REACH_KM = 5;

/** A town, with the point and the time at which the tornado was nearest to it. */
interface PassedTown extends Arrival {
  town: City;
  distanceKm: number;
}

/** The box that holds every town within reach of the path. */
export function townBounds({ waypoints }: Passage): Bounds {
  return new CheapRuler(waypoints[0].lat).bufferBBox(boundsOf(waypoints.map(toPosition)), TOWN_REACH_KM);
}

/** The towns that a tornado came near, in the order it reached them. */
export function townsAlong(passage: Passage, towns: City[]): PassedTown[] {
  const { waypoints, lengthKm } = passage;
  if (lengthKm === 0) return [];
  const path = waypoints.map(toPosition);
  return towns
    .map(town => {
      const { point, index } = new CheapRuler(town.lat).pointOnLine(path, toPosition(town));
      const nearest = toPoint(point);
      const before = waypoints[index] ?? waypoints[0];
      const timeMs = timeAtKm(passage, before.km + distanceKm(before, nearest));
      return { town, point: nearest, timeMs, distanceKm: distanceKm(town, nearest) };
    })
    .filter(passed => passed.distanceKm <= TOWN_REACH_KM)
    .sort((a, b) => a.timeMs - b.timeMs);
}
