import { parseArgs } from 'node:util';
import { runCommand } from './command';
import { GROUP_NAMES, GROUP_UPDATES } from './groups';
import { writeRequireIndex } from './writeAssets';

const OPTIONS = {
  store: { type: 'boolean', default: false },
  'no-download': { type: 'boolean', default: false },
} as const;

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  for (const name of positionals.length > 0 ? positionals : GROUP_NAMES) {
    const update = GROUP_UPDATES.get(name);
    if (!update) throw new Error(`There is no group "${name}". Choose from ${GROUP_NAMES.join(', ')}.`);
    await update({ isForStore: values.store, mayDownload: !values['no-download'] });
  }
  // Native code loads the glance bundle, so Metro need not.
  writeRequireIndex(GROUP_NAMES.filter(name => name !== 'glance'));
});
