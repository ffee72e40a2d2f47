import type { MapTiles } from '../../mapPorts';

export const ONLINE_TILES: MapTiles = { standard: null };
