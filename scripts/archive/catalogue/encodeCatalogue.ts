import { boundsOf } from '../../../src/utils/geo/bounds';
import { toPosition } from '../../../src/utils/geo/point';
import type { ArchiveManifest } from '../../../src/utils/tornadoes/archiveManifest';
import type { Facet } from '../../../src/utils/tornadoes/catalogue/facets';
import { encodeFootprint } from '../../../src/utils/tornadoes/catalogue/footprintCodec';
import {
  ROWS_PER_SHARD,
  type CatalogueIndex,
  type ShardEntry,
} from '../../../src/utils/tornadoes/catalogue/layout';
import { toRow } from '../../../src/utils/tornadoes/catalogue/row';
import { ratingLevel } from '../../../src/utils/tornadoes/rating';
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

const FAMILIES = ['minor', 'major', 'eccc', 'ntp'] as const;
/** A path that spans about 20 km, or this rating, makes a tornado a major one. */
const MAJOR = { spanDegrees: 0.2, level: 3 };

/**
 * NTP's licence keeps its rows apart. With major tornadoes apart too, the bounds of the rest stay
 * tight, and a search for strong ones reads few files.
 */
function familyOf({
  cells: { source, rating },
  bounds: [west, south, east, north],
}: PlacedRow): (typeof FAMILIES)[number] {
  if (source === 'ntp' || source === 'eccc') return source;
  const isLong = Math.max(east - west, north - south) > MAJOR.spanDegrees;
  return isLong || (ratingLevel(rating) ?? 0) >= MAJOR.level ? 'major' : 'minor';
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
  const distinct = (facet: Facet): (string | null)[] => [...new Set(rows.map(({ cells }) => cells[facet]))];
  const facets = {
    outbreakId: distinct('outbreakId'),
    rating: distinct('rating'),
    country: distinct('country'),
  };
  return { name, rowCount: rows.length, bounds: jointBounds(rows), facets };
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
      Object.assign(files, encodeShard(name, rows));
    });
  }
  return {
    ...files,
    index: asciiJson(index),
    outbreaks: asciiJson(outbreaks),
    sketches: asciiJson(drawSketches(events)),
  };
}
