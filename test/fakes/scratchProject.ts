import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { assetsIn } from '../../scripts/assets/builtAssets';
import { createArchive } from '../../src/api/bundled/archive';

const folders = [];

afterAll(() => folders.forEach(folder => rmSync(folder, { recursive: true })));

export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'stormwake-')));
  return folders.at(-1);
}

/** A checkout with nothing built and no mirror beside it. It can download only from a proxy that the test names. */
export function scratchProject() {
  const root = join(scratchFolder(), 'project');
  mkdirSync(join(root, 'assets'), { recursive: true });
  for (const path of ['assets/notable', 'node_modules']) symlinkSync(resolve(path), join(root, path));
  return {
    archive: () => createArchive(assetsIn(join(root, 'assets/built'))),
    buildArchive: (settings, ...flags) =>
      new Promise(done => {
        const env = { ...process.env, ARCHIVE_SOURCE: '', ARCHIVE_PROXY: 'nowhere:', ...settings };
        const args = ['--import', 'tsx', resolve('scripts/assets/main.ts'), 'archive', ...flags];
        execFile(process.execPath, args, { cwd: root, env }, (error, output, complaint) =>
          done({ hasFailed: error !== null, output, complaint }),
        );
      }),
  };
}
