import { isContiguousUs } from '../../utils/outlooks/contiguousUs';
import type { Locality } from '../../utils/places/place';
import type { PotentialSources } from '../../utils/potential/potentialSources';
import type { Feeds } from './feed';
import { mesoscaleFeed } from './mesoscaleFeed';
import { modelNowFeed } from './models/modelFeeds';
import { placeRisksFeed } from './placeRisksFeed';
import { stormReportsFeed } from './stormReportsFeed';

/** What `assessPotential` needs to score the current hour. Never rejects. */
export async function readPotentialSources(feeds: Feeds, place: Locality): Promise<PotentialSources> {
  if (!isContiguousUs(place)) return { model: await feeds.read(modelNowFeed, place) };
  const [model, reports, risks, discussions] = await Promise.all([
    feeds.read(modelNowFeed, place),
    feeds.read(stormReportsFeed, place),
    feeds.read(placeRisksFeed, place),
    feeds.read(mesoscaleFeed, place),
  ]);
  return { model, reports, risks, discussions };
}
