import type { AssetGroup } from '../assets/assetGroup';
import { detailShapes, outlineShapes } from './basemapShapes';
import { buildPage } from './buildPage';
import { labelTiers } from './labelTiers';
import { toAscii } from './toAscii';

export const mapGroup: AssetGroup = {
  name: 'map',
  inputs: ['scripts/map', 'scripts/cities', 'src/screens/shared', 'src/utils'],
  async build() {
    // Its packages are slow to load, and most runs have nothing to build.
    const { loadCities } = await import('../cities/loadCities');
    return {
      page: await buildPage(outlineShapes()),
      detail: JSON.stringify(detailShapes()),
      labels: toAscii(JSON.stringify(labelTiers(loadCities()))),
    };
  },
};
