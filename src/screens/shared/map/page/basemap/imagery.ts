import type { TileLayer } from '../../../../../api/mapPorts';
import { createDrawing, type Drawing } from '../drawing';
import { rasterSources } from '../rasterSources';
import type { Stage } from '../stage';

/** Dimmed a little, so that tracks and names stand out from bright ground. */
const BRIGHTNESS = 0.85;

function imageryDrawing(imagery: TileLayer[]): Drawing {
  return {
    sources: rasterSources(imagery),
    layers: {
      imagery: imagery.map(({ address }, index) => ({
        id: `imagery-${index}`,
        type: 'raster',
        source: address,
        paint: { 'raster-brightness-max': BRIGHTNESS },
      })),
    },
  };
}

export function addImagery({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['look', 'tiles'], ({ look, tiles }) =>
    draw(look.style === 'standard' ? null : imageryDrawing(tiles.imagery)),
  );
}
