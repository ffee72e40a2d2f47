import type { Circle } from '../geo/circle';
import type { Matches } from './catalogue/matches';
import type { TrackedTornado } from './catalogue/row';

export interface ClosestMatch {
  index: number;
  tornado: TrackedTornado;
  /** To the nearest part of its path. */
  distanceKm: number;
}

/** The match whose path came nearest to the circle's centre. Null if none enters the circle. */
export function closestMatch(matches: Matches, circle: Circle): ClosestMatch | null {
  const distancesKm = matches.distancesKm(circle);
  const distanceKm = distancesKm.reduce((least, km) => Math.min(least, km), Infinity);
  if (distanceKm === Infinity) return null;
  const index = distancesKm.indexOf(distanceKm);
  return { index, tornado: matches.tornadoAt(index), distanceKm };
}
