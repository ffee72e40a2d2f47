import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Assets } from '../../src/api/ports';

/** Scripts and tests run from the project's root. */
export const BUILT_FOLDER = resolve('assets/built');

/** Each asset is a JSON file that holds one string, which Metro, a browser and native code can all load. */
export function assetsIn(folder: string): Assets {
  return {
    read: async name => JSON.parse(await readFile(resolve(folder, `${name}.json`), 'utf8')) as string,
  };
}

export const builtAssets = assetsIn(BUILT_FOLDER);
