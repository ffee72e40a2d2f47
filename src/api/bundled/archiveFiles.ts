import { annexName, type Annex, type CatalogueIndex } from '../../utils/tornadoes/catalogue/layout';
import type { RowAddress } from '../../utils/tornadoes/catalogue/matches';
import { readShard, type Shard } from '../../utils/tornadoes/catalogue/readShard';
import { selectShards } from '../../utils/tornadoes/catalogue/selectRows';
import type { TornadoQuery } from '../../utils/tornadoes/tornadoQuery';
import type { Assets } from '../ports';

export interface ArchiveFiles {
  json<Content>(name: string): Promise<Content>;
  /** Reads, side by side, the shards that can hold a match. */
  shards(query: TornadoQuery): Promise<Shard[]>;
  annexEntry<Entry>(annex: Annex, address: RowAddress): Promise<Entry | null>;
}

/** Reads each file of the archive once, when it is first needed. A read that fails is tried again. */
export function openArchiveFiles(assets: Assets): ArchiveFiles {
  const opened = new Map<string, Promise<unknown>>();

  function open<Content>(name: string, parse: (text: string) => Content): Promise<Content> {
    if (!opened.has(name)) {
      const content = assets.read(`archive/${name}`).then(parse);
      opened.set(name, content);
      content.catch(() => opened.delete(name));
    }
    return opened.get(name) as Promise<Content>;
  }

  const json = <Content>(name: string): Promise<Content> => open(name, text => JSON.parse(text) as Content);

  return {
    json,
    async shards(query) {
      const { shards } = await json<CatalogueIndex>('index');
      return Promise.all(
        selectShards(shards, query).map(entry => open(entry.name, text => readShard(entry, text))),
      );
    },
    async annexEntry<Entry>(annex: Annex, { shard, row }: RowAddress) {
      return (await json<Record<number, Entry>>(annexName(shard.name, row, annex)))[row] ?? null;
    },
  };
}
