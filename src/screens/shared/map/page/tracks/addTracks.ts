import type { CustomLayerInterface } from 'maplibre-gl';
import {
  createAttribsFromArrays,
  createProgramInfo,
  drawBufferInfo,
  setBuffersAndAttributes,
  setUniforms,
  type BufferInfo,
  type ProgramInfo,
} from 'twgl.js';
import type { TrackGroup } from '../../../../../utils/tornadoes/trackSet';
import { projectionUniforms } from '../gl';
import type { PageState, Stage } from '../stage';
import { LEG_KINDS, legsOf, NUMBERS_PER_LEG, verticesOf, type LegKind } from './trackLegs';
import { trackPen } from './trackPen';
import { TRACK_SHADERS } from './trackShaders';

interface Batch {
  level: TrackGroup['level'];
  kind: LegKind;
  buffers: BufferInfo;
}

function upload(gl: WebGL2RenderingContext, { level, paths }: TrackGroup): Batch[] {
  const legs = legsOf(paths);
  return LEG_KINDS.filter(kind => legs[kind].length > 0).map(kind => {
    const leg = { numComponents: NUMBERS_PER_LEG, data: verticesOf(legs[kind]) };
    // Left to count the vertices itself, twgl would wait for the GPU.
    const numElements = leg.data.length / NUMBERS_PER_LEG;
    return { level, kind, buffers: { numElements, attribs: createAttribsFromArrays(gl, { leg }) } };
  });
}

/** Draws straight from the GPU. As GeoJSON, the whole archive would be cut into tiles again at every zoom. */
export function addTracks({ map, state, watch }: Stage): void {
  let program: ProgramInfo | undefined;
  let uploaded: PageState['tracks'];
  let batches: Batch[] = [];

  function renewBatches(gl: WebGL2RenderingContext): void {
    batches.forEach(({ buffers }) => gl.deleteBuffer(buffers.attribs?.leg?.buffer ?? null));
    uploaded = state.tracks;
    batches = uploaded?.flatMap(group => upload(gl, group)) ?? [];
  }

  const layer: CustomLayerInterface = {
    id: 'track-legs',
    type: 'custom',
    render(gl, input) {
      program ??= createProgramInfo(gl, TRACK_SHADERS);
      if (uploaded !== state.tracks) renewBatches(gl);
      gl.useProgram(program.program);
      gl.disable(gl.DEPTH_TEST);
      setUniforms(program, projectionUniforms(map, input));
      for (const { level, kind, buffers } of batches) {
        setUniforms(program, trackPen(level, kind, map.getZoom(), state.look));
        setBuffersAndAttributes(gl, program, buffers);
        drawBufferInfo(gl, buffers);
      }
    },
  };

  watch(['tracks', 'look'], ({ tracks }) => {
    if (tracks && !map.getLayer(layer.id)) map.addLayer(layer, 'tracks');
    map.triggerRepaint();
  });
}
