import { planGround } from '../basemap/groundPlan';
import type { Stage } from '../stage';
import { viewUniforms } from './flyoverView';
import type { ReplayPart } from './moment';
import { screenLayer } from './screenLayer';
import { FIELDS_SHADER } from './shaders/fieldsShader';

/** Drawn farmland under the flyover while there is no imagery, so that motion shows. */
export function addFields(stage: Stage): ReplayPart {
  let isFlying = false;
  stage.map.addLayer(
    screenLayer('replay-fields', FIELDS_SHADER, () =>
      isFlying && planGround(stage.state).surface === 'bundled' ? viewUniforms(stage) : null,
    ),
    'texture',
  );
  return ({ flyover }) => {
    isFlying = flyover !== null;
  };
}
