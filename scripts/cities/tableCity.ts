import { find as findTimeZones } from 'geo-tz/all';
import { roundPoint, type Point } from '../../src/utils/geo/point';
import type { City } from '../../src/utils/places/place';
import { countryOfRegion } from '../../src/utils/places/regions';

/** About 100 m. */
const POSITION_DECIMALS = 3;

export interface TableCity extends City {
  /** Its code within a U.S. state, where the source gives one. */
  county?: string;
}

type SourceRow = Point & Pick<City, 'name' | 'region'> & Partial<TableCity>;

/** Completes what a source knows about a place. */
export function tableCity(row: SourceRow): TableCity {
  const { name, region, county, population = null, isNeighborhood = false } = row;
  const timeZone = row.timeZone ?? findTimeZones(row.lat, row.lon)[0];
  if (timeZone === undefined) throw new Error(`${name}, ${region} is in no time zone`);
  const position = roundPoint(row, POSITION_DECIMALS);
  return {
    name,
    region,
    county,
    country: countryOfRegion(region),
    ...position,
    timeZone,
    population,
    isNeighborhood,
  };
}
