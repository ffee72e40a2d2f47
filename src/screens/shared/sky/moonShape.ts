/**
 * The SVG path of the moon's lit part, about its centre. `phase` runs from 0 (new) through 0.5 (full)
 * to 1. One edge is the rim, on the right while waxing; the other is the shadow's half-ellipse.
 */
export function litMoonPath(phase: number, radius: number): string {
  const isWaxing = phase < 0.5;
  const shadowEdge = Math.cos(2 * Math.PI * phase);
  const isGibbous = shadowEdge < 0;
  const rim = `A${radius} ${radius} 0 0 ${Number(isWaxing)} 0 ${radius}`;
  const shadow = `A${(radius * Math.abs(shadowEdge)).toFixed(1)} ${radius} 0 0 ${Number(isWaxing === isGibbous)} 0 ${-radius}`;
  return `M0 ${-radius}${rim}${shadow}Z`;
}
