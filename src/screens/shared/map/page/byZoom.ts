import type { ExpressionSpecification } from 'maplibre-gl';

type Stop = [zoom: number, value: number];

/** A style value that runs through the given stops as the map zooms. */
export function byZoom(...stops: Stop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

/** What `byZoom` comes to at one zoom, for the layers that we draw ourselves. */
export function atZoom(zoom: number, [fromZoom, from]: Stop, ...[next, ...rest]: Stop[]): number {
  if (!next || zoom <= fromZoom) return from;
  const [toZoom, to] = next;
  return zoom < toZoom
    ? from + ((to - from) * (zoom - fromZoom)) / (toZoom - fromZoom)
    : atZoom(zoom, next, ...rest);
}
