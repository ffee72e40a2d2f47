import * as v from 'valibot';
import type { Fetched } from '../../utils/time/reading';
import type { Storage } from '../ports';

export const CACHE_PREFIX = 'cache/';

/** Raise it when the shape of any feed's value changes. Entries of another format are fetched again. */
const CACHE_FORMAT = 1;

/** Android cannot read back a larger stored value. */
export const MAX_STORED_CHARS = 500_000;
const MAX_CACHE_CHARS = 3_000_000;
const MAX_STORED_ENTRIES = 400;
const MAX_ENTRIES_IN_MEMORY = 200;
const WRITES_BETWEEN_PRUNES = 100;

const entrySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.literal(CACHE_FORMAT), fetchedAtMs: v.number(), value: v.unknown() }),
);

/** Last good values. A cache that cannot be read or written costs a request, never an answer. */
export interface FeedCache {
  get(key: string): Promise<Fetched<unknown> | null>;
  set(key: string, fetched: Fetched<unknown>): Promise<void>;
  /** Drops the oldest entries beyond the limits of size and number, and returns the size of the rest. */
  prune(): Promise<number>;
  /** Empties the storage. Keys that start with `keptPrefix` stay in memory. */
  clear(keptPrefix: string): Promise<void>;
}

function decode(text: string | null): Fetched<unknown> | null {
  const { success, output } = v.safeParse(entrySchema, text);
  return success ? { value: output.value, fetchedAtMs: output.fetchedAtMs } : null;
}

export function createFeedCache(storage: Storage): FeedCache {
  // Also keeps the last good value on hand when the disk is full.
  const memory = new Map<string, Fetched<unknown>>();
  let writes = 0;

  const readStored = (key: string): Promise<string | null> => storage.get(key).catch(() => null);
  const storedKeys = async (): Promise<string[]> =>
    (await storage.keys()).filter(key => key.startsWith(CACHE_PREFIX));

  async function prune(): Promise<number> {
    const entries = await Promise.all(
      (await storedKeys()).map(async key => {
        const text = await readStored(key);
        return { key, size: text?.length ?? 0, fetchedAtMs: decode(text)?.fetchedAtMs ?? 0 };
      }),
    );
    let kept = 0;
    entries.sort((a, b) => b.fetchedAtMs - a.fetchedAtMs);
    for (const [rank, { key, size }] of entries.entries()) {
      if (rank >= MAX_STORED_ENTRIES || kept + size > MAX_CACHE_CHARS) await storage.remove(key);
      else kept += size;
    }
    return kept;
  }

  return {
    get: async key => memory.get(key) ?? decode(await readStored(CACHE_PREFIX + key)),
    async set(key, fetched) {
      memory.delete(key);
      memory.set(key, fetched);
      for (const oldest of [...memory.keys()].slice(0, -MAX_ENTRIES_IN_MEMORY)) memory.delete(oldest);

      const text = JSON.stringify({ format: CACHE_FORMAT, ...fetched });
      try {
        if (text.length > MAX_STORED_CHARS) throw new RangeError(key);
        await storage.set(CACHE_PREFIX + key, text);
        if (writes++ % WRITES_BETWEEN_PRUNES === 0) void prune().catch(() => undefined);
      } catch {
        // An older value left behind would come back after a restart as the last one seen.
        await storage.remove(CACHE_PREFIX + key).catch(() => undefined);
      }
    },
    prune,
    async clear(keptPrefix) {
      for (const key of [...memory.keys()]) if (!key.startsWith(keptPrefix)) memory.delete(key);
      await Promise.all((await storedKeys()).map(key => storage.remove(key)));
    },
  };
}
