import type { AssetGroup } from '../assets/assetGroup';
import { bundleGlance } from './bundleGlance';

/** The script that iOS runs for Siri, the widgets and the watch. */
export const glanceGroup: AssetGroup = {
  name: 'glance',
  inputs: ['scripts/glance', 'src/glance.ts', 'src/api', 'src/utils'],
  build: () => ({ bundle: bundleGlance().code }),
};
