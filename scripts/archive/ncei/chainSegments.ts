import { distanceKm } from '../../../src/utils/geo/distance';
import { MINUTE_MS } from '../../../src/utils/time/durations';
import { gapCost, pairFinder, SAME_MOMENT, type PairingRule } from './pairing';
import { lastKnownMs, lastOf, type Chain, type Segment } from './segment';

/** Where a link is missing or points backwards, two segments must meet on the county line. */
const MEETING = { km: 0.1, ms: MINUTE_MS };

const CONTINUATION: PairingRule<Segment> = {
  window: from => [lastKnownMs(from) - SAME_MOMENT.ms, lastKnownMs(from) + SAME_MOMENT.ms],
  cost(from, to) {
    if (from.end === null || to.start === null || from.county === to.county) return null;
    const gapKm = distanceKm(from.end, to.start);
    const gapMs = Math.abs(to.startTimeMs - lastKnownMs(from));
    const limit = from.linkedCounty === to.county ? SAME_MOMENT : MEETING;
    return gapKm <= limit.km && gapMs <= limit.ms ? gapCost(gapKm, gapMs) : null;
  },
};

/** Joins county segments into tornadoes. Each segment is in exactly one chain, however its links loop or collide. */
export function chainSegments(segments: Segment[]): Chain[] {
  const chainOf = new Map<Segment, Chain>(segments.map(segment => [segment, [segment]]));
  for (const { from, to } of pairFinder(segments)(segments, CONTINUATION)) {
    const [earlier, later] = [chainOf.get(from), chainOf.get(to)];
    if (!earlier || earlier === later || lastOf(earlier) !== from || later?.[0] !== to) continue;
    earlier.push(...later);
    for (const segment of later) chainOf.set(segment, earlier);
  }
  return [...new Set(chainOf.values())];
}
