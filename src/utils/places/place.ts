import type { Point } from '../geo/point';

export const COUNTRIES = ['US', 'CA'] as const;

export type Country = (typeof COUNTRIES)[number];

/** A named point: all that a feed or an answer needs to know about a place. */
export interface Locality extends Point {
  name: string;
  /** Postal code of the state, province or territory. */
  region: string;
  country: Country;
  /** IANA name. */
  timeZone: string;
}

/** A row of the city table. */
export interface City extends Locality {
  population: number | null;
  /** It can be searched for, but ranks last, and a point in it is named after its city. */
  isNeighborhood: boolean;
}

/** A locality that the user chose. */
export interface Place extends Locality {
  id: string;
  /** Follows the device's location. */
  isCurrent: boolean;
  savedAtMs: number | null;
  lastSearchedAtMs: number | null;
}

export interface RecentSearch {
  query: string;
  placeId: string;
  atMs: number;
}

/** "Moore, OK" */
export function placeLabel({ name, region }: Pick<Locality, 'name' | 'region'>): string {
  return `${name}, ${region}`;
}
