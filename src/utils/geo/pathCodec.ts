import { decode, encode } from '@googlemaps/polyline-codec';
import type { Position } from './point';

/** About 11 m, and all that the agencies give for a touchdown. */
const PATH_DECIMALS = 4;

/** An encoded polyline, but longitude first, so that decoding gives GeoJSON order with no second pass. */
export function encodePath(path: Position[]): string {
  return encode(path, PATH_DECIMALS);
}

export function decodePath(text: string): Position[] {
  return decode(text, PATH_DECIMALS);
}
