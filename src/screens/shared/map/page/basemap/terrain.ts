import type { Stage } from '../stage';

export function addTerrain({ map, watch }: Stage): void {
  watch(['hasTerrain'], ({ hasTerrain, tiles: { terrain } }) => {
    const source = terrain.address;
    if (hasTerrain) {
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
