const HEADER = /* glsl */ `#version 300 es
precision highp float;
uniform float radiusPx, pixelRatio;
`;

/** `leg` holds the Mercator positions of both ends. One triangle covers it, which is half the work of a box. */
const VERTEX = /* glsl */ `${HEADER}
uniform mat4 matrix;
uniform vec2 centre;
uniform float worldPx;
in vec4 leg;
out vec2 offsetPx;
out float lengthPx;

void main() {
  vec2 legPx = (leg.zw - leg.xy) * worldPx;
  lengthPx = length(legPx);
  vec2 along = lengthPx == 0.0 ? vec2(1.0, 0.0) : legPx / lengthPx;
  int corner = gl_VertexID % 3;
  float marginPx = radiusPx + 0.5 / pixelRatio;
  vec2 boxPx = vec2(lengthPx, 0.0) + 2.0 * marginPx;
  offsetPx = 2.0 * boxPx * vec2(corner == 1, corner == 2) - marginPx;
  gl_Position = matrix * vec4(leg.xy - centre + mat2(along, -along.y, along.x) * offsetPx / worldPx, 0.0, 1.0);
}`;

const FRAGMENT = /* glsl */ `${HEADER}
uniform vec3 color;
uniform float opacity;
uniform bool isJoined;
in vec2 offsetPx;
in float lengthPx;
out vec4 pixel;

float inkOfPenAt(float alongPx) {
  return opacity * clamp((radiusPx - distance(offsetPx, vec2(alongPx, 0.0))) * pixelRatio + 0.5, 0.0, 1.0);
}

void main() {
  // The leg before has inked the joint, so this one only tops it up. A full second coat would show as a bead.
  float laid = isJoined ? inkOfPenAt(0.0) : 0.0;
  float wanted = inkOfPenAt(clamp(offsetPx.x, 0.0, lengthPx));
  pixel = vec4(color, 1.0) * (laid < 1.0 ? (wanted - laid) / (1.0 - laid) : 0.0);
}`;

export const TRACK_SHADERS = [VERTEX, FRAGMENT];
