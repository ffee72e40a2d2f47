import type { Surfaces } from '../ports';
import type { Spec } from './NativeGlance';

/** Without the native module there are no widgets to tell and no voice, and the app carries on. */
export function createDeviceSurfaces(native: Spec | null): Surfaces {
  return {
    readShared: async name => (await native?.readShared(name)) ?? null,
    writeShared: async (name, json) => native?.writeShared(name, json),
    reload: () => native?.reloadSurfaces(),
    speak(sentence) {
      try {
        native?.speak(sentence);
      } catch {
        // The sentence is on screen as well.
      }
    },
  };
}
