import { MercatorCoordinate } from 'maplibre-gl';
import type { Stage } from '../stage';
import { worldSizePx } from './worldSize';

export const PITCH_DEG = 60;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Shares of the height that nothing covers. */
const FUNNEL_SHARE = 0.55;
const FOOT_SHARE = 0.83;
/** On a narrow screen the wall cloud must still fit. */
const MAX_FUNNEL_SHARE_OF_WIDTH = 0.66;
const MIN_CLEAR_PX = 176;

/** A section is a square of farmland, about a mile across on the Plains. */
const SECTIONS_PER_WORLD = 20480;
/** Keeps positions small enough for a shader’s floats. The drawn fields and clouds repeat at this distance. */
const SECTIONS_PER_REPEAT = 256;

/**
 * Where the funnel stands on the screen. Its height is also the focal length of the camera, since
 * it takes a lens that wide to bring the horizon into sight at this pitch.
 */
export function composition({ state: { covered } }: Stage): { heightPx: number; footYPx: number } {
  const clearPx = Math.max(MIN_CLEAR_PX, window.innerHeight - covered.top - covered.bottom);
  return {
    heightPx: Math.min(clearPx * FUNNEL_SHARE, window.innerWidth * MAX_FUNNEL_SHARE_OF_WIDTH),
    footYPx: window.innerHeight - covered.bottom - clearPx * (1 - FOOT_SHARE),
  };
}

/** The uniforms that `VIEW_SHADER` declares. Null on the flat map. */
export function viewUniforms(stage: Stage): object | null {
  const { map, state } = stage;
  if (!state.replay?.flyover) return null;
  const { heightPx, footYPx } = composition(stage);
  const pixelRatio = map.getCanvas().height / window.innerHeight;
  const { x, y } = MercatorCoordinate.fromLngLat(map.getCenter());
  return {
    footPx: [window.innerWidth / 2, window.innerHeight - footYPx].map(px => px * pixelRatio),
    heightPx: heightPx * pixelRatio,
    horizon: 1 / Math.tan(PITCH_DEG * RADIANS_PER_DEGREE),
    bearing: map.getBearing() * RADIANS_PER_DEGREE,
    daylight: state.replay.flyover.isNight ? 0 : 1,
    footSections: [x, 1 - y].map(share => (share * SECTIONS_PER_WORLD) % SECTIONS_PER_REPEAT),
    heightSections: (heightPx / worldSizePx(map.getZoom())) * SECTIONS_PER_WORLD,
  };
}
