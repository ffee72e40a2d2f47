import type { RatingLevel } from '../../../utils/tornadoes/rating';
import tokens from './tokens.json';

export function ratingColors(level: RatingLevel | null): typeof tokens.rating.unrated {
  return level === null ? tokens.rating.unrated : tokens.rating[`EF${level}`];
}
