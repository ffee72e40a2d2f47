export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The value that lies `share` of the way from one to the other. */
export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Rises in a straight line from 0 at `zeroAt` to 1 at `oneAt`, either of which may be the larger. */
export function ramp(value: number, zeroAt: number, oneAt: number): number {
  const fraction = (value - zeroAt) / (oneAt - zeroAt);
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}
