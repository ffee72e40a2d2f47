import type { RasterSourceSpecification } from 'maplibre-gl';
import type { TileLayer } from '../../../../api/mapPorts';

/** Sources for picture tiles. Like every remote source, each is named by its address. */
export function rasterSources(layers: TileLayer[]): Record<string, RasterSourceSpecification> {
  return Object.fromEntries(
    layers.map(({ address, maxZoom, bounds }) => [
      address,
      { type: 'raster', tiles: [address], tileSize: 256, maxzoom: maxZoom, ...(bounds && { bounds }) },
    ]),
  );
}
