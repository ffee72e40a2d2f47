import { decodePath } from '../../geo/pathCodec';
import type { Bounds, Position } from '../../geo/point';
import { ROWS_PER_BLOCK, SEPARATOR, type ColumnHeader, type ShardEntry } from './layout';
import { memoize } from './memoize';
import { readColumn } from './readColumn';
import { fromRow, type Cells, type TrackedTornado } from './row';

export interface Shard extends ShardEntry {
  /** The rows of the blocks whose bounds pass the test. */
  rowsInBlocks: (test: (bounds: Bounds) => boolean) => number[];
  column: <Name extends keyof Cells>(name: Name) => (row: number) => Cells[Name];
  /** The best path on record, as a polyline. */
  encodedPath: (row: number) => string;
  path: (row: number) => Position[];
  tornado: (row: number) => TrackedTornado;
}

/** Opens a shard's text. Each block and column is decoded only when it is first asked for. */
export function readShard(entry: ShardEntry, text: string): Shard {
  const [boundsJson = '', blocksText = '', ...columnLines] = text.split(SEPARATOR.line);
  const blockBounds = JSON.parse(boundsJson) as Bounds[];
  const blockTexts = blocksText.split(SEPARATOR.block);
  const columns = columnLines.map(line => line.split(SEPARATOR.field));
  const blocks: (string[] | undefined)[] = [];

  const column = memoize((name?: string) => {
    const [, header = '', codes = ''] = columns.find(fields => fields[0] === name) ?? [];
    return readColumn(codes, JSON.parse(header) as ColumnHeader);
  });

  function lines(row: number): string {
    const block = Math.floor(row / ROWS_PER_BLOCK);
    return (blocks[block] ??= blockTexts[block]?.split(SEPARATOR.row))?.[row % ROWS_PER_BLOCK] ?? '';
  }

  function encodedPath(row: number): string {
    const text = lines(row);
    return text.slice(text.indexOf(SEPARATOR.track) + 1);
  }

  return {
    ...entry,
    rowsInBlocks: test => {
      const rows: number[] = [];
      blockBounds.forEach((bounds, block) => {
        if (!test(bounds)) return;
        const end = Math.min((block + 1) * ROWS_PER_BLOCK, entry.rowCount);
        for (let row = block * ROWS_PER_BLOCK; row < end; row++) rows.push(row);
      });
      return rows;
    },
    column: column as Shard['column'],
    encodedPath,
    path: memoize(row => decodePath(encodedPath(row))),
    tornado: row => {
      const cells = Object.fromEntries(columns.map(([name]) => [name, column(name)(row)])) as Cells;
      return fromRow({ cells, lines: lines(row) });
    },
  };
}
