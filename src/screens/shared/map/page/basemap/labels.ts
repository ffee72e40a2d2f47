import type { Feature } from 'geojson';
import { distanceToPathKm } from '../../../../../utils/geo/distance';
import { toPosition, type Position } from '../../../../../utils/geo/point';
import { simplifyLine } from '../../../../../utils/geo/simplifyLine';
import { decodeLine, type LabelTier } from '../../basemapFormat';
import { createDrawing } from '../drawing';
import { geoJson, pointFeature } from '../features';
import type { PageState, Stage } from '../stage';
import { GROUND_PARTS } from './groundPlan';
import { labelLayers } from './labelLayers';
import { onSurroundingsChange, surroundingsOf, type Surroundings } from './surroundings';

/** A town this near the tornado's path is named before any other, and from so many zooms farther out. */
const ON_PATH_KM = 3;
const ZOOMS_EARLIER = { region: 0, city: 4, town: 4, village: 2 };
const PATH_TOLERANCE_M = 500;

type LabelFinder = (surroundings: Surroundings, subject: Position[] | undefined) => Feature[];

/** Decodes its tier the first time the map comes close enough to show it. */
function createLabelFinder({ kind, minZoom, names, points }: LabelTier): LabelFinder {
  let positions: Position[] | undefined;
  return ({ zoom, bounds: [west, south, east, north] }, subject) => {
    if (zoom + (subject ? ZOOMS_EARLIER[kind] : 0) < minZoom) return [];
    const found: Feature[] = [];
    (positions ??= decodeLine(points)).forEach(([lon, lat], index) => {
      if (lon < west || lon > east || lat < south || lat > north) return;
      const isOnPath = subject !== undefined && distanceToPathKm({ lat, lon }, subject) <= ON_PATH_KM;
      if (isOnPath || zoom >= minZoom)
        found.push(pointFeature([lon, lat], { kind, minZoom, isOnPath, text: names[index] }));
    });
    return found;
  };
}

function subjectOf({ subject, replay }: PageState): Position[] | undefined {
  const line = replay?.tornadoes.length === 1 ? replay.tornadoes[0]?.waypoints.map(toPosition) : subject;
  return line && simplifyLine(line, PATH_TOLERANCE_M);
}

/** Hands MapLibre only the names around the view: a few hundred of some 34,000. */
export function addLabels({ map, state, watch }: Stage): void {
  const draw = createDrawing(map);
  let finders: LabelFinder[] | undefined;

  function redraw(): void {
    if (!state.basemap) return;
    finders ??= (JSON.parse(state.basemap.labels) as LabelTier[]).map(createLabelFinder);
    const surroundings = surroundingsOf(map);
    const subject = subjectOf(state);
    const labels = geoJson(finders.flatMap(find => find(surroundings, subject)));
    draw({ sources: { labels }, layers: labelLayers(map, state) });
  }

  watch([...GROUND_PARTS, 'basemap', 'markers', 'subject', 'replay'], redraw);
  onSurroundingsChange(map, redraw);
}
