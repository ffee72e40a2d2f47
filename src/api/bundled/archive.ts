import type { Point } from '../../utils/geo/point';
import type { ArchiveManifest } from '../../utils/tornadoes/archiveManifest';
import { decodeFootprint, type EncodedFootprint } from '../../utils/tornadoes/catalogue/footprintCodec';
import type { CatalogueIndex } from '../../utils/tornadoes/catalogue/layout';
import { findMatches, type Matches, type RowAddress } from '../../utils/tornadoes/catalogue/matches';
import { closestMatch, type ClosestMatch } from '../../utils/tornadoes/closestMatch';
import type { ArchiveSketches } from '../../utils/tornadoes/sketch';
import type { Outbreak, TornadoEvent } from '../../utils/tornadoes/tornado';
import type { TornadoQuery } from '../../utils/tornadoes/tornadoQuery';
import type { Assets } from '../ports';
import { openArchiveFiles } from './archiveFiles';
import { lookUpId } from './archiveLookup';

export interface Archive {
  manifest: () => Promise<ArchiveManifest>;
  search: (query: TornadoQuery) => Promise<Matches>;
  /** Reads every shard ahead of a search that may need them. */
  preload: () => Promise<unknown>;
  /** The tornado whose path came closest, however far that is. Null only for an empty archive. */
  nearest: (point: Point) => Promise<ClosestMatch | null>;
  event: (id: string) => Promise<TornadoEvent | null>;
  /** The official account, where the archive has one. */
  narrative: (id: string) => Promise<string | null>;
  outbreaks: () => Promise<Outbreak[]>;
  /** Those on hand, in the order they touched down. */
  outbreakEvents: (outbreakId: string) => Promise<TornadoEvent[]>;
  sketches: () => Promise<ArchiveSketches>;
}

const FIRST_REACH_KM = 10;
const AROUND_THE_EARTH_KM = 40_000;

export function createArchive(assets: Assets): Archive {
  const files = openArchiveFiles(assets);

  async function search(query: TornadoQuery): Promise<Matches> {
    return findMatches(await files.shards(query), query);
  }

  async function nearest(centre: Point, radiusKm: number): Promise<ClosestMatch | null> {
    const near = { centre, radiusKm };
    const closest = closestMatch(await search({ near }), near);
    return closest ?? (radiusKm < AROUND_THE_EARTH_KM ? nearest(centre, radiusKm * Math.SQRT2) : null);
  }

  async function eventAt(address: RowAddress): Promise<TornadoEvent> {
    const tornado = address.shard.tornado(address.row);
    const footprint =
      tornado.shapeSource && (await files.annexEntry<EncodedFootprint>('footprints', address));
    return { ...tornado, footprintGeo: footprint && decodeFootprint(footprint) };
  }

  return {
    manifest: async () => (await files.json<CatalogueIndex>('index')).manifest,
    search,
    preload: () => files.shards({}),
    nearest: point => nearest(point, FIRST_REACH_KM),
    event: async id => {
      const address = await lookUpId(files, id);
      return address && eventAt(address);
    },
    narrative: async id => {
      const address = await lookUpId(files, id);
      return address && files.annexEntry<string>('narratives', address);
    },
    outbreaks: () => files.json('outbreaks'),
    outbreakEvents: async outbreakId => {
      const { count, addressOf } = await search({ outbreakId });
      const events = await Promise.all(
        Array.from({ length: count }, (_, index) => eventAt(addressOf(index))),
      );
      return events.sort((a, b) => a.startTimeMs - b.startTimeMs);
    },
    sketches: () => files.json('sketches'),
  };
}
