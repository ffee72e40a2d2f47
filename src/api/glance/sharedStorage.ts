import type { Storage } from '../ports';
import type { SharedFiles } from './glanceHost';

const fileFor = (key: string): string => `${key.replace(/[^\w.,-]/g, '_')}.json`;

/**
 * Storage for the cache that the app, its widgets and Siri share. Each value has its own file, so no
 * process can undo another's write. Native code clears out old files, so none is listed for pruning.
 */
export function sharedStorage(files: SharedFiles): Storage {
  return {
    get: key => files.readShared(fileFor(key)),
    set: (key, value) => files.writeShared(fileFor(key), value),
    remove: key => files.writeShared(fileFor(key), 'null'),
    keys: () => Promise.resolve([]),
  };
}
