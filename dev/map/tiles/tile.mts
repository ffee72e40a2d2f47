export const TILE_PX = 256;

export interface TileRequest {
  z: number;
  x: number;
  y: number;
  isSevere: boolean;
  /** Of a radar frame, as its service writes it. */
  time: string;
  /** Where the warned storms were at `startMs`, as longitude and latitude. */
  storms: number[][];
  startMs: number;
}

/** A square of a worldwide lattice, in the pixels of one tile. */
export interface Cell {
  left: number;
  top: number;
  size: number;
  /** Numbers from 0 up to 1, in the same order for this square on every tile that it touches. */
  random: () => number;
}

export function seededRandom(column: number, row: number): () => number {
  let draws = 0;
  return () => Math.abs(Math.sin(column * 12.9898 + row * 78.233 + ++draws * 37.719) * 43758.5453) % 1;
}

/** The squares, each as large as a tile at `cellZoom`, that lie on a tile or within `margin` squares of it. */
export function cellsOn({ z, x, y }: TileRequest, cellZoom: number, margin = 0): Cell[] {
  const perTile = 2 ** (cellZoom - z);
  const size = TILE_PX / perTile;
  const span = (tileIndex: number): number[] =>
    Array.from(
      { length: Math.ceil(perTile) + 2 * margin },
      (_, step) => Math.floor(tileIndex * perTile) - margin + step,
    );
  return span(y).flatMap(row =>
    span(x).map(column => ({
      left: column * size - x * TILE_PX,
      top: row * size - y * TILE_PX,
      size,
      random: seededRandom(column, row),
    })),
  );
}
