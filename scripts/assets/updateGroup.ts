import { existsSync, readFileSync } from 'node:fs';
import type { AssetGroup } from './assetGroup';
import { errorMessage } from './command';
import { fingerprint } from './fingerprint';
import { stampPath, writeGroup } from './writeAssets';

/** Builds a group unless it is up to date. A build that fails leaves the last good one. */
export async function updateGroup(group: AssetGroup): Promise<void> {
  const { name, inputs } = group;
  const stamp = fingerprint([...inputs, 'package-lock.json']);
  if (existsSync(stampPath(name)) && readFileSync(stampPath(name), 'utf8') === stamp) return;
  console.log(`Building ${name}`);
  try {
    writeGroup(name, await group.build(), stamp);
  } catch (cause) {
    throw new Error(`Could not build ${name}, and left it as it was. ${errorMessage(cause)}`, { cause });
  }
}
