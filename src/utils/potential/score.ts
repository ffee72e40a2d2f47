import { clamp } from '../numbers/interpolation';
import { airSubScores } from './airIngredients';
import type { Environment } from './environment';
import { isKnown } from './isKnown';
import { strongestLift } from './lift';
import { weighReports } from './weighReports';

export const INGREDIENT_KEYS = ['instability', 'shear', 'moisture', 'lift', 'reports'] as const;

export type IngredientKey = (typeof INGREDIENT_KEYS)[number];

export const WEIGHTS: Record<IngredientKey, number> = {
  instability: 0.3,
  shear: 0.3,
  moisture: 0.2,
  lift: 0.1,
  reports: 0.1,
};

/** Each from 0 to 1, or null for a missing ingredient. */
export type SubScores = Record<IngredientKey, number | null>;

interface EnvironmentScore {
  /** An integer from 1 to 10. */
  score: number;
  unrounded: number;
  subScores: SubScores;
}

/** Σ weight × sub-score. The others share a missing ingredient's weight in proportion. */
export function weightedSum(subScores: Partial<SubScores>): number {
  let sum = 0;
  let missingWeight = 0;
  for (const key of INGREDIENT_KEYS) {
    const sub = subScores[key];
    if (isKnown(sub)) sum += WEIGHTS[key] * sub;
    else missingWeight += WEIGHTS[key];
  }
  return sum === 0 ? 0 : sum / (1 - missingWeight);
}

export function scoreEnvironment(inputs: Environment): EnvironmentScore {
  const subScores = {
    ...airSubScores(inputs),
    lift: strongestLift(inputs)?.sub ?? null,
    reports: inputs.reports ? (weighReports(inputs.reports)[0]?.sub ?? 0) : null,
  };
  const unrounded = 1 + 9 * weightedSum(subScores);
  return { score: clamp(Math.round(unrounded), 1, 10), unrounded, subScores };
}
