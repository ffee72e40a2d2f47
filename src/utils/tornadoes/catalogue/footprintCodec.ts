import { decode, encode } from '@googlemaps/polyline-codec';
import type { RatingLevel } from '../rating';
import type { FootprintBand } from '../tornado';

/** About 1 m: the worst damage is often a band narrower than a house lot. */
const FOOTPRINT_DECIMALS = 5;

export type EncodedFootprint = [level: RatingLevel | null, ...polygons: string[][]][];

export function encodeFootprint(bands: FootprintBand[]): EncodedFootprint {
  return bands.map(({ level, area }) => [
    level,
    ...area.map(rings => rings.map(ring => encode(ring, FOOTPRINT_DECIMALS))),
  ]);
}

export function decodeFootprint(bands: EncodedFootprint): FootprintBand[] {
  return bands.map(([level, ...area]) => ({
    level,
    area: area.map(rings => rings.map(ring => decode(ring, FOOTPRINT_DECIMALS))),
  }));
}
