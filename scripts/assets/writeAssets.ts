import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { AssetFiles } from './assetGroup';
import { BUILT_FOLDER } from './builtAssets';

const DRAFTS = '.cache/drafts';

export const stampPath = (group: string): string => join(BUILT_FOLDER, group, 'stamp');

function withScratchFolder(use: (folder: string) => void): void {
  mkdirSync(DRAFTS, { recursive: true });
  const folder = mkdtempSync(`${DRAFTS}/`);
  try {
    use(folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/** No reader, and no run that is cut short, is left with half of the file. */
export function writeWholeFile(path: string, contents: string | Uint8Array): void {
  mkdirSync(dirname(path), { recursive: true });
  withScratchFolder(scratch => {
    writeFileSync(join(scratch, 'new'), contents);
    renameSync(join(scratch, 'new'), path);
  });
}

/** Swaps in a group's finished folder, so that it is never a mix of two builds. */
export function writeGroup(group: string, files: AssetFiles, stamp: string): void {
  const folder = join(BUILT_FOLDER, group);
  withScratchFolder(scratch => {
    const draft = join(scratch, 'new');
    mkdirSync(draft);
    for (const [name, text] of Object.entries(files))
      writeFileSync(join(draft, `${name}.json`), JSON.stringify(text));
    writeFileSync(join(draft, 'stamp'), stamp);
    mkdirSync(folder, { recursive: true });
    renameSync(folder, join(scratch, 'old'));
    renameSync(draft, folder);
  });
}

/** Metro bundles only what a static `require` names, and runs each only when it is called. */
export function writeRequireIndex(groups: string[]): void {
  const names = groups
    .filter(group => existsSync(stampPath(group)))
    .flatMap(group =>
      readdirSync(join(BUILT_FOLDER, group))
        .filter(file => file.endsWith('.json'))
        .map(file => `${group}/${basename(file, '.json')}`),
    );
  const entries = names.map(name => `  '${name}': () => require('./${name}.json'),\n`);
  writeWholeFile(join(BUILT_FOLDER, 'index.js'), `module.exports = {\n${entries.join('')}};\n`);
}
