import { distanceKm } from '../geo/distance';
import type { Point } from '../geo/point';
import type { City, Locality } from './place';

const VILLAGE_POPULATION = 1000;

/** A city's streets reach far from its one point, so it counts as nearer than a village beside it. */
function pull({ population }: City): number {
  // The fourth root is our choice: a city of a million counts as about six times nearer.
  return Math.max(population ?? 0, VILLAGE_POPULATION) ** 0.25;
}

function least(towns: City[], cost: (town: City) => number): City | undefined {
  const costs = towns.map(cost);
  return towns[costs.indexOf(Math.min(...costs))];
}

/** Gives a point the name of the town it most likely belongs to, and the zone of the nearest. */
export function namePoint({ lat, lon }: Point, towns: City[]): Locality | null {
  const awayKm = (town: City): number => distanceKm({ lat, lon }, town);
  const nearest = least(towns, awayKm);
  const namesake = least(towns, town => awayKm(town) / pull(town));
  if (nearest === undefined || namesake === undefined) return null;
  const { name, region, country } = namesake;
  return { name, region, country, lat, lon, timeZone: nearest.timeZone };
}
