import { MINUTE_MS } from '../../../src/utils/time/durations';
import { indexByStartTime } from '../grouping';
import type { Segment } from './segment';

/** How far apart two records of one moment in a tornado's life may be. */
export const SAME_MOMENT = { km: 5, ms: 10 * MINUTE_MS };

interface Pairing<From> {
  from: From;
  to: Segment;
}

export interface PairingRule<From> {
  /** The span in which a segment must start. */
  window(from: From): [earliestMs: number, latestMs: number];
  /** Lower is likelier. Null rules the pair out. */
  cost(from: From, to: Segment): number | null;
}

export function gapCost(gapKm: number, gapMs: number): number {
  return gapKm + Math.abs(gapMs) / SAME_MOMENT.ms;
}

/** Makes a search for possible pairs, likeliest first. Taking turns instead would mix tornadoes up on outbreak days. */
export function pairFinder(
  segments: Segment[],
): <From>(all: From[], rule: PairingRule<From>) => Pairing<From>[] {
  const startingIn = indexByStartTime(segments);
  return (all, rule) =>
    all
      .flatMap(from =>
        startingIn(...rule.window(from)).flatMap(to => {
          const cost = rule.cost(from, to);
          return cost === null ? [] : { from, to, cost };
        }),
      )
      .sort((a, b) => a.cost - b.cost);
}
