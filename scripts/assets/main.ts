import { parseArgs } from 'node:util';
import type { ArchiveRequest } from '../archive/archiveSource';
import { updateArchive } from '../archive/updateArchive';
import { citiesGroup } from '../cities/citiesGroup';
import { glanceGroup } from '../glance/glanceGroup';
import { mapGroup } from '../map/mapGroup';
import { runCommand } from './command';
import { updateGroup } from './updateGroup';
import { writeRequireIndex } from './writeAssets';

const UPDATES: Record<string, (request: ArchiveRequest) => Promise<void>> = {
  cities: () => updateGroup(citiesGroup),
  map: () => updateGroup(mapGroup),
  glance: () => updateGroup(glanceGroup),
  archive: updateArchive,
};

/** Native code loads the glance bundle, so Metro need not. */
const METRO_GROUPS = ['cities', 'archive', 'map'];

const OPTIONS = {
  store: { type: 'boolean', default: false },
  'no-download': { type: 'boolean', default: false },
} as const;

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  const groups = Object.keys(UPDATES);
  for (const name of positionals.length > 0 ? positionals : groups) {
    const update = UPDATES[name];
    if (update === undefined)
      throw new Error(`There is no group "${name}". Choose from ${groups.join(', ')}.`);
    await update({ isForStore: values.store, mayDownload: !values['no-download'] });
  }
  writeRequireIndex(METRO_GROUPS);
});
