import { boundsOf } from '../../../src/utils/geo/bounds';
import { toPosition } from '../../../src/utils/geo/point';
import type { ArchiveManifest } from '../../../src/utils/tornadoes/archiveManifest';
import { encodeFootprint } from '../../../src/utils/tornadoes/catalogue/footprintCodec';
import {
  ROWS_PER_BLOCK,
  ROWS_PER_SHARD,
  type CatalogueIndex,
  type ShardEntry,
} from '../../../src/utils/tornadoes/catalogue/layout';
import { toRow } from '../../../src/utils/tornadoes/catalogue/row';
import type { Outbreak, TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import { parseTornadoId } from '../../../src/utils/tornadoes/tornadoId';
import { tornadoPath } from '../../../src/utils/tornadoes/tornadoPath';
import type { AssetFiles } from '../../assets/assetGroup';
import { asciiJson } from './asciiJson';
import { cluster, jointBounds } from './cluster';
import { drawSketches } from './drawSketches';
import { encodeShard, type PlacedRow } from './encodeShard';

export interface Catalogue {
  events: TornadoEvent[];
  outbreaks: Outbreak[];
  /** By event id. */
  narratives: ReadonlyMap<string, string>;
  manifest: ArchiveManifest;
}

const FAMILIES = ['short', 'long', 'ntp'] as const;
/** About 20 km. */
const LONG_PATH_DEGREES = 0.2;

/** NTP's licence keeps its rows apart. Long paths are kept apart so that the bounds of the rest stay tight. */
function familyOf({ cells, bounds: [west, south, east, north] }: PlacedRow): (typeof FAMILIES)[number] {
  if (cells.source === 'ntp') return 'ntp';
  return Math.max(east - west, north - south) > LONG_PATH_DEGREES ? 'long' : 'short';
}

function placeRow({ footprintGeo, ...tornado }: TornadoEvent, narrative?: string): PlacedRow {
  const touchdown = parseTornadoId(tornado.id);
  if (touchdown === null)
    throw new Error(`"${tornado.id}" is not a tornado's id, so it could never be found`);
  return {
    bounds: boundsOf([...tornadoPath(tornado), toPosition(touchdown.start)]),
    annexes: { footprints: footprintGeo ? encodeFootprint(footprintGeo) : undefined, narratives: narrative },
    ...toRow(tornado),
  };
}

function describeShard(name: string, rows: PlacedRow[]): ShardEntry {
  const outbreakIds = [...new Set(rows.flatMap(({ cells }) => cells.outbreakId ?? []))];
  return { name, rowCount: rows.length, bounds: jointBounds(rows), outbreakIds };
}

export function encodeCatalogue({ events, outbreaks, narratives, manifest }: Catalogue): AssetFiles {
  const allRows = events.map(event => placeRow(event, narratives.get(event.id)));
  const index: CatalogueIndex = { manifest, shards: [] };
  const files: AssetFiles = {};
  for (const family of FAMILIES) {
    const members = allRows.filter(row => familyOf(row) === family);
    cluster(members, ROWS_PER_SHARD).forEach((rows, number) => {
      const name = `${family}-${number}`;
      index.shards.push(describeShard(name, rows));
      Object.assign(files, encodeShard(name, cluster(rows, ROWS_PER_BLOCK)));
    });
  }
  return {
    ...files,
    index: asciiJson(index),
    outbreaks: asciiJson(outbreaks),
    sketches: asciiJson(drawSketches(events)),
  };
}
