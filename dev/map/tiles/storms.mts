import { cellsOn, seededRandom, TILE_PX, type Cell, type TileRequest } from './tile.mts';

/** At most one storm to a tile of this zoom, which is some 60 km across. */
const STORM_ZOOM = 9;
const FARTHEST_ZOOM = 5;
const OUTLINE_POINTS = 36;
const CELLS_PER_HOUR = 0.6;
/** Rain at the edge, and hail in the core. */
const ECHOES = ['#2a7f62', '#35ad4c', '#8bd146', '#f4e04a', '#f59a2a', '#e23a2e', '#d957d0'];
const SHOWER_ECHOES = 2;
const UNWARNED_ECHOES = 4;
const WARNED_STRENGTH = 0.8;
const HOUR_MS = 3_600_000;

/** Storms drift northeast all day, and start over at midnight UTC. */
function driftInCells(time: string): number {
  const digits = time.replace(/\D/g, '');
  const hours = Number(digits.slice(8, 10)) + Number(digits.slice(10, 12)) / 60;
  return hours * CELLS_PER_HOUR;
}

/** Ragged rings that tighten toward the southwest end, as a supercell's do. */
function storm({ left, top, size, random }: Cell, maxEchoes: number, strength = random()): string {
  const radius = size * (0.18 + 0.24 * strength);
  const phases = [random(), random(), random()].map(turn => turn * 2 * Math.PI);
  const echoes = ECHOES.slice(0, Math.min(maxEchoes, 3 + strength * 5));
  const place = `translate(${left} ${top}) rotate(${-20 - random() * 25})`;
  const rings = echoes.map((color, level) => {
    const scale = (1 - level / (echoes.length + 0.4)) ** 1.15;
    const points = Array.from({ length: OUTLINE_POINTS }, (_, step) => {
      const angle = (step / OUTLINE_POINTS) * 2 * Math.PI;
      const lobes = phases.reduce(
        (sum, phase, index) => sum + 0.08 * Math.sin((index + 3) * angle + phase),
        0,
      );
      const reach = radius * scale * (0.94 + lobes + 0.12 * random());
      const across = 0.55 + 0.2 * scale * Math.cos(angle);
      return [reach * Math.cos(angle) - radius * 0.62 * (1 - scale), reach * across * Math.sin(angle)];
    });
    return `<polygon points="${points.join(' ')}" fill="${color}"/>`;
  });
  return `<g transform="${place}">${rings.join('')}</g>`;
}

function warnedCells({ z, x, y, time, storms, startMs }: TileRequest): Cell[] {
  const size = TILE_PX * 2 ** (z - STORM_ZOOM);
  const driftPx = ((Date.parse(time) - startMs) / HOUR_MS) * CELLS_PER_HOUR * size;
  return storms.map(([lon = 0, lat = 0], index) => {
    const mercatorX = 0.5 + lon / 360;
    const mercatorY = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
    return {
      left: (mercatorX * 2 ** z - x) * TILE_PX + driftPx,
      top: (mercatorY * 2 ** z - y) * TILE_PX - driftPx / 2,
      size,
      random: seededRandom(index, 0),
    };
  });
}

function scatteredCells(tile: TileRequest): Cell[] {
  const driftInTiles = driftInCells(tile.time) * 2 ** (tile.z - STORM_ZOOM);
  return cellsOn({ ...tile, x: tile.x - driftInTiles, y: tile.y + driftInTiles / 2 }, STORM_ZOOM, 2)
    .filter(({ random }) => random() < (tile.isSevere ? 0.4 : 0.08))
    .map(({ left, top, size, random }) => ({
      left: left + random() * size,
      top: top + random() * size,
      size,
      random,
    }));
}

export function stormsSvg(tile: TileRequest): string {
  if (tile.z < FARTHEST_ZOOM) return '';
  return [
    ...scatteredCells(tile).map(cell => storm(cell, tile.isSevere ? UNWARNED_ECHOES : SHOWER_ECHOES)),
    ...(tile.isSevere ? warnedCells(tile) : []).map(cell => storm(cell, ECHOES.length, WARNED_STRENGTH)),
  ].join('');
}
