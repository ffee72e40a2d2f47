import { find as findTimeZones } from 'geo-tz/all';
import { roundPoint, type Point } from '../../src/utils/geo/point';
import type { City } from '../../src/utils/places/place';
import { countryOfRegion } from '../../src/utils/places/regions';

/** About 100 m. */
const POSITION_DECIMALS = 3;

export interface TableCity extends City {
  /** It can be searched for, but ranks last and lends its name to nothing. */
  isNeighborhood: boolean;
}

type SourceRow = Point & Pick<TableCity, 'name' | 'region'> & Partial<TableCity>;

/** Completes what a source knows about a place. */
export function tableCity(row: SourceRow): TableCity {
  const { name, region, population = null, isNeighborhood = false } = row;
  const timeZone = row.timeZone ?? findTimeZones(row.lat, row.lon)[0];
  if (timeZone === undefined) throw new Error(`${name}, ${region} is in no time zone`);
  const position = roundPoint(row, POSITION_DECIMALS);
  return {
    name,
    region,
    country: countryOfRegion(region),
    ...position,
    timeZone,
    population,
    isNeighborhood,
  };
}
