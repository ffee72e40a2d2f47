import { decode, encode } from '@googlemaps/polyline-codec';
import type { Position } from '../../../utils/geo/point';

/** Decimal places of a degree: about 100 m. */
const PRECISION = 3;

/** The bundled map at one level of detail. Each line and each ring is encoded. */
export interface BasemapShapes {
  land: string[][];
  lakes: string[][];
  rivers: string[];
  counties: string[];
  states: string[];
}

/** Labels of one kind that first find room at `minZoom`. */
export interface LabelTier {
  kind: 'region' | 'city' | 'town' | 'village';
  minZoom: number;
  names: string[];
  /** One encoded line, with a vertex for each name. */
  points: string;
}

export function encodeLine(line: number[][]): string {
  return encode(line, PRECISION);
}

export function decodeLine(text: string): Position[] {
  return decode(text, PRECISION);
}
