import type { NearbyWarning } from '../alerts/alertSummary';
import type { Coverage } from './modelCoverage';
import type { ModelHour } from './modelHour';
import type { IngredientKey } from './score';

export interface Ingredient {
  key: IngredientKey;
  /** In the user's units, ready to show. */
  value: string;
  unit: string;
  /** From 0 to 1, or null when its source is missing. */
  sub: number | null;
  text: string;
}

/** An hour that only a tornado warning speaks for has no model, no coverage and no ingredients. */
export interface HourScore {
  startMs: number;
  score: number;
  coverage: Coverage | null;
  /** An ingredient is missing, which puts `coverage` a level under the model's own. */
  isIncomplete: boolean;
  ingredients: Ingredient[];
  run: Pick<ModelHour, 'model' | 'runMs'> | null;
  /** The tornado warning that holds the score at 8 or more. */
  floor: NearbyWarning | null;
}

/** The score now, with the hours ahead. */
export interface PotentialScore extends HourScore {
  placeId: string;
  /** When its model data was fetched. */
  computedAtMs: number;
  /** Six hours from the current one. Null where nothing is known of an hour. */
  hours: (HourScore | null)[];
  /** The scores of `hours`. */
  hourly: (number | null)[];
  calibrated: boolean;
  /** The search for tornado warnings nearby failed, so the score may be too low. */
  isFloorUnchecked: boolean;
}
