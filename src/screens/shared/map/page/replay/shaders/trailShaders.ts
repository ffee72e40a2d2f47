const HEADER = /* glsl */ `#version 300 es
precision highp float;
`;

/** `from` and `to` are a Mercator position and the time it was reached. `pen` is a colour and a half width in pixels. */
const VERTEX = /* glsl */ `${HEADER}
uniform mat4 matrix;
uniform vec2 centre;
uniform float worldPx, now;
in vec3 from, to;
in vec4 pen;
out vec2 offsetPx;
out float lengthPx;
out vec4 ink;

void main() {
  vec2 leg = to.xy - from.xy;
  vec2 along = leg == vec2(0.0) ? vec2(1.0, 0.0) : normalize(leg * worldPx);
  float progress = now >= to.z ? 1.0 : max(now - from.z, 0.0) / max(to.z - from.z, 1.0);
  float marginPx = now < from.z ? 0.0 : pen.w + 1.0;
  ink = pen;
  lengthPx = length(leg * worldPx) * progress;
  offsetPx = vec2(gl_VertexID < 2 ? -marginPx : lengthPx + marginPx, gl_VertexID % 2 == 0 ? -marginPx : marginPx);
  vec2 corner = from.xy - centre + mat2(along, -along.y, along.x) * offsetPx / worldPx;
  gl_Position = matrix * vec4(corner, 0.0, 1.0);
}`;

const FRAGMENT = /* glsl */ `${HEADER}
in vec2 offsetPx;
in float lengthPx;
in vec4 ink;
out vec4 pixel;

void main() {
  float beyondPx = offsetPx.x - clamp(offsetPx.x, 0.0, lengthPx);
  float awayPx = length(vec2(beyondPx, offsetPx.y));
  pixel = vec4(ink.rgb, 1.0) * clamp((ink.w - awayPx) / fwidth(offsetPx.y) + 0.5, 0.0, 1.0);
}`;

export const TRAIL_SHADERS = [VERTEX, FRAGMENT];
