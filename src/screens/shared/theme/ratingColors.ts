import type { RatingLevel } from '../../../utils/tornadoes/rating';
import type { Scheme } from './theme';
import tokens from './tokens.json';

export function ratingColors(level: RatingLevel | null): typeof tokens.rating.unrated {
  return level === null ? tokens.rating.unrated : tokens.rating[`EF${level}`];
}

export function ratingLineColor(level: RatingLevel | null, scheme: Scheme): string {
  return ratingColors(level)[scheme === 'dark' ? 'lineOnDark' : 'lineOnLight'];
}
