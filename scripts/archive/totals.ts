import { ratingLevel, type Rating } from '../../src/utils/tornadoes/rating';

/** To three decimals. Null only when no part is known. */
export function sumOfKnown(values: (number | null)[]): number | null {
  const known = values.filter(value => value !== null);
  return known.length === 0 ? null : Number(known.reduce((sum, value) => sum + value).toFixed(3));
}

export function topRating(rated: { rating: Rating }[]): Rating {
  const rank = (rating: Rating): number => ratingLevel(rating) ?? -1;
  return rated.reduce<Rating>((top, { rating }) => (rank(rating) > rank(top) ? rating : top), 'EFU');
}
