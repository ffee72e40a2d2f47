/** The storm's base, the rain and the clear slot under it, and the wall cloud. */
export const SKY_SHADER = /* glsl */ `
const vec3 CLOUD_DARK = vec3(0.055, 0.08, 0.11);
const vec3 CLOUD_LIT = vec3(0.27, 0.33, 0.39);

vec4 sky(vec2 p) {
  float above = p.y - horizon;
  if (above < -0.01) return vec4(0.0);
  vec2 ceiling = turned(vec2(p.x, 1.3) / (above + 0.1), -bearing) * 0.13 + footSections / 64.0;
  float billow = noise(ceiling);
  float relief = billow - noise(ceiling + turned(vec2(0.004, 0.012), -bearing));
  vec3 cloud = mix(CLOUD_DARK, CLOUD_LIT, saturate(0.62 - 0.5 * above + 0.4 * billow + 1.1 * relief));

  float shafts = noise(vec2((p.x + 0.25 * above) * 0.7, above * 0.04 + spin * 0.004));
  vec3 glow = horizonGlow(p.x + 0.3 * shafts * smoothstep(0.0, 0.1, above) * saturate(0.4 - p.x));
  float cover = smoothstep(0.02, 0.5, above + billow * min(above * 1.3, 0.3));
  return paint(mix(glow, cloud, cover), smoothstep(-0.01, 0.008, above));
}

/** One turning tier of the wall cloud, seen from below. */
vec4 cloudDisc(vec2 p, float height, float radius, float turnRate) {
  vec2 q = (p - vec2(axis(1.0), height)) / vec2(radius, 0.07 + radius * 0.17);
  float r = length(q);
  if (r > 1.3) return vec4(0.0);
  float angle = spin * turnRate + r * 1.5;
  vec2 swirl = turned(q, angle) * 0.36 + height;
  float billow = noise(swirl);
  float relief = billow - noise(swirl + turned(vec2(0.012, 0.022), angle));
  float rim = r + 0.42 * billow;
  float light = 0.1 + 0.22 * billow + 0.75 * relief + smoothstep(0.55, 1.0, rim) * (0.27 + 0.2 * q.x + 0.14 * q.y);
  return paint(mix(CLOUD_DARK, CLOUD_LIT, light), 1.0 - smoothstep(0.9, 1.02, rim));
}

vec4 wallCloud(vec2 p) {
  float radius = 0.3 + 0.7 * (footRadius + flare);
  vec4 upper = over(cloudDisc(p, 1.17, radius + 0.27, 0.09), cloudDisc(p, 1.35, radius + 0.68, 0.04));
  return over(cloudDisc(p, 1.04, radius, 0.18), upper);
}
`;
