import { DEBRIS_SHADER } from './debrisShader';
import { FUNNEL_SHADER } from './funnelShader';
import { SKY_SHADER } from './skyShader';
import { VIEW_SHADER } from './viewShader';

/** The camera keeps the tornado at one spot, so the whole storm is painted in one pass. */
export const STORM_SHADER = /* glsl */ `${VIEW_SHADER}
uniform sampler2D noiseTexture;
uniform float spin, footRadius, flare, reach, sway, vigour;

float saturate(float value) { return clamp(value, 0.0, 1.0); }
float noise(vec2 at) { return textureLod(noiseTexture, at, 0.0).r; }
float scatter(vec2 cell) { return fract(texelFetch(noiseTexture, ivec2(cell) * 37 & 255, 0).r * 97.0); }

/** How far to the side the funnel's axis is at a height. The foot stays on the path. */
float axis(float height) {
  float wander = 0.62 * sin(height * 5.2 - spin * 0.5) + 0.2 * sin(height * 11.0 - spin * 0.9);
  return sway * (1.3 * height + wander * sin(saturate(height) * 3.14159));
}

${SKY_SHADER}
${FUNNEL_SHADER}
${DEBRIS_SHADER}

void main() {
  vec2 p = fromFoot();
  pixel = sky(p);
  if (p.y > horizon) {
    pixel = over(funnel(p), over(wallCloud(p), pixel));
  } else {
    pixel = over(wreckage(p, -1.0), over(dust(p, -1.0), over(groundShadow(p), pixel)));
    pixel = over(wreckage(p, 1.0), over(dust(p, 1.0), over(funnel(p), pixel)));
  }
}
`;
