import { existsSync, readFileSync } from 'node:fs';
import { archiveGroup } from '../archive/archiveGroup';
import { citiesGroup } from '../cities/citiesGroup';
import { glanceGroup } from '../glance/glanceGroup';
import { mapGroup } from '../map/mapGroup';
import { fingerprint } from './fingerprint';
import { stampPath, writeGroup, writeRequireIndex } from './writeAssets';

const APP_GROUPS = [citiesGroup, archiveGroup, mapGroup];

async function main(only: string[]): Promise<void> {
  for (const group of [...APP_GROUPS, glanceGroup]) {
    if (only.length > 0 && !only.includes(group.name)) continue;
    const stamp = fingerprint([...group.inputs, 'package-lock.json']);
    if (existsSync(stampPath(group.name)) && readFileSync(stampPath(group.name), 'utf8') === stamp) continue;
    writeGroup(group.name, await group.build(), stamp);
    console.log(`Built ${group.name}`);
  }
  writeRequireIndex(APP_GROUPS.map(group => group.name));
}

void main(process.argv.slice(2));
