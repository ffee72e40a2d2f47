import { createBufferInfoFromArrays, createProgramInfo, createVAOFromBufferInfo, setUniforms } from 'twgl.js';
import { projectionUniforms } from '../gl';
import type { Stage } from '../stage';
import type { Moment, ReplayPart } from './moment';
import { TRAIL_SHADERS } from './shaders/trailShaders';
import { trailSegments } from './trailSegments';
import { whenChanged } from './whenChanged';

const CORNERS = 4;

function createPainter(
  gl: WebGL2RenderingContext,
  { tornadoes, timeline }: Moment,
): (uniforms: object) => void {
  const program = createProgramInfo(gl, TRAIL_SHADERS);
  const buffers = createBufferInfoFromArrays(gl, trailSegments(tornadoes, timeline.startMs));
  const vertexArray = createVAOFromBufferInfo(gl, program, buffers);
  return uniforms => {
    gl.useProgram(program.program);
    setUniforms(program, uniforms);
    gl.disable(gl.DEPTH_TEST);
    gl.bindVertexArray(vertexArray);
    gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, CORNERS, buffers.numElements);
    gl.bindVertexArray(null);
  };
}

/** The ground covered so far. The paths stay on the GPU, so a frame sends only the time, however many there are. */
export function addTrails({ map }: Stage): ReplayPart {
  let shown: Moment;
  let paint: ReturnType<typeof createPainter> | undefined;
  map.addLayer(
    {
      id: 'replay-trails',
      type: 'custom',
      render(gl, input) {
        paint ??= createPainter(gl, shown);
        paint({ ...projectionUniforms(map, input), now: shown.timeMs - shown.timeline.startMs });
      },
    },
    'replay',
  );
  const renewPainter = whenChanged<Moment['tornadoes']>(() => (paint = undefined));
  return moment => {
    renewPainter(moment.tornadoes);
    shown = moment;
  };
}
