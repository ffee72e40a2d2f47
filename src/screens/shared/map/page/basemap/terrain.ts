import type { MapLibreMap } from 'maplibre-gl';
import type { Stage } from '../stage';

/** As on an emulator or a blocklisted GPU, where relief makes each frame several times slower. */
function isRenderedInSoftware(map: MapLibreMap): boolean {
  const gl = map.getCanvas().getContext('webgl2');
  const info = gl?.getExtension('WEBGL_debug_renderer_info');
  return /swiftshader|llvmpipe|software/i.test(
    String(info && gl?.getParameter(info.UNMASKED_RENDERER_WEBGL)),
  );
}

export function addTerrain({ map, watch }: Stage): void {
  watch(['hasTerrain'], ({ hasTerrain, tiles: { terrain } }) => {
    const source = terrain.address;
    if (hasTerrain && !isRenderedInSoftware(map)) {
      map.addSource(source, {
        type: 'raster-dem',
        tiles: [source],
        encoding: 'terrarium',
        maxzoom: terrain.maxZoom,
      });
      map.setTerrain({ source });
    } else if (map.getSource(source)) {
      map.setTerrain(null).removeSource(source);
    }
  });
}
