import { distanceKm } from '../../../src/utils/geo/distance';
import { toPoint, type Position } from '../../../src/utils/geo/point';
import { HOUR_MS } from '../../../src/utils/time/durations';
import { tornadoPath } from '../../../src/utils/tornadoes/tornadoPath';
import { clocksAgree, matchCost, type FindTornadoes } from './nearbyTornadoes';
import { endsOf, lengthOfKm, meanDistanceKm } from './pathMeasures';
import type { Surveyable, SurveyLine } from './surveyShape';

/** How far a line's ends may lie from the recorded ones: in km, or as a share of the length if that is more. */
const END_GAP = { onTime: { km: 3, share: 0.15 }, offTime: { km: 1, share: 0.1 } };

/** What a line must do to pass for one stretch of a long track. */
const STRETCH = {
  minTrackKm: 8,
  minShare: 0.15,
  maxOffsetKm: 2,
  earliestMs: -HOUR_MS,
  latestMs: 3 * HOUR_MS,
};

/** Ranks a pairing, lower being likelier, or rules it out with null. */
type Rank = (line: SurveyLine, tornado: Surveyable) => number | null;

function meanEndGapKm(from: Position, to: Position, { start, end }: Surveyable): number {
  return (distanceKm(toPoint(from), start) + distanceKm(toPoint(to), end ?? start)) / 2;
}

const rankAsWholeTrack: Rank = ({ path, timeMs }, tornado) => {
  const { km, share } = END_GAP[clocksAgree(tornado, timeMs) ? 'onTime' : 'offTime'];
  const [first, last] = endsOf(path);
  const gapKm = Math.min(meanEndGapKm(first, last, tornado), meanEndGapKm(last, first, tornado));
  return gapKm <= Math.max(km, share * (tornado.lengthKm ?? 0)) ? matchCost(tornado, timeMs, gapKm) : null;
};

const rankAsStretch: Rank = ({ path, timeMs }, tornado) => {
  const trackKm = tornado.lengthKm ?? 0;
  const delayMs = timeMs - tornado.startTimeMs;
  if (delayMs < STRETCH.earliestMs || delayMs > STRETCH.latestMs) return null;
  if (trackKm < STRETCH.minTrackKm || lengthOfKm(path) < STRETCH.minShare * trackKm) return null;
  const offsetKm = Math.min(
    meanDistanceKm(path, tornadoPath(tornado)),
    meanDistanceKm(path, tornadoPath({ ...tornado, trackGeo: null })),
  );
  return offsetKm <= STRETCH.maxOffsetKm ? offsetKm : null;
};

/**
 * Each tornado's survey: one line for the whole track, else any number for stretches of it. No key
 * joins the two, so all pairs are ranked first: tornadoes taking turns would steal lines on outbreak days.
 */
export function matchLines<Tornado extends Surveyable>(
  lines: SurveyLine[],
  findTornadoes: FindTornadoes<Tornado>,
): Map<Tornado, SurveyLine[]> {
  const spare = new Set(lines);
  const matches = new Map<Tornado, SurveyLine[]>();

  const openPairs = (rankOf: Rank): { line: SurveyLine; tornado: Tornado }[] =>
    [...spare]
      .flatMap(line =>
        findTornadoes(line.timeMs, endsOf(line.path)[0]).flatMap(tornado => {
          const rank = matches.has(tornado) ? null : rankOf(line, tornado);
          return rank === null ? [] : { line, tornado, rank };
        }),
      )
      .sort((a, b) => a.rank - b.rank);

  for (const { line, tornado } of openPairs(rankAsWholeTrack)) {
    if (!matches.has(tornado) && spare.delete(line)) matches.set(tornado, [line]);
  }
  for (const { line, tornado } of openPairs(rankAsStretch)) {
    if (spare.delete(line)) matches.set(tornado, [...(matches.get(tornado) ?? []), line]);
  }
  return matches;
}
