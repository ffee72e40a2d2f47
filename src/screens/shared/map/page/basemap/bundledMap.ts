import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import { decodeLine, type BasemapShapes } from '../../basemapFormat';
import { createDrawing } from '../drawing';
import { embeddedText } from '../embeddedText';
import { areaFeature, geoJson, linesFeature } from '../features';
import type { Stage } from '../stage';
import { bundledLayers, DETAIL_ZOOM } from './bundledLayers';
import { GROUND_PARTS } from './groundPlan';

function shapesSource(text: string): GeoJSONSourceSpecification {
  const { land, lakes, ...lines } = JSON.parse(text) as BasemapShapes;
  const features = [
    ...Object.entries({ land, lakes }).map(([kind, polygons]) =>
      areaFeature(
        polygons.map(rings => rings.map(decodeLine)),
        { kind },
      ),
    ),
    ...Object.entries(lines).map(([kind, encoded]) => linesFeature(encoded.map(decodeLine), { kind })),
  ];
  return geoJson(features, { maxzoom: 10, buffer: 8 });
}

/** Starts from the page's own coarse outline, and takes up the detailed shapes once they would show. */
export function addBundledMap({ map, state, watch }: Stage): void {
  const draw = createDrawing(map);
  const outline = shapesSource(embeddedText('outline'));
  let detail: GeoJSONSourceSpecification | undefined;

  function redraw(): void {
    if (state.basemap && map.getZoom() >= DETAIL_ZOOM) detail ??= shapesSource(state.basemap.detail);
    draw({ sources: { basemap: detail ?? outline }, layers: bundledLayers(state) });
  }

  watch([...GROUND_PARTS, 'basemap'], redraw);
  map.on('zoomend', () => {
    if (state.basemap && !detail) redraw();
  });
}
