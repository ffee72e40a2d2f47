/** The dust and wreckage round the foot. `side` is 1 for the half in front of the funnel, and -1 behind. */
export const DEBRIS_SHADER = /* glsl */ `
const vec3 DUST_SHADE = vec3(0.15, 0.125, 0.11);
const vec3 DUST_LIT = vec3(0.6, 0.52, 0.43);

vec2 debrisSize() {
  return vec2(0.07 + 0.08 * vigour + 1.45 * footRadius, 0.06 + 0.09 * vigour + 0.36 * footRadius);
}

vec4 groundShadow(vec2 p) {
  vec2 q = p / debrisSize() + vec2(0.45, 0.3);
  return paint(vec3(0.01), 0.55 * exp(-dot(q, q) * 0.7));
}

vec4 dust(vec2 p, float side) {
  vec2 q = p / debrisSize() - vec2(0.0, 0.2 - 0.26 * side);
  q.y *= (1.05 + 0.25 * side) * (q.y < 0.0 ? 1.5 : 0.8);
  if (length(q) > 1.6) return vec4(0.0);
  vec2 churn = vec2(asin(q.x / 1.6) * (0.3 + footRadius * 1.6), p.y * 1.05) - spin * vec2(0.14 * side, 0.05) + side * 0.3;
  float puff = noise(churn);
  float relief = puff - noise(churn + vec2(0.016, 0.022));
  float light = 0.42 + 0.2 * q.x + 0.16 * q.y + 0.35 * puff + 0.7 * relief;
  float density = 1.0 - smoothstep(0.35, 1.15, length(q) - 0.85 * puff);
  return paint(mix(DUST_SHADE, DUST_LIT, saturate(light)), density * (0.5 + 0.42 * vigour));
}

vec4 wreckage(vec2 p, float side) {
  vec2 size = debrisSize();
  vec2 q = p / size;
  float across = q.x / (0.8 + 0.15 * q.y);
  if (abs(across) > 1.0 || abs(q.y - 0.6) > 1.0) return vec4(0.0);
  float around = asin(across);
  float lane = (p.y + side * cos(around) * size.x * 0.25 - spin * 0.03) * 60.0;
  float pace = 1.0 + scatter(vec2(floor(lane), side));
  vec2 cell = vec2((around - side * spin * pace) * size.x * 44.0, lane);
  float chance = scatter(floor(cell));
  vec2 shard = turned(fract(cell) - 0.5, chance * 90.0 + spin * 5.0) * vec2(1.0, 1.7);
  float isThere = step(chance, 0.2 * vigour * (1.0 - abs(q.y - 0.6)));
  return paint(DUST_SHADE * 0.5, isThere * (1.0 - smoothstep(0.1, 0.24 + chance, length(shard))));
}
`;
