import type { Feature } from 'geojson';
import type { MapLibreMap } from 'maplibre-gl';
import type { Polygon, Position } from '../../../../utils/geo/point';
import { HATCHES } from '../hatches';
import type { MapArea } from '../protocol';
import { areaLayers } from './areaLayers';
import { badgeFeature, badgeLayer } from './badges';
import { createDrawing } from './drawing';
import { areaFeature, geoJson, ofKind } from './features';
import { paintStroke, sprite } from './sprite';
import type { Stage } from './stage';

const SOLID = [1, 0];

/** Dark lines edged with light, which show on any fill in either theme. */
function hatchPattern(map: MapLibreMap, hatch: keyof typeof HATCHES): string {
  return sprite(map, `hatch ${hatch}`, [16, 16], context => {
    paintStroke(context, HATCHES[hatch], 2.4, 'rgba(255,255,255,0.3)');
    paintStroke(context, HATCHES[hatch], 1, 'rgba(11,17,24,0.85)');
  });
}

/** On the outline, so that it is plain which of two nested areas a badge names. */
function middleOfTopEdge([outline = []]: Polygon): Position {
  return outline
    .slice(1)
    .map(([lon, lat], index): Position => {
      const [fromLon, fromLat] = outline[index] ?? [lon, lat];
      return [(fromLon + lon) / 2, (fromLat + lat) / 2];
    })
    .reduce((top, middle) => (middle[1] > top[1] ? middle : top));
}

function featuresOf(
  map: MapLibreMap,
  { id, area, badge, hatch, dash = SOLID, ...paint }: MapArea,
): Feature[] {
  const pattern = hatch && { pattern: hatchPattern(map, hatch) };
  return [
    areaFeature(area, {
      kind: 'area',
      pressId: id,
      dash: dash.map(px => px / paint.width),
      ...paint,
      ...pattern,
    }),
    ...(badge ? area.map(polygon => badgeFeature(map, middleOfTopEdge(polygon), badge, id)) : []),
  ];
}

/** Returns a function that shows a set of areas in place of its last one, under the given source name. */
export function createAreaDrawing(map: MapLibreMap, source: string): (areas?: MapArea[]) => void {
  const draw = createDrawing(map);
  const layers = areaLayers(source);
  return areas =>
    draw(
      areas
        ? {
            sources: {
              [source]: geoJson(
                areas.flatMap(area => featuresOf(map, area)),
                { promoteId: 'pressId' },
              ),
            },
            layers,
          }
        : null,
    );
}

/** Hides all but some of a source's areas from the very next frame, which drawing them anew would miss. */
export function showOnlyAreas(map: MapLibreMap, source: string, areas: MapArea[], shownIds: string[]): void {
  for (const { id } of areas) map.setFeatureState({ source, id }, { isHidden: !shownIds.includes(id) });
  // A badge that was only made transparent would still push names aside.
  map.setFilter(badgeLayer(source).id, [
    'all',
    ofKind('badge'),
    ['in', ['get', 'pressId'], ['literal', shownIds]],
  ]);
}

export function addAreas({ map, watch }: Stage): void {
  const drawAreas = createAreaDrawing(map, 'areas');
  watch(['areas'], ({ areas }) => drawAreas(areas));
}
