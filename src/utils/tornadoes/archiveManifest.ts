import type { TornadoSource } from './tornado';

export type ArchivePart = TornadoSource | 'surveys' | 'narratives';

/** What the build could put into the bundled archive. */
export interface ArchiveManifest {
  eventCount: number;
  /** Parts that could not be had. The notable-tornado table stands in for a missing source. */
  missing: ArchivePart[];
  /** The local day of each source's last tornado, as YYYY-MM-DD. Absent for a missing source. */
  lastDay: Partial<Record<TornadoSource, string>>;
}
