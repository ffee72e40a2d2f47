import { createArchive } from '../../src/api/bundled/archive';
import type { ArchivePart } from '../../src/utils/tornadoes/archiveManifest';
import { builtAssets } from '../assets/builtAssets';
import { updateGroup } from '../assets/updateGroup';
import { archiveGroup } from './archiveGroup';
import { openArchiveSource, type ArchiveRequest } from './archiveSource';
import { missingParts } from './mirror';

const PART_NAMES: Record<ArchivePart, string> = {
  spc: 'SPC',
  ncei: 'recent NCEI',
  eccc: 'ECCC',
  ntp: 'NTP',
  surveys: 'damage surveys',
  narratives: 'narratives',
};

/** False if there is no built archive, or none that today's code can read. */
function builtArchiveHasAny(parts: ArchivePart[]): Promise<boolean> {
  return createArchive(builtAssets)
    .manifest()
    .then(({ missing }) => parts.some(part => !missing.includes(part)))
    .catch(() => false);
}

export async function updateArchive(request: ArchiveRequest): Promise<void> {
  const { files, isChosen, remedy } = await openArchiveSource(request);
  const missing = missingParts(files);
  if (missing.length === 0) return updateGroup(archiveGroup(files));

  const shortfall = `${missing.map(part => PART_NAMES[part]).join(', ')}. ${remedy}.`;
  if (request.isForStore) throw new Error(`A store build needs the whole archive. Missing: ${shortfall}`);
  if (!isChosen && (await builtArchiveHasAny(missing))) {
    console.warn(`Kept the fuller archive already built, since a new one would lack: ${shortfall}`);
    return;
  }
  await updateGroup(archiveGroup(files));
  console.warn(`The archive is incomplete. Missing: ${shortfall}`);
}
