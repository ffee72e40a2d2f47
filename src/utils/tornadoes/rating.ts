export const RATING_LEVELS = [0, 1, 2, 3, 4, 5] as const;

export type RatingLevel = (typeof RATING_LEVELS)[number];

/** F or EF, as rated at the time. EFU is unrated. */
export type Rating = `${'F' | 'EF'}${RatingLevel}` | 'EFU';

/** Null for an unrated tornado. */
export function ratingLevel(rating: Rating): RatingLevel | null {
  return RATING_LEVELS[Number(rating.at(-1))] ?? null;
}

/** The ratings that stand for a level on either scale. */
export function ratingsAt(level: RatingLevel | null): Rating[] {
  return level === null ? ['EFU'] : [`F${level}`, `EF${level}`];
}
