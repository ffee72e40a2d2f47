import { feature } from 'topojson-client';
import type { Polygon } from '../../../src/utils/geo/point';
import { REGION_NAMES } from '../../../src/utils/places/regions';
import { readCensus } from '../../map/atlases';

const atlas = readCensus();

function readLayer(layer: 'states' | 'counties'): { fips: number; name?: string; area: Polygon[] }[] {
  return feature(atlas, atlas.objects[layer]).features.map(({ id, properties, geometry }) => {
    const { type, coordinates } = geometry as GeoJSON.Polygon | GeoJSON.MultiPolygon;
    const area = (type === 'Polygon' ? [coordinates] : coordinates) as Polygon[];
    return { fips: Number(id), name: properties.name, area };
  });
}

const states = readLayer('states');

/** By postal code. The atlas puts "United States" before "Virgin Islands". */
export const US_STATES = new Map(
  Object.entries(REGION_NAMES.US).map(([code, name]) => [
    code,
    states.find(state => state.name?.replace('United States ', '') === name),
  ]),
);

export const COUNTY_AREAS = new Map(readLayer('counties').map(({ fips, area }) => [fips, area]));

/** The five-digit FIPS code. County 0 means none. */
export function countyCode(region: string, countyFips: number): number | null {
  const state = US_STATES.get(region);
  return state && countyFips ? state.fips * 1000 + countyFips : null;
}
