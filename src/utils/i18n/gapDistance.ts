import type { Quantity } from './measureFormat';
import type { Wording } from './wording';

/** A short gap keeps a decimal, and is never rounded to nothing. */
export function gapDistance({ format }: Wording, distanceKm: number): Quantity {
  return format.distance(Math.max(distanceKm, 0.1), distanceKm < 2 ? 1 : 0);
}
