import { cellsOn, type TileRequest } from './tile.mts';

const HILL_ZOOM = 11;

/** Low, round hills in Terrarium colours: red 128 is sea level, and each step of green is a metre. */
export function hillsSvg(tile: TileRequest): string {
  const hills = cellsOn(tile, Math.min(HILL_ZOOM, tile.z + 3)).map(
    ({ left, top, size, random }) =>
      `<circle cx="${left + size / 2}" cy="${top + size / 2}" r="${size / 2}" fill-opacity="${random()}"/>`,
  );
  return `<radialGradient id="hill"><stop stop-color="#801400"/><stop offset="1" stop-color="#800000"/></radialGradient>
    <rect width="100%" height="100%" fill="#800000"/><g fill="url(#hill)">${hills.join('')}</g>`;
}
