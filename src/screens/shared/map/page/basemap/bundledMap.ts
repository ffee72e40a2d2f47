import type { GeoJSONSource, GeoJSONSourceSpecification, MapLibreMap } from 'maplibre-gl';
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

/** Lets the worker cut the outline while the app is still being asked for its scene. */
export function preloadOutline(map: MapLibreMap): void {
  map.addSource('basemap', shapesSource(embeddedText('outline')));
}

/** Starts from the page's own coarse outline, and takes up the detailed shapes once they would show. */
export function addBundledMap({ map, state, watch }: Stage): void {
  const draw = createDrawing(map);
  let hasDetail = false;

  function addDetail(): void {
    if (hasDetail || !state.basemap || map.getZoom() < DETAIL_ZOOM) return;
    hasDetail = true;
    void map.getSource<GeoJSONSource>('basemap')?.setData(shapesSource(state.basemap.detail).data);
  }

  watch(GROUND_PARTS, () => draw({ sources: {}, layers: bundledLayers(state) }));
  watch(['basemap'], addDetail);
  map.on('zoomend', addDetail);
}
