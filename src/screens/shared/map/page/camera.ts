import type { PaddingOptions } from 'maplibre-gl';
import type { Stage } from './stage';

const MARGIN_PX = 16;
const MIN_CLEAR_HEIGHT_PX = 96;
const MAX_FIT_ZOOM = 13;
const MOVE_MS = 500;

/** Keeps `frame` in the part of the map that nothing covers, until the user moves the map. */
export function followFrame({ map, state, watch }: Stage): void {
  let isFollowing = true;
  let hasFitted = false;

  function padding(marginPx: number): PaddingOptions {
    const { top, bottom } = state.covered;
    const roomPx = Math.max(0, window.innerHeight - MIN_CLEAR_HEIGHT_PX);
    const share = top + bottom > roomPx ? roomPx / (top + bottom) : 1;
    return {
      top: top * share + marginPx,
      bottom: bottom * share + marginPx,
      left: marginPx,
      right: marginPx,
    };
  }

  function fit(mayAnimate: boolean): void {
    // A map on a hidden tab has no size.
    if (window.innerHeight < MIN_CLEAR_HEIGHT_PX) return;
    if (!state.frame) map.setPadding(padding(0));
    if (!state.frame || !isFollowing) return;
    map.fitBounds(state.frame, {
      padding: padding(MARGIN_PX),
      absolutePadding: true,
      maxZoom: MAX_FIT_ZOOM,
      pitch: 0,
      duration: MOVE_MS,
      linear: true,
      animate: mayAnimate && hasFitted && !state.look.isMotionReduced,
    });
    hasFitted = true;
  }

  watch(['frame', 'recentreCount'], () => {
    isFollowing = true;
  });
  watch(['frame', 'recentreCount', 'covered'], () => fit(map.loaded()));
  map.on('resize', () => fit(false));
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) isFollowing = false;
  });
}
