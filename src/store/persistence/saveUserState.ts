import * as v from 'valibot';
import type { Clock, Storage } from '../../api/ports';
import { placeSchema } from '../../utils/places/placeSchema';
import { storageFailed } from '../storageProblemSlice';
import type { WatchedStore } from '../thunk';
import { decodeRecord, encodeRecord } from './storedRecord';
import { recentsSchema, settingsSchema, userRecordsOf } from './userRecords';

const userRecordSchema = v.union([placeSchema, recentsSchema, settingsSchema]);

/** Keeps storage in step with the user's places and settings. A failed write is tried again with the next change. */
export function saveUserState(store: WatchedStore, storage: Storage, clock: Clock): void {
  let seen = store.getState();
  const written = userRecordsOf(seen);
  let queue = Promise.resolve();

  /** Copies aside what this version cannot read in full, before it is replaced. */
  async function keepIfForeign(key: string): Promise<void> {
    const text = await storage.get(key);
    if (text !== null && decodeRecord(key, text, userRecordSchema)?.isNewer !== false) {
      await storage.set(`kept/${clock.nowMs()}/${key}`, text);
    }
  }

  async function writeChanges(): Promise<void> {
    const records = userRecordsOf(store.getState());
    for (const [key, data] of records) {
      if (written.get(key) === data) continue;
      await keepIfForeign(key);
      await storage.set(key, encodeRecord(data));
      written.set(key, data);
    }
    for (const key of written.keys()) {
      if (records.has(key)) continue;
      await keepIfForeign(key);
      await storage.remove(key);
      written.delete(key);
    }
  }

  store.subscribe(() => {
    const state = store.getState();
    if (state.places === seen.places && state.settings === seen.settings) return;
    seen = state;
    queue = queue.then(writeChanges).catch(() => void store.dispatch(storageFailed('writeFailed')));
  });
}
