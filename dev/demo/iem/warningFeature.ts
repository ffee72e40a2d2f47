import type { Polygon, Position } from '../../../src/utils/geo/point';

/** A row of the warning archive's `sbw_by_line` reply, with the properties that the stand-in fills. */
export interface WarningFeature {
  type: 'Feature';
  properties: {
    wfo: string;
    vtec_year: number;
    phenomena: string;
    significance: string;
    eventid: number;
    product_id: string;
    expire: string;
    polygon_begin: string;
    polygon_end: string;
    is_pds: boolean | null;
    is_emergency: boolean | null;
  };
  geometry: { type: 'MultiPolygon'; coordinates: Polygon[] };
}

type Properties = WarningFeature['properties'];
type Optional = 'phenomena' | 'significance' | 'is_pds' | 'is_emergency';

function readCorner(corner: string): Position {
  const [lon, lat] = corner.split(' ');
  return [Number(lon), Number(lat)];
}

/** A tornado warning. `rings` reads "lon lat;lon lat;…", with a bar between two rings. */
export function warningFeature(
  properties: Omit<Properties, Optional> & Partial<Properties>,
  rings: string,
): WarningFeature {
  return {
    type: 'Feature',
    properties: { phenomena: 'TO', significance: 'W', is_pds: null, is_emergency: null, ...properties },
    geometry: {
      type: 'MultiPolygon',
      coordinates: rings.split('|').map(ring => [ring.split(';').map(readCorner)]),
    },
  };
}
