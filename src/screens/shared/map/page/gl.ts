import { MercatorCoordinate, type CustomRenderMethodInput, type MapLibreMap } from 'maplibre-gl';
import { m4 } from 'twgl.js';
import { worldSizePx } from './replay/worldSize';

export function channels(hexColor: string): number[] {
  return [1, 3, 5].map(at => parseInt(hexColor.slice(at, at + 2), 16) / 255);
}

/** Works from the centre of the view, since a shader's floats are too coarse for the whole world. */
export function projectionUniforms(
  map: MapLibreMap,
  { defaultProjectionData }: CustomRenderMethodInput,
): object {
  const { x, y, z } = MercatorCoordinate.fromLngLat(map.getCenter(), map.getCenterElevation());
  const centre = [x, y].map(Math.fround);
  return {
    centre,
    matrix: m4.translate([...defaultProjectionData.mainMatrix], [...centre, z]),
    worldPx: worldSizePx(map.getZoom()),
  };
}
