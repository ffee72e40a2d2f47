import { distanceToPathKm } from '../geo/distance';
import type { Position } from '../geo/point';
import { COUNTRIES, type Country, type Locality } from '../places/place';

// prettier-ignore
const BORDERS: Position[][] = [
  // From the Pacific to the Bay of Fundy.
  [
    [-125, 48.5], [-123.4, 48.25], [-123.1, 49], [-95.15, 49], [-95.1, 49.35], [-94.6, 48.7], [-93, 48.6],
    [-91.5, 48.1], [-89.4, 48], [-88.4, 48.3], [-84.85, 46.9], [-84.1, 46.2], [-82.5, 45.35], [-82.1, 43.6],
    [-82.55, 42.6], [-83.15, 42.2], [-82.7, 41.7], [-79, 42.8], [-79.2, 43.45], [-78.7, 43.65], [-76.8, 43.65],
    [-76.4, 44.1], [-74.9, 45], [-71.5, 45], [-70.4, 45.7], [-70, 46.7], [-69.2, 47.45], [-67.8, 47.1],
    [-67.8, 45.7], [-66.9, 44.8], [-67.3, 44.2],
  ],
  // Alaska, from the Beaufort Sea to Dixon Entrance.
  [
    [-141, 70], [-141, 60.3], [-139.1, 60.3], [-137.5, 58.9], [-135.5, 59.8], [-133.4, 58.4], [-131.8, 56.6],
    [-130, 56], [-130.1, 55.2], [-130.7, 54.7], [-133.2, 54.6],
  ],
];

/** How far the real border may stray from these lines. */
const BORDER_SLACK_KM = 40;

/** The countries whose agency may have a warning within `radiusKm` of a place. */
export function agenciesNear(place: Locality, radiusKm: number): readonly Country[] {
  const isNearBorder = BORDERS.some(line => distanceToPathKm(place, line) <= radiusKm + BORDER_SLACK_KM);
  return isNearBorder ? COUNTRIES : [place.country];
}
