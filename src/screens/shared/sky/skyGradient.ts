import type { Condition } from '../../../utils/weather/weatherSnapshot';
import { tokens } from '../theme/theme';

export interface SkyLook {
  condition: Condition;
  isNight: boolean;
}

/** The three colours of a sky, from the top down. */
export function skyGradient({ condition, isNight }: SkyLook): string[] {
  return tokens.sky[condition][isNight ? 'night' : 'day'];
}
