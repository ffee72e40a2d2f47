import type { AssetGroup } from '../assets/assetGroup';
import { outlineShapes } from './basemapShapes';
import { buildPage } from './buildPage';

export const mapGroup: AssetGroup = {
  name: 'map',
  inputs: ['scripts/map', 'src/screens/shared', 'src/utils'],
  build: async () => ({ page: await buildPage(outlineShapes()) }),
};
