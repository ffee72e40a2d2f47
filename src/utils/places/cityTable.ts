import type { Bounds, Polygon } from '../geo/point';
import type { City, Country } from './place';
import { countryOfRegion } from './regions';

/** What a reader needs before any piece of the built city table. */
export interface CityIndex {
  /** A row holds its zone's place in this list. */
  timeZones: string[];
  /** The extent of each `area-N` piece. */
  areas: Bounds[];
}

/** Each country with its coastal waters. */
export type Borders = Record<Country, Polygon[]>;

export function encodeCity(
  { name, region, lat, lon, population, timeZone }: City,
  timeZones: string[],
): string {
  return [name, region, lat, lon, population ?? '', timeZones.indexOf(timeZone)].join('|');
}

export function decodeCity(row: string, timeZones: string[]): City {
  const [name = '', region = '', lat, lon, population, zone] = row.split('|');
  const timeZone = timeZones[Number(zone)];
  if (timeZone === undefined) throw new Error(`The city table has a damaged row: ${row}`);
  return {
    name,
    region,
    country: countryOfRegion(region),
    lat: Number(lat),
    lon: Number(lon),
    timeZone,
    population: population ? Number(population) : null,
  };
}
