import { createDrawing, type Drawing } from './drawing';
import { geoJson, linesFeature } from './features';
import { paletteOf } from './palette';
import type { PageState, Stage } from './stage';

function pathDrawing({ path, look }: PageState): Drawing | null {
  if (!path) return null;
  const strokes = [
    { id: 'path-casing', color: paletteOf(look).labelHalo, width: 7 },
    { id: 'path-line', color: path.color, width: 4 },
  ];
  return {
    sources: { path: geoJson([linesFeature([path.line])], { tolerance: 0 }) },
    layers: {
      path: strokes.map(({ id, color, width }) => ({
        id,
        type: 'line',
        source: 'path',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width },
      })),
    },
  };
}

export function addPath({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['path', 'look'], state => draw(pathDrawing(state)));
}
