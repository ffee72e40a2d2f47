/** The start of each shader that paints the flyover across the screen. */
export const VIEW_SHADER = /* glsl */ `#version 300 es
precision highp float;

uniform vec2 footPx, footSections;
uniform float heightPx, heightSections, horizon, bearing;
out vec4 pixel;

/** This pixel's place, in funnel heights from the funnel's foot, with y up. */
vec2 fromFoot() { return (gl_FragCoord.xy - footPx) / heightPx; }
vec2 turned(vec2 v, float angle) { return mat2(cos(angle), sin(angle), -sin(angle), cos(angle)) * v; }
`;
