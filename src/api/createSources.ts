import { createArchive, type Archive } from './bundled/archive';
import { createCities, type Cities } from './bundled/cities';
import { keepAgencyTime } from './feeds/agencyClock';
import { createFeeds } from './feeds/createFeeds';
import type { Feeds } from './feeds/feed';
import { createFeedCache, type FeedCache } from './feeds/feedCache';
import type { ModelChains } from './feeds/modelChains';
import type { Clock, Ports } from './ports';
import { createTransport } from './transport/transport';

/** Everything that the app and the glance bundle read from, live or bundled. */
export interface Sources {
  feeds: Feeds;
  cache: FeedCache;
  archive: Archive;
  cities: Cities;
  /** The device's clock, set right by the agencies'. */
  clock: Clock;
}

export function createSources(
  { storage, assets, ...device }: Pick<Ports, 'http' | 'storage' | 'clock' | 'assets'>,
  modelChains: ModelChains,
): Sources {
  const cache = createFeedCache(storage);
  const { clock, http } = keepAgencyTime(device.clock, device.http, cache);
  return {
    feeds: createFeeds(cache, { transport: createTransport(http), clock, modelChains }),
    cache,
    archive: createArchive(assets),
    cities: createCities(assets),
    clock,
  };
}
