import type { ModelName } from './modelHour';
import type { EnvironmentScore } from './score';

export type Coverage = 'full' | 'regional' | 'global';

const MODEL_COVERAGE: Record<ModelName, Coverage> = {
  hrrr: 'full',
  rdps: 'regional',
  gfs: 'global',
  gdps: 'global',
};

const ONE_LEVEL_DOWN: Record<Coverage, Coverage> = { full: 'regional', regional: 'global', global: 'global' };

/** A missing ingredient costs a level. Where no reports are published, the model's level already allows for that. */
export function coverageOf(
  model: ModelName,
  { lift, reports }: EnvironmentScore['subScores'],
  expectsReports: boolean,
): Coverage {
  const isIncomplete = lift === null || (expectsReports && reports === null);
  return isIncomplete ? ONE_LEVEL_DOWN[MODEL_COVERAGE[model]] : MODEL_COVERAGE[model];
}
