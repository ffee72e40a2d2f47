import { annexName, type Annex, type CatalogueIndex } from '../../utils/tornadoes/catalogue/layout';
import type { RowAddress } from '../../utils/tornadoes/catalogue/matches';
import { readShard, type Shard } from '../../utils/tornadoes/catalogue/readShard';
import { selectShards } from '../../utils/tornadoes/catalogue/selectRows';
import type { TornadoQuery } from '../../utils/tornadoes/tornadoQuery';
import type { Assets } from '../ports';
import { openFolder } from './openFolder';

export interface ArchiveFiles {
  json<Content>(name: string): Promise<Content>;
  /** Reads, side by side, the shards that can hold a match. */
  shards(query: TornadoQuery): Promise<Shard[]>;
  annexEntry<Entry>(annex: Annex, address: RowAddress): Promise<Entry | null>;
}

export function openArchiveFiles(assets: Assets): ArchiveFiles {
  const { read, json } = openFolder(assets, 'archive');
  return {
    json,
    async shards(query) {
      const { shards } = await json<CatalogueIndex>('index');
      return Promise.all(
        selectShards(shards, query).map(entry => read(entry.name, text => readShard(entry, text))),
      );
    },
    async annexEntry<Entry>(annex: Annex, { shard, row }: RowAddress) {
      return (await json<Record<number, Entry>>(annexName(shard.name, row, annex)))[row] ?? null;
    },
  };
}
