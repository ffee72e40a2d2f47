import { MercatorCoordinate } from 'maplibre-gl';
import { decodePath } from '../../../../../utils/geo/pathCodec';

/** A touchdown is a leg of no length, and a `joined` leg carries on from another. */
export const LEG_KINDS = ['touchdown', 'first', 'joined'] as const;
export type LegKind = (typeof LEG_KINDS)[number];

export const NUMBERS_PER_LEG = 4;
const VERTICES_PER_LEG = 3;

/** The Mercator positions of both ends of each leg, one leg after another. */
export function legsOf(paths: string[]): Record<LegKind, number[]> {
  const legs: Record<LegKind, number[]> = { touchdown: [], first: [], joined: [] };
  for (const path of paths) {
    const points = decodePath(path).map(position => MercatorCoordinate.fromLngLat(position));
    points.forEach(({ x, y }, index) => {
      const next = points[index + 1];
      if (next) legs[index === 0 ? 'first' : 'joined'].push(x, y, next.x, next.y);
      else if (index === 0) legs.touchdown.push(x, y, x, y);
    });
  }
  return legs;
}

/** Repeats each leg for its vertices. Instancing would spare that, but software WebGL draws each instance on its own. */
export function verticesOf(legs: number[]): Float32Array {
  const vertices = new Float32Array(legs.length * VERTICES_PER_LEG);
  let filled = 0;
  for (let leg = 0; leg < legs.length; leg += NUMBERS_PER_LEG)
    for (let step = 0; step < NUMBERS_PER_LEG * VERTICES_PER_LEG; step++)
      vertices[filled++] = legs[leg + (step % NUMBERS_PER_LEG)] ?? 0;
  return vertices;
}
