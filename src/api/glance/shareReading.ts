import type { Fetched } from '../../utils/time/reading';
import { ALERT_KEY_PREFIX } from '../feeds/alertsFeed';
import { createFeedCache } from '../feeds/feedCache';
import type { SharedFiles } from './glanceHost';
import { sharedStorage } from './sharedStorage';

/** The other feeds that a card or an answer reads, by how their keys start. */
const WEATHER_AND_SCORE_KEYS = /^(weather|modelNow|reports|outlook\/risks|mesoscale)\//;

/**
 * Leaves one of the app's readings for a card or an answer to fall back on, unless a widget has a
 * later one. Resolves to true if it changes the alerts that a widget may be showing.
 */
export async function shareReading(
  files: SharedFiles,
  key: string,
  { value, fetchedAtMs }: Fetched<unknown>,
): Promise<boolean> {
  const isAlerts = key.startsWith(ALERT_KEY_PREFIX);
  if (!isAlerts && !WEATHER_AND_SCORE_KEYS.test(key)) return false;
  // A cache that was kept would answer from memory, and miss what a widget has written since.
  const cache = createFeedCache(sharedStorage(files));
  const known = await cache.get(key);
  if (known !== null && known.fetchedAtMs > fetchedAtMs) return false;
  await cache.set(key, { value, fetchedAtMs });
  return isAlerts && JSON.stringify(known?.value) !== JSON.stringify(value);
}
