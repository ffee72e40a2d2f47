import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { AssetFiles } from './assetGroup';
import { BUILT_FOLDER } from './builtAssets';

export const stampPath = (group: string): string => join(BUILT_FOLDER, group, 'stamp');

/** Replaces a group's folder in one move, so that a build cut short leaves the last good one. */
export function writeGroup(group: string, files: AssetFiles, stamp: string): void {
  mkdirSync('.cache', { recursive: true });
  const draft = mkdtempSync(join('.cache', `${group}-`));
  for (const [name, text] of Object.entries(files))
    writeFileSync(join(draft, `${name}.json`), JSON.stringify(text));
  writeFileSync(join(draft, 'stamp'), stamp);
  mkdirSync(BUILT_FOLDER, { recursive: true });
  rmSync(join(BUILT_FOLDER, group), { recursive: true, force: true });
  renameSync(draft, join(BUILT_FOLDER, group));
}

/** Metro bundles only what a static `require` names, and runs each only when it is called. */
export function writeRequireIndex(groups: string[]): void {
  const names = groups.flatMap(group =>
    readdirSync(join(BUILT_FOLDER, group))
      .filter(file => file.endsWith('.json'))
      .map(file => `${group}/${file.slice(0, -'.json'.length)}`),
  );
  const entries = names.map(name => `  '${name}': () => require('./${name}.json'),\n`);
  writeFileSync(join(BUILT_FOLDER, 'index.js'), `module.exports = {\n${entries.join('')}};\n`);
}
