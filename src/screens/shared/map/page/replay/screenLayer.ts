import type { CustomLayerInterface } from 'maplibre-gl';
import { createProgramInfo, setUniforms, type ProgramInfo } from 'twgl.js';

const COVERING_TRIANGLE = /* glsl */ `#version 300 es
void main() {
  gl_Position = vec4(gl_VertexID == 1 ? 3.0 : -1.0, gl_VertexID == 2 ? 3.0 : -1.0, 0.0, 1.0);
}`;

/** Runs a fragment shader over the whole screen. While `uniformsFor` gives null it draws, and compiles, nothing. */
export function screenLayer(
  id: string,
  shader: string,
  uniformsFor: (gl: WebGL2RenderingContext) => object | null,
): CustomLayerInterface {
  let program: ProgramInfo | undefined;
  return {
    id,
    type: 'custom',
    render(gl) {
      const uniforms = uniformsFor(gl);
      if (!uniforms) return;
      program ??= createProgramInfo(gl, [COVERING_TRIANGLE, shader]);
      gl.useProgram(program.program);
      setUniforms(program, uniforms);
      gl.disable(gl.DEPTH_TEST);
      gl.drawArrays(gl.TRIANGLES, 0, 3);
    },
  };
}
