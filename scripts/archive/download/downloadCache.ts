import { statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '../../../src/utils/time/durations';
import { writeWholeFile } from '../../assets/writeAssets';
import type { SourceFile } from '../table/sourceFile';
import { Tally } from '../Tally';

const MAX_AGE_MS = 7 * DAY_MS;

/** Paths are within the mirror, and end in ".gz". */
export interface DownloadCache {
  mirror: string;
  has(path: string): boolean;
  /** Recent enough not to ask the agency again. */
  isFresh(path: string): boolean;
  /** Tries the file's importer on it first, so that an error page never replaces a good copy. */
  save(path: string, file: SourceFile, importer: (file: SourceFile, tally: Tally) => unknown): void;
}

export function createDownloadCache(mirror: string): DownloadCache {
  const savedAtMs = (path: string): number =>
    statSync(join(mirror, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return {
    mirror,
    has: path => savedAtMs(path) > 0,
    isFresh: path => Date.now() - savedAtMs(path) < MAX_AGE_MS,
    save(path, file, importer) {
      importer(file, new Tally());
      writeWholeFile(join(mirror, path), gzipSync(file.text));
      console.log(`Downloaded ${basename(path, '.gz')} (${Math.ceil(file.text.length / 1000)} kB)`);
    },
  };
}
