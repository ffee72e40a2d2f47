import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createDownloader } from './download/downloader';
import { findMirrorFiles, NO_FILES, type MirrorFiles } from './mirror';

const DEFAULT_MIRROR = '../shared';

/** Downloads are kept in a mirror's layout, so that the same importers read both. */
const DOWNLOADS = '.cache/downloads';

export interface ArchiveRequest {
  /** A store build has to be complete, so it also downloads NCEI's older years. */
  isForStore: boolean;
  mayDownload: boolean;
}

interface ArchiveSource {
  files: MirrorFiles;
  /** The user asked for just these files, however little they hold. */
  isChosen: boolean;
  /** How to get what is missing. */
  remedy: string;
}

const isMirror = (folder: string): boolean => existsSync(join(folder, 'data'));

export function archiveSourceSetting(): string {
  return process.env.ARCHIVE_SOURCE || (isMirror(DEFAULT_MIRROR) ? DEFAULT_MIRROR : 'agencies');
}

async function fromAgencies({ isForStore, mayDownload }: ArchiveRequest): Promise<ArchiveSource> {
  if (mayDownload) {
    // It loads the importers, which a run with nothing to build can do without.
    const { downloadMirror } = await import('./download/downloadMirror');
    console.log('Asking the agencies for their tornado records');
    const failures = await downloadMirror(DOWNLOADS, createDownloader(process.env.ARCHIVE_PROXY), isForStore);
    for (const failure of failures) console.warn(failure);
  }
  return {
    files: findMirrorFiles(DOWNLOADS),
    isChosen: false,
    remedy: 'To download them, run "npm run assets", with "-- --store" for the narratives',
  };
}

/** The files that `ARCHIVE_SOURCE` stands for: a mirror's, the agencies' own, or none. */
export async function openArchiveSource(request: ArchiveRequest): Promise<ArchiveSource> {
  const source = archiveSourceSetting();
  if (source === 'agencies') return fromAgencies(request);
  if (source === 'none')
    return { files: NO_FILES, isChosen: true, remedy: 'Unset ARCHIVE_SOURCE to add them' };
  if (!isMirror(source))
    throw new Error(
      `ARCHIVE_SOURCE must be "agencies", "none" or a folder with "data" in it, not "${source}".`,
    );
  return {
    files: findMirrorFiles(source),
    isChosen: source === process.env.ARCHIVE_SOURCE,
    remedy: `Add their files to ${source}, or set ARCHIVE_SOURCE=agencies, and run "npm run assets"`,
  };
}
