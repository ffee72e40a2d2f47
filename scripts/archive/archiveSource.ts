import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { findMirrorFiles, NO_FILES, type MirrorFiles } from './mirror';

const DEFAULT_MIRROR = '../shared';

/** Downloads are kept in a mirror's layout, so that the same importers read both. */
const DOWNLOADS = '.cache/downloads';

export interface ArchiveRequest {
  /** A store build has to be complete, so it also downloads NCEI's older years. */
  isForStore: boolean;
  mayDownload: boolean;
}

export interface ArchiveSource {
  files: MirrorFiles;
  /** The user asked for just these files, however little they hold. */
  isChosen: boolean;
  /** How to get what is missing. */
  remedy: string;
}

async function fromAgencies({ isForStore, mayDownload }: ArchiveRequest): Promise<ArchiveSource> {
  let failures: string[] = [];
  if (mayDownload) {
    const { downloadMirror } = await import('./download/downloadMirror');
    const { createDownloader } = await import('./download/downloader');
    failures = await downloadMirror(DOWNLOADS, createDownloader(process.env.ARCHIVE_PROXY), isForStore);
  }
  return {
    files: findMirrorFiles(DOWNLOADS),
    isChosen: false,
    remedy: [...failures, 'To download, run "npm run assets", with "-- --store" for the narratives'].join(
      '. ',
    ),
  };
}

/** The files that `ARCHIVE_SOURCE` stands for: a mirror's, the agencies' own, or none. */
export async function openArchiveSource(request: ArchiveRequest): Promise<ArchiveSource> {
  const chosen = process.env.ARCHIVE_SOURCE;
  const source = chosen || (existsSync(join(DEFAULT_MIRROR, 'data')) ? DEFAULT_MIRROR : 'agencies');
  if (source === 'agencies') return fromAgencies(request);
  if (source === 'none')
    return { files: NO_FILES, isChosen: true, remedy: 'Unset ARCHIVE_SOURCE to add them' };
  if (!existsSync(join(source, 'data')))
    throw new Error(
      `ARCHIVE_SOURCE must be "agencies", "none" or a folder with "data" in it, not "${source}".`,
    );
  return {
    files: findMirrorFiles(source),
    isChosen: source === chosen,
    remedy: `Add their files to ${source}, or set ARCHIVE_SOURCE=agencies, and run "npm run assets"`,
  };
}
