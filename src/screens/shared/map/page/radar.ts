import type { MapRadar } from '../protocol';
import { createDrawing, type Drawing } from './drawing';
import { rasterSources } from './rasterSources';
import type { Stage } from './stage';

const OPACITY = 0.62;

/** A frame at no opacity still loads, so a loop never waits for its next picture. */
function radarDrawing({ frames, shown, ...tiles }: MapRadar): Drawing {
  return {
    sources: rasterSources(frames.map(address => ({ ...tiles, address }))),
    layers: {
      radar: frames.map((source, index) => ({
        id: `radar ${source}`,
        type: 'raster',
        source,
        paint: { 'raster-opacity': index === shown ? OPACITY : 0, 'raster-fade-duration': 0 },
      })),
    },
  };
}

export function addRadar({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['radar'], ({ radar }) => draw(radar ? radarDrawing(radar) : null));
}
