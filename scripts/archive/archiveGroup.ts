import type { AssetGroup } from '../assets/assetGroup';
import type { MirrorFiles } from './mirror';
import { NOTABLE_FILES } from './notable/notableFiles';
import { Tally } from './Tally';

const CODE = [
  'scripts/archive',
  'scripts/cities',
  'scripts/map/atlases.ts',
  ...['geo', 'places', 'time', 'tornadoes', 'units'].map(subject => `src/utils/${subject}`),
];

export function archiveGroup(files: MirrorFiles): AssetGroup {
  return {
    name: 'archive',
    inputs: [...CODE, ...Object.values(NOTABLE_FILES), ...Object.values(files).flat()],
    async build() {
      // These load maps of counties and time zones, which a run with nothing to build can do without.
      const { encodeCatalogue } = await import('./catalogue/encodeCatalogue');
      const { compileArchive } = await import('./compileArchive');
      const { readNotable } = await import('./notable/readNotable');
      const tally = new Tally();
      const catalogue = compileArchive(files, readNotable(tally), tally);
      tally.add('Tornadoes in the archive', catalogue.events.length);
      for (const line of tally.lines()) console.log(`  ${line}`);
      return encodeCatalogue(catalogue);
    },
  };
}
