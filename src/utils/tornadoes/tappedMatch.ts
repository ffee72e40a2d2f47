import type { Circle } from '../geo/circle';
import type { Matches } from './catalogue/matches';
import { ratingLevel } from './rating';

/** Each step of rating counts as being nearer by this share of the finger's reach. */
const LEAD_PER_LEVEL = 0.1;

/**
 * The index of the match that a tap means, if any lies within its reach. Strong tracks are drawn
 * wider and on top, so they win over the weak ones that they hide.
 */
export function tappedMatch(matches: Matches, reach: Circle): number | undefined {
  const ratings = matches.column('rating');
  const gapsKm = matches
    .distancesKm(reach)
    .map((km, index) =>
      km === Infinity
        ? km
        : km - (ratingLevel(ratings[index] ?? 'EFU') ?? 0) * LEAD_PER_LEVEL * reach.radiusKm,
    );
  const leastKm = gapsKm.reduce((least, km) => Math.min(least, km), Infinity);
  return leastKm === Infinity ? undefined : gapsKm.indexOf(leastKm);
}
