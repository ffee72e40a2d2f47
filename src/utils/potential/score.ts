import { airSubScores } from './airIngredients';
import type { Environment } from './environment';
import { strongestLift } from './lift';
import { weighReports } from './reports';

export const INGREDIENT_KEYS = ['instability', 'shear', 'moisture', 'lift', 'reports'] as const;

export type IngredientKey = (typeof INGREDIENT_KEYS)[number];

export const WEIGHTS: Record<IngredientKey, number> = {
  instability: 0.3,
  shear: 0.3,
  moisture: 0.2,
  lift: 0.1,
  reports: 0.1,
};

export interface EnvironmentScore {
  /** An integer from 1 to 10. */
  score: number;
  unrounded: number;
  /** Each from 0 to 1, or null for a missing ingredient. */
  subScores: Record<IngredientKey, number | null>;
}

/** 1 + 9 × Σ weight × sub-score, rounded. The others share a missing ingredient's weight in proportion. */
export function scoreEnvironment(inputs: Environment): EnvironmentScore {
  const subScores = {
    ...airSubScores(inputs),
    lift: strongestLift(inputs)?.sub ?? null,
    reports: inputs.reports ? (weighReports(inputs.reports)[0]?.sub ?? 0) : null,
  };
  let sum = 0;
  let missingWeight = 0;
  for (const key of INGREDIENT_KEYS) {
    const sub = subScores[key];
    if (sub === null) missingWeight += WEIGHTS[key];
    else sum += WEIGHTS[key] * sub;
  }
  const unrounded = 1 + (9 * sum) / (1 - missingWeight);
  return { score: Math.min(Math.max(Math.round(unrounded), 1), 10), unrounded, subScores };
}
