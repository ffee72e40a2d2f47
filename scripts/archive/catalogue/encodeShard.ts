import type { Bounds } from '../../../src/utils/geo/point';
import {
  annexName,
  ROWS_PER_BLOCK,
  SEPARATOR,
  type Annex,
} from '../../../src/utils/tornadoes/catalogue/layout';
import { COLUMNS, type Row } from '../../../src/utils/tornadoes/catalogue/row';
import type { AssetFiles } from '../../assets/assetGroup';
import { asciiJson } from './asciiJson';
import { cluster, jointBounds } from './cluster';
import { encodeColumn } from './encodeColumn';

export interface PlacedRow extends Row {
  bounds: Bounds;
  /** Undefined where the tornado has none. */
  annexes: Record<Annex, unknown>;
}

function encodeRows(blocks: PlacedRow[][]): string {
  const cells = blocks.flat().map(row => row.cells);
  return [
    asciiJson(blocks.map(jointBounds)),
    blocks.map(rows => rows.map(row => row.lines).join(SEPARATOR.row)).join(SEPARATOR.block),
    ...COLUMNS.map(name => encodeColumn(cells.map(cell => cell[name]))),
  ].join(SEPARATOR.line);
}

function encodeAnnex(shardName: string, rows: PlacedRow[], annex: Annex): AssetFiles {
  const files: Record<string, Record<number, unknown>> = {};
  rows.forEach(
    ({ annexes }, row) => ((files[annexName(shardName, row, annex)] ??= {})[row] = annexes[annex]),
  );
  return Object.fromEntries(Object.entries(files).map(([name, entries]) => [name, asciiJson(entries)]));
}

/** A shard's own file and those beside it. */
export function encodeShard(name: string, rows: PlacedRow[]): AssetFiles {
  const blocks = cluster(rows, ROWS_PER_BLOCK).map(block =>
    block.toSorted((a, b) => a.cells.day - b.cells.day),
  );
  return {
    [name]: encodeRows(blocks),
    ...encodeAnnex(name, blocks.flat(), 'footprints'),
    ...encodeAnnex(name, blocks.flat(), 'narratives'),
  };
}
