import type { LayerSpecification } from 'maplibre-gl';
import { ratingColors } from '../../theme/ratingColors';
import { createDrawing } from './drawing';
import { areaFeature, geoJson } from './features';
import type { Stage } from './stage';

/** The outline keeps a band in sight where it is narrower than a pixel. */
const LAYERS: LayerSpecification[] = [
  {
    id: 'footprint-outlines',
    type: 'line',
    source: 'footprint',
    paint: { 'line-color': ['get', 'color'], 'line-width': 1, 'line-opacity': 0.6 },
  },
  { id: 'footprint-bands', type: 'fill', source: 'footprint', paint: { 'fill-color': ['get', 'color'] } },
];

export function addFootprint({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['footprint'], ({ footprint }) => {
    const bands = footprint?.map(({ level, area }) =>
      areaFeature(area, { level, color: ratingColors(level).fill }),
    );
    draw(
      bands
        ? { sources: { footprint: geoJson(bands, { tolerance: 0.1 }) }, layers: { tracks: LAYERS } }
        : null,
    );
  });
}
