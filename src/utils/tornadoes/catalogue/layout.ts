import type { Bounds } from '../../geo/point';
import type { ArchiveManifest } from '../archiveManifest';
import type { Facet } from './facets';

/** A shard is one file of neighbouring tornadoes. */
export const ROWS_PER_SHARD = 2048;
/** A block is a shard's closest neighbours, in order of date. */
export const ROWS_PER_BLOCK = 32;
const ROWS_PER_ANNEX = 512;

/** Each is a character that cannot occur in the parts it separates. */
export const SEPARATOR = { line: '\n', field: '\t', block: ';', row: ' ', track: ',', name: '|' } as const;

/** A column's codes are packed into printable ASCII, which Hermes keeps at one byte a character. */
export const BITS_PER_CHAR = 6;
export const FIRST_CHAR_CODE = 35;

/**
 * A code stands for the entry at that place in `key`, or, if `key` is a number, for their sum.
 * A list of names is kept as one text, which saves the quotes.
 */
export type ColumnHeader = [bitsPerCode: number, key: unknown[] | string | number];

export interface ShardEntry {
  name: string;
  rowCount: number;
  bounds: Bounds;
  facets: Record<Facet, (string | null)[]>;
}

export interface CatalogueIndex {
  manifest: ArchiveManifest;
  shards: ShardEntry[];
}

/** The bulky parts of a tornado, which lie in small files beside its shard, by row number. */
export type Annex = 'footprints' | 'narratives';

export function annexName(shardName: string, row: number, annex: Annex): string {
  return `${shardName}-${annex}-${Math.floor(row / ROWS_PER_ANNEX)}`;
}
