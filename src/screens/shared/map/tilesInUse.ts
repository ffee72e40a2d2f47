import type { TileLayer } from '../../../api/mapPorts';
import type { PageInput, TileStatus } from './protocol';

/** Gaps in the sharper imagery and in terrain are normal, and radar reports its own failures. */
export function needsConnection({ look, tiles }: PageInput, status: TileStatus): boolean {
  const essential = [
    look.style !== 'satellite' && tiles.streets,
    look.style !== 'standard' && tiles.imagery[0],
  ];
  return essential.some(layer => layer && status[layer.address] === 'failed');
}

/** The credits of the tiles that the map shows. The page may do without terrain. */
export function tileCredits(
  { look, tiles, hasTerrain, radar }: PageInput,
  status: TileStatus,
): TileLayer['credit'][] {
  const isUp = (address?: string): boolean => address !== undefined && status[address] !== 'failed';
  const layers = [
    look.style !== 'satellite' && isUp(tiles.streets?.address) && tiles.streets,
    ...(look.style !== 'standard' && isUp(tiles.imagery[0].address) ? tiles.imagery : []),
    hasTerrain && status[tiles.terrain.address] === 'loaded' && tiles.terrain,
    isUp(radar?.frames[radar.shown]) && radar,
  ];
  return layers.flatMap(layer => (layer ? [layer.credit] : []));
}
