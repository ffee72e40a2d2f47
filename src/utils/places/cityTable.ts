import type { Bounds, Polygon } from '../geo/point';
import type { City, Country } from './place';
import { countryOfRegion } from './regions';

/** What a reader needs before any piece of the built city table. */
export interface CityIndex {
  /** A row holds its zone's place in this list. */
  timeZones: string[];
  /** The extent of each `area-N` piece. In those a neighborhood bears the name of its city. */
  areas: Bounds[];
}

/** Each country with its coastal waters. */
export type Borders = Record<Country, Polygon[]>;

export function encodeCity(city: City, timeZones: string[]): string {
  // One character beyond ASCII would make Hermes store the whole piece at twice the size.
  const name = city.name.replace(/[^ -~]+|%/g, encodeURIComponent);
  const cells = [name, city.region, city.lat, city.lon, city.population, timeZones.indexOf(city.timeZone)];
  return cells.join('|') + (city.isNeighborhood ? '|n' : '');
}

export function decodeCity(row: string, timeZones: string[]): City {
  const [name = '', region = '', lat, lon, population, zone, neighborhoodMark] = row.split('|');
  const timeZone = timeZones[Number(zone)];
  if (timeZone === undefined) throw new Error(`The city table has a damaged row: ${row}`);
  return {
    name: decodeURIComponent(name),
    region,
    country: countryOfRegion(region),
    lat: Number(lat),
    lon: Number(lon),
    timeZone,
    population: population ? Number(population) : null,
    isNeighborhood: neighborhoodMark !== undefined,
  };
}
