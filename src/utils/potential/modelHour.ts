import { floorToStep, HOUR_MS } from '../time/durations';
import type { ModelEnvironment } from './environment';

export type ModelName = 'hrrr' | 'rdps' | 'gfs' | 'gdps';

export const FORECAST_HOURS = 6;

/** What one run of a model says of one hour at one place. */
export interface ModelHour {
  model: ModelName;
  runMs: number;
  timeMs: number;
  environment: ModelEnvironment;
}

/** The start of the UTC hour, or of a longer step counted from midnight UTC. */
export function floorToHours(timeMs: number, stepHours = 1): number {
  return floorToStep(timeMs, stepHours * HOUR_MS);
}

/** The starts of the hour that holds this instant and of the five after it. */
export function forecastHours(timeMs: number): number[] {
  return Array.from({ length: FORECAST_HOURS }, (_, index) => floorToHours(timeMs) + index * HOUR_MS);
}
