import type { Feature } from 'geojson';
import type { Position } from '../../../../../utils/geo/point';
import { decodeLine, type LabelTier } from '../../basemapFormat';
import { createDrawing } from '../drawing';
import { geoJson, pointFeature } from '../features';
import type { Stage } from '../stage';
import { GROUND_PARTS } from './groundPlan';
import { labelLayers } from './labelLayers';
import { onSurroundingsChange, surroundingsOf, type Surroundings } from './surroundings';

type LabelFinder = (surroundings: Surroundings) => Feature[];

/** Decodes its tier the first time the map comes close enough to show it. */
function createLabelFinder({ kind, minZoom, names, points }: LabelTier): LabelFinder {
  let positions: Position[] | undefined;
  return ({ zoom, bounds: [west, south, east, north] }) => {
    if (zoom < minZoom) return [];
    const found: Feature[] = [];
    (positions ??= decodeLine(points)).forEach(([lon, lat], index) => {
      if (lon < west || lon > east || lat < south || lat > north) return;
      found.push(pointFeature([lon, lat], { kind, minZoom, text: names[index] }));
    });
    return found;
  };
}

/** Hands MapLibre only the names around the view: a few hundred of some 34,000. */
export function addLabels({ map, state, watch }: Stage): void {
  const draw = createDrawing(map);
  let finders: LabelFinder[] | undefined;

  function redraw(): void {
    if (!state.basemap) return;
    finders ??= (JSON.parse(state.basemap.labels) as LabelTier[]).map(createLabelFinder);
    const surroundings = surroundingsOf(map);
    const labels = geoJson(finders.flatMap(find => find(surroundings)));
    draw({ sources: { labels }, layers: labelLayers(map, state) });
  }

  watch([...GROUND_PARTS, 'basemap', 'markers'], redraw);
  onSurroundingsChange(map, redraw);
}
