import type { Storage, Surfaces } from '../../src/api/ports';

export function createBrowserSurfaces(storage: Storage): Surfaces {
  return {
    readShared: name => storage.get(`shared/${name}`),
    writeShared: (name, json) => storage.set(`shared/${name}`, json),
    reload: () => undefined,
    speak: sentence => speechSynthesis.speak(new SpeechSynthesisUtterance(sentence)),
  };
}
