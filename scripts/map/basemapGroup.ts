import type { AssetGroup } from '../assets/assetGroup';
import { detailShapes } from './basemapShapes';
import { labelTiers } from './labelTiers';
import { toAscii } from './toAscii';

/** The parts of the bundled map that the page is sent after its first draw. */
export const basemapGroup: AssetGroup = {
  name: 'basemap',
  inputs: ['scripts/map', 'scripts/cities', 'src/screens/shared/map/basemapFormat.ts', 'src/utils/places'],
  async build() {
    // Its packages are slow to load, and most runs have nothing to build.
    const { loadCities } = await import('../cities/loadCities');
    return {
      detail: JSON.stringify(detailShapes()),
      labels: toAscii(JSON.stringify(labelTiers(loadCities()))),
    };
  },
};
