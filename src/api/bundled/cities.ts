import type { Point } from '../../utils/geo/point';
import type { Locality } from '../../utils/places/place';
import type { Assets } from '../ports';

export interface Cities {
  /** Names any point after its nearest town, keeping its position. Null outside the U.S. and Canada. */
  locate(point: Point): Promise<Locality | null>;
}

export function createCities(_assets: Assets): Cities {
  return { locate: () => Promise.reject(new Error('unwritten')) };
}
