import { CACHE_PREFIX } from '../../src/api/feeds/feedCache';
import { CONTEXT_FILE } from '../../src/api/glance/sharedContext';
import type { Storage, Surfaces } from '../../src/api/ports';

/** Tells a preview in another tab to reload, as the app tells its widgets. */
export const RELOAD_CHANNEL = 'reload-surfaces';

/** Shared readings are kept with the app's own, so that a change of scenario drops both. */
const keyFor = (name: string): string => `${name === CONTEXT_FILE ? '' : CACHE_PREFIX}shared/${name}`;

export function createBrowserSurfaces(storage: Storage): Surfaces {
  const previews = new BroadcastChannel(RELOAD_CHANNEL);
  return {
    readShared: name => storage.get(keyFor(name)),
    writeShared: (name, json) => storage.set(keyFor(name), json),
    reload: () => previews.postMessage(null),
    speak(sentence) {
      speechSynthesis.cancel();
      speechSynthesis.speak(new SpeechSynthesisUtterance(sentence));
    },
  };
}
