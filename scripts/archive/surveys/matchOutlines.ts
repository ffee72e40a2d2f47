import type { Position } from '../../../src/utils/geo/point';
import { tornadoPath } from '../../../src/utils/tornadoes/tornadoPath';
import { groupBy } from '../grouping';
import { clocksAgree, matchCost, type FindTornadoes } from './nearbyTornadoes';
import { endsOf, meanDistanceKm } from './pathMeasures';
import type { Surveyable, SurveyOutline } from './surveyShape';

const SAMPLE_SIZE = 16;
const SURVEYED_REACH_KM = 1.5;

/** A real path strays from the straight line between its ends, and a long one strays further. */
const UNSURVEYED_REACH = { share: 0.2, minKm: 1, minOnTimeKm: 3, maxKm: 10 };

function unsurveyedReachKm(tornado: Surveyable, timeMs: number): number {
  const { share, minKm, minOnTimeKm, maxKm } = UNSURVEYED_REACH;
  const floorKm = clocksAgree(tornado, timeMs) ? minOnTimeKm : minKm;
  return Math.min(Math.max(share * (tornado.lengthKm ?? 0), floorKm), maxKm);
}

/**
 * Gives each outline to the surveyed path that it hugs, else to the likeliest tornado without one.
 * It goes by the mean distance of the vertices: a derecho's outline touches many a track.
 */
export function matchOutlines<Tornado extends Surveyable>(
  outlines: SurveyOutline[],
  findTornadoes: FindTornadoes<Tornado>,
  surveyedPathOf: (tornado: Tornado) => Position[] | undefined,
): Map<Tornado, SurveyOutline[]> {
  function ownerOf({ area, timeMs }: SurveyOutline): Tornado | undefined {
    const vertices = area
      .flat(2)
      .filter((_, index, all) => index % Math.ceil(all.length / SAMPLE_SIZE) === 0);
    const claims = findTornadoes(timeMs, endsOf(vertices)[0]).flatMap(tornado => {
      const surveyed = surveyedPathOf(tornado);
      const gapKm = meanDistanceKm(vertices, surveyed ?? tornadoPath(tornado));
      const claim = surveyed
        ? { tier: 0, cost: gapKm, reachKm: Math.max(SURVEYED_REACH_KM, (tornado.widthM ?? 0) / 1000) }
        : { tier: 1, cost: matchCost(tornado, timeMs, gapKm), reachKm: unsurveyedReachKm(tornado, timeMs) };
      return gapKm <= claim.reachKm ? { tornado, ...claim } : [];
    });
    return claims.sort((a, b) => a.tier - b.tier || a.cost - b.cost)[0]?.tornado;
  }

  return groupBy(outlines, ownerOf);
}
