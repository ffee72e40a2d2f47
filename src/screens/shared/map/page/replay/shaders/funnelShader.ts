/** The condensation funnel: lit from the clear slot, wrapped in rising bands of noise that also eat its edge. */
export const FUNNEL_SHADER = /* glsl */ `
const vec3 FUNNEL_SHADE = vec3(0.085, 0.105, 0.14);
const vec3 FUNNEL_LIT = vec3(0.62, 0.66, 0.72);

float funnelRadius(float height) {
  float drop = saturate(1.0 - height);
  return footRadius + flare * (33.0 * pow(1.0 - drop, 1.15) + 62.0 * exp(-8.5 * drop)) / 95.0;
}

vec4 funnel(vec2 p) {
  float radius = funnelRadius(p.y * 0.95);
  // The taper to its tip goes below the ground once the funnel is down.
  radius *= sqrt(saturate((p.y - mix(1.0, -0.5, reach)) / 0.35));
  float across = (p.x - axis(p.y)) / max(radius, 1e-4);
  if (abs(across) > 1.4 || p.y > 1.12) return vec4(0.0);

  float around = asin(across / 1.4) * 1.6;
  // A ring round the funnel bulges down when it is below the eye, and up when above.
  float height = p.y + cos(around) * radius * (horizon - p.y) * 0.55;
  vec2 wrap = vec2(around * (0.035 + radius * 0.2), height * 0.7 - around * radius * 0.2);
  float bands = noise(wrap - spin * vec2(0.13, 0.05));
  float wisps = noise(wrap * vec2(1.7, 2.9) - spin * vec2(0.36, 0.2));

  float edge = abs(across) + (0.3 * bands + 0.3 * wisps) * min(1.0, 0.12 / radius);
  float sunward = smoothstep(-0.45, 0.8, across + 0.7 * bands) * (1.0 - 0.45 * smoothstep(0.7, 1.05, edge));
  float light = (0.1 + 0.78 * sunward) * (1.0 + 0.55 * wisps) + 0.13 * bands + 0.08 * wisps;
  light *= 1.0 - smoothstep(0.62, 1.0, height + 0.15 * bands);
  vec3 colour = mix(FUNNEL_SHADE, FUNNEL_LIT, light);
  colour *= mix(vec3(0.86, 0.74, 0.62), vec3(1.0), smoothstep(0.0, 0.4, height));

  float ends = smoothstep(-0.02, 0.04, height) * (1.0 - smoothstep(0.88, 1.06, p.y + 0.1 * bands));
  return paint(colour, (1.0 - smoothstep(0.84, 1.06, edge)) * ends * min(1.0, 0.8 + vigour));
}
`;
