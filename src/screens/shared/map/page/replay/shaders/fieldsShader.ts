import { VIEW_SHADER } from './viewShader';

/** A patchwork of fields between section roads, fixed to the ground. It stands for no real land. */
export const FIELDS_SHADER = /* glsl */ `${VIEW_SHADER}
const vec3 WOODS = vec3(0.13, 0.2, 0.12);
const vec3 PASTURE = vec3(0.27, 0.35, 0.19);
const vec3 STUBBLE = vec3(0.45, 0.41, 0.26);
const vec3 ROAD = vec3(0.6, 0.58, 0.48);

/** A value from 0 to 1 for each plot, where a section is divided into the given columns and rows. */
float plot(vec2 sections, vec2 plots) {
  vec3 seed = fract(floor(mod(sections, 256.0) * plots).xyx * vec3(0.1031, 0.1173, 0.0973));
  seed += dot(seed, seed.yzx + 31.7);
  return fract((seed.x + seed.y) * seed.z);
}

void main() {
  vec2 p = fromFoot();
  vec2 ahead = p * vec2(horizon, sqrt(1.0 + horizon * horizon)) / max(horizon - p.y, 1e-3);
  vec2 sections = footSections + turned(ahead, -bearing) * heightSections;
  vec2 blur = fwidth(sections);

  float quarter = plot(sections, vec2(2.0));
  vec2 plots = vec2(quarter < 0.6 ? 4.0 : 8.0, fract(quarter * 7.0) < 0.5 ? 4.0 : 6.0);
  float crop = 0.7 * plot(sections, plots) + 0.3 * quarter;
  vec3 colour = mix(mix(WOODS, PASTURE, smoothstep(0.05, 0.5, crop)), STUBBLE, smoothstep(0.5, 0.9, crop));
  colour *= 0.96 + 0.08 * plot(sections, plots.x > 4.0 ? vec2(48.0, 4.0) : vec2(4.0, 48.0));
  colour = mix(colour, PASTURE, smoothstep(0.15, 0.7, max(blur.x, blur.y)));

  vec2 road = (1.0 - smoothstep(vec2(0.0), 0.008 + blur, abs(fract(sections + 0.5) - 0.5))) * 0.016 / (0.016 + blur);
  pixel = vec4(mix(colour, ROAD, max(road.x, road.y)), 1.0);
}
`;
