import type { ExpressionSpecification } from 'maplibre-gl';

/** A style value that runs through the given stops as the map zooms. */
export function byZoom(...stops: [zoom: number, value: number][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}
