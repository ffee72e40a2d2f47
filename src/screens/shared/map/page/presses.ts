import type { MapLibreMap, Point as ScreenPoint } from 'maplibre-gl';
import { distanceKm } from '../../../../utils/geo/distance';
import type { Point } from '../../../../utils/geo/point';
import type { MapPress } from '../protocol';
import { postToApp } from './bridge';
import type { Stage } from './stage';

const REACH_PX = 16;
const LONG_PRESS_MS = 500;

function pointAt(map: MapLibreMap, x: number, y: number): Point {
  const { lat, lng } = map.unproject([x, y]).wrap();
  return { lat, lon: lng };
}

/** A small thing near the finger comes first, then the areas right under it, then areas that it only grazes. */
function featureIdsAt(map: MapLibreMap, x: number, y: number): string[] {
  const near = map.queryRenderedFeatures([
    [x - REACH_PX, y - REACH_PX],
    [x + REACH_PX, y + REACH_PX],
  ]);
  return [
    ...near.filter(({ properties }) => properties.kind !== 'area'),
    ...map.queryRenderedFeatures([x, y]),
    ...near,
  ]
    .filter(({ state }) => !state.isHidden)
    .map(({ properties }): unknown => properties.pressId)
    .filter(id => typeof id === 'string');
}

function pressAt({ map, pressFinders }: Stage, { x, y }: ScreenPoint): MapPress {
  const point = pointAt(map, x, y);
  const reachKm = distanceKm(point, pointAt(map, x + REACH_PX, y));
  const ids = [...pressFinders.flatMap(find => find({ point, reachKm })), ...featureIdsAt(map, x, y)];
  return { point, reachKm, ids: [...new Set(ids)] };
}

/** MapLibre has a long press for touch alone, and this one also serves a mouse or a trackpad. */
export function reportPresses(stage: Stage): void {
  const { map } = stage;
  let timer: number | undefined;
  let wasLong = false;
  const cancel = (): void => clearTimeout(timer);

  window.addEventListener('pointerdown', ({ isPrimary, clientX, clientY }) => {
    cancel();
    wasLong = false;
    if (!isPrimary) return;
    timer = window.setTimeout(() => {
      wasLong = true;
      postToApp({ type: 'longPress', point: pointAt(map, clientX, clientY) });
    }, LONG_PRESS_MS);
  });
  window.addEventListener('pointerup', cancel);
  window.addEventListener('pointercancel', cancel);
  map.on('dragstart', cancel);
  map.on('click', ({ point }) => {
    if (!wasLong) postToApp({ type: 'press', press: pressAt(stage, point) });
  });
}
