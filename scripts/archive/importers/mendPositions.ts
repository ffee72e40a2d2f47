import { distanceToAreaKm } from '../../../src/utils/geo/area';
import { boundsOf } from '../../../src/utils/geo/bounds';
import { distanceKm } from '../../../src/utils/geo/distance';
import type { Point, Polygon } from '../../../src/utils/geo/point';
import type { Tally } from '../Tally';
import { pointAt } from './measures';
import type { IdentifiedReport, Report } from './report';
import { COUNTY_AREAS, US_STATES } from './usAtlas';

/** Further outside its state than any waterspout that came ashore. */
const MISPLACED_KM = 50;

/** Covers the rounding of early positions and lengths. */
const END_SLACK_KM = 10;

const NO_PATH = { end: null, trackGeo: null, trackQuality: 'endpoints', shapeSource: null } as const;

function middleOf(area: Polygon[]): Point {
  const [west, south, east, north] = boundsOf(area.flat(2));
  return pointAt((south + north) / 2, (west + east) / 2);
}

const COUNTY_MIDDLES = new Map([...COUNTY_AREAS].map(([county, area]) => [county, middleOf(area)]));

/** The middle of the county on record, if a mistyped digit has put the touchdown far outside its state. */
function replacementStart({ start, site: { region, county } }: Report): Point | null {
  const middle = county ? COUNTY_MIDDLES.get(county) : undefined;
  if (middle === undefined || distanceKm(start, middle) <= MISPLACED_KM) return null;
  const state = US_STATES.get(region);
  return state && distanceToAreaKm(start, state.area) > MISPLACED_KM ? middle : null;
}

export function hasImpossibleEnd({ start, end, lengthKm }: Report): boolean {
  return end !== null && distanceKm(start, end) > 2 * (lengthKm ?? 0) + END_SLACK_KM;
}

/** Keeps a U.S. tornado's mistyped position from drawing it over towns that it never came near. */
export function mendPositions(report: IdentifiedReport, tally: Tally): IdentifiedReport {
  const start = replacementStart(report);
  if (start !== null) {
    tally.add('Touchdowns far outside their state, moved to their county');
    return { ...report, ...NO_PATH, start, isStartEstimated: true };
  }
  if (hasImpossibleEnd(report)) {
    tally.add('End points too far away for the path, left out');
    return { ...report, ...NO_PATH };
  }
  // An end that repeats the start is the agencies' way of giving none.
  return report.end && distanceKm(report.start, report.end) === 0 ? { ...report, ...NO_PATH } : report;
}
