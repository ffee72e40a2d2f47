import type { Position } from '../../../../../utils/geo/point';
import { createDrawing, type Drawing } from '../drawing';
import { geoJson, linesFeature } from '../features';
import { paletteOf } from '../palette';
import type { PageState, Stage } from '../stage';
import { GROUND_PARTS, planGround } from './groundPlan';
import { onSurroundingsChange, surroundingsOf, type Surroundings } from './surroundings';

const MIN_ZOOM = 7;
const CELLS_PER_TILE = 16;
/** Makes the cells square at about 39° north. */
const LAT_PER_LON = 0.78;

function multiples(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step);
}

function gridLines({ zoom, bounds: [west, south, east, north] }: Surroundings): Position[][] {
  const stepDeg = 360 / 2 ** zoom / CELLS_PER_TILE;
  return [
    ...multiples(stepDeg, west, east).map(lon => [south, north].map((lat): Position => [lon, lat])),
    ...multiples(stepDeg * LAT_PER_LON, south, north).map(lat =>
      [west, east].map((lon): Position => [lon, lat]),
    ),
  ];
}

function gridDrawing(state: PageState, surroundings: Surroundings): Drawing | null {
  if (surroundings.zoom < MIN_ZOOM || state.hasTerrain || planGround(state).surface !== 'bundled')
    return null;
  const paint = { 'line-color': paletteOf(state.look).grid, 'line-width': 0.8 };
  return {
    sources: { grid: geoJson([linesFeature(gridLines(surroundings))]) },
    layers: { texture: [{ id: 'grid', type: 'line', source: 'grid', paint }] },
  };
}

/** The bundled map has no roads, so close up a faint grid gives the ground a scale and lets motion show. */
export function addGrid({ map, state, watch }: Stage): void {
  const draw = createDrawing(map);
  const redraw = (): void => draw(gridDrawing(state, surroundingsOf(map)));
  watch(GROUND_PARTS, redraw);
  onSurroundingsChange(map, redraw);
}
