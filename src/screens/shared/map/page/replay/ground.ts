import { planGround } from '../basemap/groundPlan';
import type { Stage } from '../stage';
import { viewUniforms } from './flyoverView';
import { screenLayer } from './screenLayer';
import { FIELDS_SHADER } from './shaders/fieldsShader';
import { HAZE_SHADER } from './shaders/hazeShader';

/** Shades the ground under the flyover. While there is no imagery it draws farmland, so that motion shows. */
export function addGround(stage: Stage): void {
  const { map, state } = stage;
  const whileBundled = (): object | null =>
    planGround(state).surface === 'bundled' ? viewUniforms(stage) : null;
  map.addLayer(screenLayer('replay-fields', FIELDS_SHADER, whileBundled), 'texture');
  map.addLayer(
    screenLayer('replay-haze', HAZE_SHADER, () => viewUniforms(stage)),
    'areaLines',
  );
}
