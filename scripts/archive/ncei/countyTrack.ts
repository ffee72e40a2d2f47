import { distanceKm } from '../../../src/utils/geo/distance';
import { toPosition, type Position } from '../../../src/utils/geo/point';
import { simplifyLine } from '../../../src/utils/geo/simplifyLine';
import type { Report } from '../importers/report';
import { lengthOfKm } from '../surveys/pathMeasures';
import type { Chain } from './segment';

/** Older points are rounded to a minute of arc, so a smaller bend may not be one. */
const MIN_BEND_M = 1000;

/** A track this much longer than the recorded path runs through a mistyped point. */
const MAX_DETOUR = 1.25;

/** Where two counties disagree on the crossing, halfway between their points. */
function crossings(chain: Chain): Position[] {
  return chain.slice(1).flatMap(({ start }, before) => {
    const end = chain[before]?.end ?? start;
    return start && end ? [[(start.lon + end.lon) / 2, (start.lat + end.lat) / 2] satisfies Position] : [];
  });
}

/** The track through the tornado's county crossings. Nothing if they lie on the straight line. */
export function countyTrack({ start, end, lengthKm }: Report, chain: Chain): Partial<Report> {
  if (end === null || chain.length === 1) return {};
  const trackGeo = simplifyLine([toPosition(start), ...crossings(chain), toPosition(end)], MIN_BEND_M);
  const longestKm = MAX_DETOUR * Math.max(lengthKm ?? 0, distanceKm(start, end));
  if (trackGeo.length === 2 || lengthOfKm(trackGeo) > longestKm) return {};
  return { trackGeo, trackQuality: 'centerline', shapeSource: 'countySegments' };
}
