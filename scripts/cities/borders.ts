import { feature } from '@rapideditor/country-coder';
import type { Polygon } from '../../src/utils/geo/point';
import type { Borders } from '../../src/utils/places/cityTable';

const US_PARTS = ['Contiguous United States', 'Alaska', 'Hawaii', 'PR', 'VI'];

function outline(name: string): Polygon[] {
  const geometry = feature(name)?.geometry;
  if (geometry?.type !== 'MultiPolygon') throw new Error(`country-coder has no outline of ${name}`);
  return geometry.coordinates as Polygon[];
}

/** The few kilobytes of country-coder's world that the app needs. */
export function cutBorders(): Borders {
  return { US: US_PARTS.flatMap(outline), CA: outline('CA') };
}
