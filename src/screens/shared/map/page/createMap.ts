import { GPUInitializationError, MapLibreMap } from 'maplibre-gl';
import { SLOTS } from './drawing';

/** An empty, north-up map that fills the page. Null where there is no WebGL 2. */
export function createMap(): MapLibreMap | null {
  try {
    const map = new MapLibreMap({
      container: document.body,
      style: {
        version: 8,
        sources: {},
        layers: SLOTS.map(id => ({ id, type: 'background', layout: { visibility: 'none' } })),
        transition: { duration: 0 },
      },
      center: [-96, 39],
      zoom: 2,
      minZoom: 0.5,
      maxZoom: 16,
      fadeDuration: 150,
      attributionControl: false,
      renderWorldCopies: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch (error) {
    if (error instanceof GPUInitializationError) return null;
    throw error;
  }
}
