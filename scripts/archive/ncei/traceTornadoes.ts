import { distanceKm } from '../../../src/utils/geo/distance';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';
import type { Report } from '../importers/report';
import { SPC_OFFSET_MS } from '../importers/spc';
import { gapCost, pairFinder, SAME_MOMENT, type PairingRule } from './pairing';
import { lastKnownMs, lastOf, type Chain, type Segment } from './segment';

/** In these years SPC converted many times to Central twice, which moved them by up to two hours. */
const TWICE_CONVERTED = { fromMs: Date.UTC(1993, 0), toMs: Date.UTC(1996, 0), maxShiftMs: 2 * HOUR_MS };

/** Early segments were entered county by county, and meet only roughly. */
const ONWARD = { maxGapKm: 10, maxGapMs: 30 * MINUTE_MS, slowestKmh: 30 };
const ARRIVED_KM = 0.1;

/** Just enough to tell apart tornadoes that share a time and a point. */
const OTHER_RATING_COST = 0.1;

function mayBeTwiceConverted({ startTimeMs }: Report): boolean {
  return startTimeMs >= TWICE_CONVERTED.fromMs && startTimeMs < TWICE_CONVERTED.toMs;
}

/** What to add to SPC's time to undo a second conversion. Zero unless that brings it nearer to the segment's. */
export function clockCorrectionMs(report: Report, { startTimeMs, offsetMs }: Segment): number {
  const shiftMs = mayBeTwiceConverted(report) ? offsetMs - SPC_OFFSET_MS : 0;
  const gapMs = startTimeMs - report.startTimeMs;
  return Math.abs(gapMs - shiftMs) < Math.abs(gapMs) ? shiftMs : 0;
}

const TOUCHDOWN: PairingRule<Report> = {
  window(report) {
    const slackMs = SAME_MOMENT.ms + (mayBeTwiceConverted(report) ? TWICE_CONVERTED.maxShiftMs : 0);
    return [report.startTimeMs - slackMs, report.startTimeMs + slackMs];
  },
  cost(report, segment) {
    if (segment.start === null && segment.county !== report.site.county) return null;
    const gapKm = segment.start === null ? SAME_MOMENT.km : distanceKm(report.start, segment.start);
    const gapMs = segment.startTimeMs - report.startTimeMs - clockCorrectionMs(report, segment);
    if (gapKm > SAME_MOMENT.km || Math.abs(gapMs) > SAME_MOMENT.ms) return null;
    return gapCost(gapKm, gapMs) + (segment.rating === report.rating ? 0 : OTHER_RATING_COST);
  },
};

/** Pairs a tornado that has not reached its recorded end with the segment that takes it on from `last`. */
const NEXT_COUNTY: PairingRule<{ report: Report; chain: Chain; last: Segment }> = {
  window({ last }) {
    const endMs = last.endTimeMs ?? last.startTimeMs + ((last.lengthKm ?? 0) / ONWARD.slowestKmh) * HOUR_MS;
    return [last.startTimeMs, endMs + ONWARD.maxGapMs];
  },
  cost({ report: { start, end }, last }, next) {
    if (end === null || last.end === null || next.start === null) return null;
    const remainingKm = distanceKm(last.end, end);
    const gapKm = distanceKm(last.end, next.start);
    const isOnward = distanceKm(next.end ?? next.start, end) < distanceKm(last.start ?? start, end);
    const isPossible = remainingKm > ARRIVED_KM && gapKm < Math.min(remainingKm, ONWARD.maxGapKm) && isOnward;
    return isPossible ? gapCost(gapKm, next.startTimeMs - lastKnownMs(last)) : null;
  },
};

/** Finds the county segments of each SPC tornado, which no key joins: its touchdown, then county after county. */
export function traceTornadoes(reports: Report[], segments: Segment[]): Map<Report, Chain> {
  const findPairs = pairFinder(segments);
  const spare = new Set(segments);
  const chains = new Map<Report, Chain>();

  for (const { from, to } of findPairs(reports, TOUCHDOWN)) {
    if (!chains.has(from) && spare.delete(to)) chains.set(from, [to]);
  }
  for (let growing = chains; growing.size > 0;) {
    const fronts = [...growing].map(([report, chain]) => ({ report, chain, last: lastOf(chain) }));
    growing = new Map();
    for (const { from, to } of findPairs(fronts, NEXT_COUNTY)) {
      if (growing.has(from.report) || !spare.delete(to)) continue;
      from.chain.push(to);
      growing.set(from.report, from.chain);
    }
  }
  return chains;
}
