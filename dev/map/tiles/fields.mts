import { cellsOn, type Cell, type TileRequest } from './tile.mts';

/** A tile at this zoom is about as large as a surveyor's section. */
const SECTION_ZOOM = 14;
const HALVINGS = 5;
const CROPS = [
  '#44592f',
  '#4e6236',
  '#3b5130',
  '#5b6a3b',
  '#344a2c',
  '#6f6c42',
  '#7b7048',
  '#625c3a',
  '#485c3a',
];

/** Halves a plot at random until it is a patchwork, with here and there a round, irrigated field. */
function plots(
  random: Cell['random'],
  x: number,
  y: number,
  width: number,
  height: number,
  depth: number,
): string {
  const crop = (): string | undefined => CROPS[Math.floor(random() * CROPS.length)];
  if (depth > 0 && (depth > 2 || random() < 0.7)) {
    const isWide = width > height || (width === height && random() < 0.5);
    const [w, h] = isWide ? [width / 2, height] : [width, height / 2];
    return (
      plots(random, x, y, w, h, depth - 1) + plots(random, x + width - w, y + height - h, w, h, depth - 1)
    );
  }
  const field = `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${crop()}"/>`;
  if (width !== height || random() > 0.12) return field;
  return `${field}<circle cx="${x + width / 2}" cy="${y + height / 2}" r="${width * 0.47}" fill="${crop()}"/>`;
}

function section({ left, top, size, random }: Cell): string {
  const road = `<path d="M${left} ${top + size}V${top}h${size}" fill="none" stroke="#a39c7c" stroke-width="${size / 90}"/>`;
  return `<g stroke="#26361f" stroke-opacity=".4" stroke-width="${size / 160}">${plots(random, left, top, size, size, HALVINGS)}${road}</g>`;
}

/** Farmland as SVG. From far off the sections would be specks, so fewer and fainter ones stand for them. */
export function fieldsSvg(tile: TileRequest): string {
  const sections = cellsOn(tile, Math.min(SECTION_ZOOM, tile.z + 2)).map(section);
  const opacity = Math.max(0.3, Math.min(1, (tile.z - 9) / 3));
  return `<rect width="100%" height="100%" fill="#4a5a36"/><g opacity="${opacity}">${sections.join('')}</g>`;
}
