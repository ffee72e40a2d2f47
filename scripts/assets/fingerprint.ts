import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

function describe(path: string): string[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats === undefined || /\.test\.tsx?$/.test(path)) return [];
  return stats.isDirectory()
    ? readdirSync(path).flatMap(name => describe(join(path, name)))
    : [`${path} ${stats.size} ${stats.mtimeMs}`];
}

/** Changes whenever a file under one of the paths does. */
export function fingerprint(paths: string[]): string {
  return createHash('sha256').update(paths.flatMap(describe).join('\n')).digest('hex');
}
