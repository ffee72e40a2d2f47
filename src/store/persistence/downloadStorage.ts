import { MAX_STORED_CHARS } from '../../api/feeds/feedCache';
import type { Storage } from '../../api/ports';
import {
  downloadSchema,
  recordOf,
  summarySchema,
  type Download,
  type DownloadSummary,
} from './downloadRecords';
import { decodeRecord, encodeRecord } from './storedRecord';

// A download is its parts, and then its summary. Until the summary is written, it does not exist.
const SUMMARY_PREFIX = 'download/';
const PART_PREFIX = 'download-part/';

const summaryKey = (id: string): string => SUMMARY_PREFIX + id;
const partKey = (id: string, index: number): string => `${PART_PREFIX}${id}/${index}`;
const idIn = (key: string): string | undefined => key.split('/')[1];

async function storedKeys(storage: Storage): Promise<{ summaries: string[]; parts: string[] }> {
  const keys = await storage.keys();
  return {
    summaries: keys.filter(key => key.startsWith(SUMMARY_PREFIX)),
    parts: keys.filter(key => key.startsWith(PART_PREFIX)),
  };
}

/** With every character a byte, JSON can be measured by its length and cut anywhere. */
function toAscii(json: string): string {
  return json.replace(/[\u0080-\uffff]/g, unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

async function readSummary(storage: Storage, key: string): Promise<DownloadSummary | null> {
  return decodeRecord(key, await storage.get(key).catch(() => null), summarySchema)?.data ?? null;
}

/** Removes one download, or all of them, readable or not. */
export async function eraseDownloads(storage: Storage, onlyId?: string): Promise<void> {
  const { summaries, parts } = await storedKeys(storage);
  for (const key of [...summaries, ...parts]) {
    if (onlyId === undefined || idIn(key) === onlyId) await storage.remove(key);
  }
}

/** Stores all of a download, or rejects and leaves none of it. */
export async function writeDownload(storage: Storage, download: Download): Promise<DownloadSummary> {
  const { id } = download.event;
  const text = toAscii(encodeRecord(download));
  const partCount = Math.ceil(text.length / MAX_STORED_CHARS);
  const summary = { record: recordOf(download.event), sizeBytes: text.length, partCount };
  try {
    for (let index = 0; index < partCount; index++) {
      await storage.set(
        partKey(id, index),
        text.slice(index * MAX_STORED_CHARS, (index + 1) * MAX_STORED_CHARS),
      );
    }
    await storage.set(summaryKey(id), encodeRecord(summary));
    return summary;
  } catch (error) {
    await eraseDownloads(storage, id);
    throw error;
  }
}

export async function readDownload(storage: Storage, id: string): Promise<Download | 'absent' | 'damaged'> {
  const summary = await readSummary(storage, summaryKey(id));
  if (summary === null) return 'absent';
  let text = '';
  for (let index = 0; index < summary.partCount; index++) {
    const part = await storage.get(partKey(id, index)).catch(() => null);
    if (part === null) return 'damaged';
    text += part;
  }
  return decodeRecord(PART_PREFIX + id, text, downloadSchema)?.data ?? 'damaged';
}

/** The downloads whose summaries can be read. It also clears away parts left by a write that was cut short. */
export async function listDownloads(storage: Storage): Promise<DownloadSummary[]> {
  const { summaries, parts } = await storedKeys(storage);
  const ids = summaries.map(idIn);
  await Promise.allSettled(parts.filter(key => !ids.includes(idIn(key))).map(key => storage.remove(key)));
  const listed = await Promise.all(summaries.map(key => readSummary(storage, key)));
  return listed.filter(summary => summary !== null);
}
