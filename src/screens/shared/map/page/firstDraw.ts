import type { MapLibreMap } from 'maplibre-gl';
import { postToApp } from './bridge';
import type { Stage } from './stage';

/** MapLibre's `render` event means only that a frame has been handed to the GPU. */
function afterGpuWork(map: MapLibreMap, then: () => void): void {
  const gl = map.getCanvas().getContext('webgl2');
  const fence = gl?.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
  if (!gl || !fence) return;
  gl.flush();
  const poll = (): void => {
    if (gl.getSyncParameter(fence, gl.SYNC_STATUS) === gl.SIGNALED) then();
    else requestAnimationFrame(poll);
  };
  poll();
}

/** Tells the app when its scene is on screen. It does not wait for tiles, which a bad connection can hold up. */
export function reportFirstDraw({ map, state, watch }: Stage): void {
  const isDrawn = (layerId: string): boolean => {
    const source = map.getLayer(layerId)?.source;
    return !source || map.getSource(source)?.type !== 'geojson' || map.isSourceLoaded(source);
  };
  watch(['isPartial'], () => map.triggerRepaint());
  const subscription = map.on('render', () => {
    if (state.isPartial || !map.getLayersOrder().every(isDrawn)) return;
    subscription.unsubscribe();
    afterGpuWork(map, () => postToApp({ type: 'drawn' }));
  });
}
