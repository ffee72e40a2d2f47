/** Rises in a straight line from 0 at `zeroAt` to 1 at `oneAt`, either of which may be the larger. */
export function ramp(value: number, zeroAt: number, oneAt: number): number {
  const fraction = (value - zeroAt) / (oneAt - zeroAt);
  return fraction > 0 ? Math.min(fraction, 1) : 0;
}
