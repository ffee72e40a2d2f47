import type { ArchiveRequest } from '../archive/archiveSource';
import { updateArchive } from '../archive/updateArchive';
import { citiesGroup } from '../cities/citiesGroup';
import { glanceGroup } from '../glance/glanceGroup';
import { basemapGroup } from '../map/basemapGroup';
import { mapGroup } from '../map/mapGroup';
import { updateGroup } from './updateGroup';

/** How to bring each group up to date, by its name. */
export const GROUP_UPDATES = new Map<string, (request: ArchiveRequest) => Promise<void>>([
  ...[citiesGroup, basemapGroup, mapGroup, glanceGroup].map(
    group => [group.name, () => updateGroup(group)] as const,
  ),
  ['archive', updateArchive],
]);

export const GROUP_NAMES = [...GROUP_UPDATES.keys()];
