import { memoize } from '../../functions/memoize';
import { decodePath } from '../../geo/pathCodec';
import type { Bounds, Position } from '../../geo/point';
import { ROWS_PER_BLOCK, SEPARATOR, type ShardEntry } from './layout';
import { readColumn } from './readColumn';
import { COLUMNS, fromRow, type Cells, type TrackedTornado } from './row';

export interface Shard extends ShardEntry {
  blockBounds: () => Bounds[];
  column: <Name extends keyof Cells>(name: Name) => (row: number) => Cells[Name];
  /** The best path on record, as a polyline. */
  encodedPath: (row: number) => string;
  path: (row: number) => Position[];
  tornado: (row: number) => TrackedTornado;
}

/** Opens a shard's text. Each block and column is decoded only when it is first asked for. */
export function readShard(entry: ShardEntry, text: string): Shard {
  const [boundsJson = '', blocksText = '', ...columnLines] = text.split(SEPARATOR.line);
  const blocks = new Array<string[] | undefined>(Math.ceil(entry.rowCount / ROWS_PER_BLOCK));
  const paths = new Array<Position[]>(entry.rowCount);
  const column = memoize((name: keyof Cells) => readColumn(columnLines[COLUMNS.indexOf(name)] ?? ''));
  let blockBounds: Bounds[] | undefined;
  let blockTexts: string[] | undefined;

  function lines(row: number): string {
    blockTexts ??= blocksText.split(SEPARATOR.block);
    const inBlock = row % ROWS_PER_BLOCK;
    const block = (row - inBlock) / ROWS_PER_BLOCK;
    return (blocks[block] ??= blockTexts[block]?.split(SEPARATOR.row))?.[inBlock] ?? '';
  }

  function encodedPath(row: number): string {
    const both = lines(row);
    return both.slice(both.indexOf(SEPARATOR.track) + 1);
  }

  function tornado(row: number): TrackedTornado {
    const cells = Object.fromEntries(COLUMNS.map(name => [name, column(name)(row)])) as Cells;
    return fromRow({ cells, lines: lines(row) });
  }

  return {
    blockBounds: () => (blockBounds ??= JSON.parse(boundsJson) as Bounds[]),
    column: column as Shard['column'],
    encodedPath,
    path: row => (paths[row] ??= decodePath(encodedPath(row))),
    tornado,
    ...entry,
  };
}
