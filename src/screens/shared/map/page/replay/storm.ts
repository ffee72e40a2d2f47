import { createTexture } from 'twgl.js';
import { funnelAt } from '../../../../../utils/replay/funnel';
import { SECOND_MS } from '../../../../../utils/time/durations';
import type { Stage } from '../stage';
import { viewUniforms } from './flyoverView';
import { fractalNoise, NOISE_SIZE } from './fractalNoise';
import type { ReplayPart } from './moment';
import { screenLayer } from './screenLayer';
import { STORM_SHADER } from './shaders/stormShader';

function createNoiseTexture(gl: WebGL2RenderingContext): WebGLTexture {
  return createTexture(gl, {
    src: fractalNoise(),
    width: NOISE_SIZE,
    height: NOISE_SIZE,
    internalFormat: gl.R16F,
    minMag: gl.LINEAR,
    wrap: gl.REPEAT,
  });
}

/** The flyover's sky, wall cloud, funnel and debris. Town names stay in front, or it would hide the one it strikes. */
export function addStorm(stage: Stage): ReplayPart {
  let noiseTexture: WebGLTexture | undefined;
  let storm: object | null = null;

  stage.map.addLayer(
    screenLayer('replay-storm', STORM_SHADER, gl => {
      if (!storm) return null;
      noiseTexture ??= createNoiseTexture(gl);
      return { ...viewUniforms(stage), ...storm, noiseTexture };
    }),
    'roadNames',
  );

  return ({ flyover, fraction, watchedMs }) => {
    storm = flyover && {
      ...funnelAt(flyover.widthM, fraction),
      spin: stage.state.look.isMotionReduced ? 0 : watchedMs / SECOND_MS,
    };
  };
}
