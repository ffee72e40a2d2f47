import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const sharedPath = (...parts) => resolve(__dirname, '../../../shared', ...parts);

export const hasShared = existsSync(sharedPath('data'));

export const readShared = (...parts) => readFileSync(sharedPath(...parts), 'utf8');

/** A suite that replays the agencies' own files. Without them it is reported as skipped. */
export function describeShared(name, suite) {
  if (hasShared) describe(name, suite);
  else test.skip(`${name} (needs ../shared)`, () => undefined);
}
