import { renderAsync } from '@resvg/resvg-js';
import { fieldsSvg } from './fields.mts';
import { hillsSvg } from './hills.mts';
import { seaSvg } from './sea.mts';
import { stormsSvg } from './storms.mts';
import { TILE_PX, type TileRequest } from './tile.mts';

const FONT = {
  loadSystemFonts: false,
  fontFiles: ['assets/fonts/Inter-SemiBold.ttf'],
  defaultFontFamily: 'Inter',
};

function mark(text: string, y: number, fill: string): string {
  return `<text x="50%" y="${y}" text-anchor="middle" font-size="8" letter-spacing="1" fill="${fill}">${text}</text>`;
}

/** Terrain has no mark, which would stand up as a ridge. The map's credits name it as a stand-in. */
const PAINTERS = {
  imagery: tile => fieldsSvg(tile) + seaSvg(tile) + mark('STAND-IN IMAGERY', 64, '#ffffff50'),
  radar: tile => stormsSvg(tile) + mark('STAND-IN RADAR', 192, '#8796a8'),
  terrain: hillsSvg,
} satisfies Record<string, (tile: TileRequest) => string>;

export async function drawTile(kind: keyof typeof PAINTERS, tile: TileRequest): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_PX}" height="${TILE_PX}">${PAINTERS[kind](tile)}</svg>`;
  return (await renderAsync(svg, { font: FONT })).asPng();
}
