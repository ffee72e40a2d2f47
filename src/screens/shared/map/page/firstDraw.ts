import { postToApp } from './bridge';
import type { Stage } from './stage';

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
    postToApp({ type: 'drawn' });
  });
}
