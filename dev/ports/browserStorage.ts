import { CACHE_PREFIX } from '../../src/api/feeds/feedCache';
import type { Storage } from '../../src/api/ports';
import { isUserRecordKey } from '../../src/store/persistence/userRecords';
import type { Scenario } from '../demo/scenario';

const settled = <T>(work: () => T): Promise<T> => new Promise(resolve => resolve(work()));

/** The app's storage in `localStorage`. Places and settings are shared; demo and live data never meet. */
export function createBrowserStorage(scenario: Scenario): Storage {
  const prefix = scenario === 'live' ? 'live:' : 'demo:';
  const slot = (key: string): string => (isUserRecordKey(key) ? key : prefix + key);

  // A calm day must not open on the cache of a stormy one. `offline` and `errors` keep what came before.
  if ((scenario === 'severe' || scenario === 'quiet') && localStorage.getItem('demoWeather') !== scenario) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(slot(CACHE_PREFIX))) localStorage.removeItem(key);
    }
    void settled(() => localStorage.setItem('demoWeather', scenario)).catch(() => undefined);
  }

  return {
    get: key => settled(() => localStorage.getItem(slot(key))),
    set: (key, value) => settled(() => localStorage.setItem(slot(key), value)),
    remove: key => settled(() => localStorage.removeItem(slot(key))),
    keys: () =>
      settled(() =>
        Object.keys(localStorage)
          .filter(key => isUserRecordKey(key) || key.startsWith(prefix))
          .map(key => key.replace(prefix, '')),
      ),
  };
}
