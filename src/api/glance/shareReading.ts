import type { Fetched } from '../../utils/time/reading';
import { createFeedCache } from '../feeds/feedCache';
import type { SharedFiles } from './glanceHost';
import { sharedStorage } from './sharedStorage';

// Feeds are told by how their keys start. Importing them would load every client when the app starts.
const ALERT_KEYS = /^(alerts|warnings\/nearby)\//;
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
  if (!ALERT_KEYS.test(key) && !WEATHER_AND_SCORE_KEYS.test(key)) return false;
  // A cache that was kept would answer from memory, and miss what a widget has written since.
  const cache = createFeedCache(sharedStorage(files));
  const known = await cache.get(key);
  if (known !== null && known.fetchedAtMs > fetchedAtMs) return false;
  await cache.set(key, { value, fetchedAtMs });
  return ALERT_KEYS.test(key) && JSON.stringify(known?.value) !== JSON.stringify(value);
}
