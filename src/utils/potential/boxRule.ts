import { airSubScores } from './airIngredients';
import type { Air } from './environment';
import { weightedSum } from './score';

const QUANTILE = 0.75;

/**
 * The cell that stands for the model cells around a place: the one at the upper quartile of threat.
 * The place's own cell will not do, as a simulated storm's rain erases its CAPE just when the threat peaks.
 */
export function representativeAir(cells: Air[]): Air | undefined {
  const ranked = cells
    .map(air => ({ air, threat: weightedSum(airSubScores(air)) }))
    .sort((a, b) => a.threat - b.threat);
  return ranked[Math.floor(QUANTILE * (ranked.length - 1))]?.air;
}
