import { VIEW_SHADER } from './viewShader';

/** The storm's gloom, and the haze that fills the gap between the far edge of the map and the horizon. */
export const HAZE_SHADER = /* glsl */ `${VIEW_SHADER}
const vec3 GLOOM = vec3(0.02, 0.035, 0.06);
const vec3 FAR_LAND = vec3(0.23, 0.27, 0.2);

void main() {
  vec2 p = fromFoot();
  float below = max(horizon - p.y, 0.0);
  vec3 land = FAR_LAND * mix(0.6, 1.0, daylight);
  vec4 haze = paint(mix(land, horizonGlow(p.x), 0.16 + 0.7 * exp(-below * 24.0)), exp(min(0.09 - below, 0.0) * 13.0));
  pixel = over(haze, paint(GLOOM, mix(0.34, 0.0, daylight) + 0.3 * smoothstep(0.4, 1.2, below)));
}
`;
