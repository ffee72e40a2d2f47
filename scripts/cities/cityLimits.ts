import { distanceKm } from '../../src/utils/geo/distance';
import type { City } from '../../src/utils/places/place';
import type { TableCity } from './tableCity';

const PEOPLE_PER_KM2 = 1000;

/** The biggest cities are denser than that, and would otherwise take in their distant suburbs. */
const MAX_REACH_KM = 25;

/** The table has no city limits, so a city counts as a disc that holds its people. */
export function radiusKm({ population }: City): number {
  return Math.sqrt((population ?? 0) / PEOPLE_PER_KM2 / Math.PI);
}

/** Makes a search for the city of a place's region and county that it lies deepest in, if it lies in any. */
export function enclosingCityFinder(
  towns: TableCity[],
  minPopulation: number,
): (place: TableCity) => City | undefined {
  const cities = towns.filter(({ population }) => (population ?? 0) >= minPopulation);
  return place => {
    const shareOfRadius = (city: City): number => distanceKm(place, city) / radiusKm(city);
    return cities
      .filter(city => city.region === place.region && city.county === place.county)
      .filter(city => distanceKm(place, city) < Math.min(radiusKm(city), MAX_REACH_KM))
      .sort((a, b) => shareOfRadius(a) - shareOfRadius(b))[0];
  };
}
