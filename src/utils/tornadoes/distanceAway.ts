import type { Wording } from '../i18n/wording';

/** "2.4 mi away". No path is known well enough to be called 0.0 away. */
export function distanceAway({ t, format }: Wording, km: number): string {
  const { value, unit } = format.distance(km, 1);
  return t(Number(value) === 0 ? 'story:veryClose' : 'story:away', { value, unit });
}
