import type { ModelName } from './modelHour';
import type { SubScores } from './score';

export type Coverage = 'full' | 'regional' | 'global';

const MODEL_COVERAGE: Record<ModelName, Coverage> = {
  hrrr: 'full',
  rdps: 'regional',
  gfs: 'global',
  gdps: 'global',
};

const ONE_LEVEL_DOWN: Record<Coverage, Coverage> = { full: 'regional', regional: 'global', global: 'global' };

/** Where no reports are published, the model's level already allows for their absence. */
export function lacksIngredient({ reports, ...others }: SubScores, expectsReports: boolean): boolean {
  return Object.values(others).includes(null) || (expectsReports && reports === null);
}

export function coverageOf(model: ModelName, isIncomplete: boolean): Coverage {
  return isIncomplete ? ONE_LEVEL_DOWN[MODEL_COVERAGE[model]] : MODEL_COVERAGE[model];
}
