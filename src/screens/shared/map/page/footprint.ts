import type { LayerSpecification } from 'maplibre-gl';
import { ratingColors } from '../../theme/ratingColors';
import { createDrawing, type Drawing } from './drawing';
import { areaFeature, geoJson } from './features';
import type { PageState, Stage } from './stage';

/** At full strength it would drown the trail. */
const OPACITY_UNDER_REPLAY = 0.22;

/** The outline keeps a band in sight where it is narrower than a pixel. */
function footprintLayers(opacity: number): LayerSpecification[] {
  return [
    {
      id: 'footprint-outlines',
      type: 'line',
      source: 'footprint',
      paint: { 'line-color': ['get', 'color'], 'line-width': 0.7, 'line-opacity': opacity },
    },
    {
      id: 'footprint-bands',
      type: 'fill',
      source: 'footprint',
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': opacity },
    },
  ];
}

function footprintDrawing({ footprint, replay }: PageState): Drawing | null {
  if (!footprint) return null;
  const bands = footprint.map(({ level, area }) =>
    areaFeature(area, { level, color: ratingColors(level).fill }),
  );
  return {
    sources: { footprint: geoJson(bands, { tolerance: 0.1 }) },
    layers: { tracks: footprintLayers(replay ? OPACITY_UNDER_REPLAY : 1) },
  };
}

export function addFootprint({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['footprint', 'replay'], state => draw(footprintDrawing(state)));
}
