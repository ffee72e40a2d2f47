import type { MapLibreMap } from 'maplibre-gl';
import type { Bounds } from '../../../../../utils/geo/point';

const TILE_PX = 512;

/** A box well beyond the edges of the view. */
export interface Surroundings {
  bounds: Bounds;
  /** The nearest whole zoom. */
  zoom: number;
}

/** They snap to a coarse grid, so that they seldom change while the map moves. */
export function surroundingsOf(map: MapLibreMap): Surroundings {
  const zoom = Math.round(map.getZoom());
  const tileDeg = 360 / 2 ** zoom;
  const tiles = Math.ceil(Math.max(window.innerWidth, window.innerHeight) / TILE_PX) + 1;
  const reachDeg = tiles * tileDeg;
  const [lon = 0, lat = 0] = map
    .getCenter()
    .toArray()
    .map(degrees => Math.round(degrees / tileDeg) * tileDeg);
  return { zoom, bounds: [lon - reachDeg, lat - reachDeg, lon + reachDeg, lat + reachDeg] };
}

export function onSurroundingsChange(map: MapLibreMap, listener: () => void): void {
  let known = String(surroundingsOf(map).bounds);
  map.on('move', () => {
    const current = String(surroundingsOf(map).bounds);
    if (current === known) return;
    known = current;
    listener();
  });
}
