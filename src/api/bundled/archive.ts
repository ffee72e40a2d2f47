import type { ArchiveManifest } from '../../utils/tornadoes/archiveManifest';
import type { Outbreak, TornadoEvent } from '../../utils/tornadoes/tornado';
import type { Assets } from '../ports';

export interface Archive {
  manifest(): Promise<ArchiveManifest>;
  event(id: string): Promise<TornadoEvent | null>;
  outbreaks(): Promise<Outbreak[]>;
}

export function createArchive(_assets: Assets): Archive {
  const unwritten = (): Promise<never> => Promise.reject(new Error('unwritten'));
  return { manifest: unwritten, event: unwritten, outbreaks: unwritten };
}
