/** The start of each shader that paints the flyover across the screen. Colours are premultiplied. */
export const VIEW_SHADER = /* glsl */ `#version 300 es
precision highp float;

uniform vec2 footPx, footSections;
uniform float heightPx, heightSections, horizon, bearing, daylight;
out vec4 pixel;

/** This pixel's place, in funnel heights from the funnel's foot, with y up. */
vec2 fromFoot() { return (gl_FragCoord.xy - footPx) / heightPx; }
vec2 turned(vec2 v, float angle) { return mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * v; }
vec4 over(vec4 front, vec4 back) { return front + back * (1.0 - front.a); }

/** At night every colour turns dim and blue. */
vec4 paint(vec3 colour, float opacity) {
  return vec4(colour * mix(vec3(0.5, 0.59, 0.74), vec3(1.0), daylight), 1.0) * opacity;
}

/** From rain on the left to the clear slot on the right. */
vec3 horizonGlow(float x) {
  return mix(vec3(0.22, 0.3, 0.36), vec3(0.8, 0.82, 0.73), smoothstep(-1.1, 0.8, x));
}
`;
