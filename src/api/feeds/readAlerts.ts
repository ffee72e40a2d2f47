import { joinAlertLists, type AlertReadings } from '../../utils/alerts/alertReadings';
import type { Locality } from '../../utils/places/place';
import { alertsFeed } from './alertsFeed';
import type { Feeds } from './feed';
import { warningsAroundFeed, warningSearches } from './warningsAroundFeed';

/** A place's alerts and the tornado warnings near it, for `summarizeAlerts`. Never rejects. */
export async function readAlerts(
  feeds: Feeds,
  place: Locality,
  options?: { force?: boolean },
): Promise<AlertReadings> {
  const [own, ...nearby] = await Promise.all([
    feeds.read(alertsFeed, place, options),
    ...warningSearches('nearby', place).map(search => feeds.read(warningsAroundFeed, search, options)),
  ]);
  return { own: joinAlertLists([own]), nearby: joinAlertLists(nearby) };
}
