import { GROUND_PARTS, planGround } from '../basemap/groundPlan';
import type { Stage } from '../stage';
import { viewUniforms } from './flyoverView';
import { screenLayer } from './screenLayer';
import { FIELDS_SHADER } from './shaders/fieldsShader';
import { HAZE_SHADER } from './shaders/hazeShader';

/** Shades the ground under the flyover. While there is no imagery it draws farmland, so that motion shows. */
export function addGround(stage: Stage): void {
  const { map, watch } = stage;
  const fields = screenLayer('replay-fields', FIELDS_SHADER, () => viewUniforms(stage));
  const haze = screenLayer('replay-haze', HAZE_SHADER, () => viewUniforms(stage));
  // A visible custom layer between two draped ones makes MapLibre draw the terrain twice.
  map.addLayer(fields, 'texture').addLayer(haze, 'replay');
  watch(GROUND_PARTS, state =>
    map.setLayoutProperty(
      fields.id,
      'visibility',
      planGround(state).surface === 'bundled' ? 'visible' : 'none',
    ),
  );
}
