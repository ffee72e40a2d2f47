import type { Matches } from './catalogue/matches';
import { RATING_LEVELS, ratingsAt, type Rating, type RatingLevel } from './rating';

/** The tornadoes of one rating, in the form that crosses to the map page fastest. */
export interface TrackGroup {
  level: RatingLevel | null;
  /** One polyline a tornado, for `decodePath`. A touchdown with no path has a single vertex. */
  paths: string[];
}

/** Weakest first, which is the order to draw them in. */
export type TrackSet = TrackGroup[];

export function trackSetOf(matches: Matches): TrackSet {
  const paths = matches.encodedPaths();
  const byRating: Partial<Record<Rating, string[]>> = {};
  matches.column('rating').forEach((rating, index) => (byRating[rating] ??= []).push(paths[index] ?? ''));
  return [null, ...RATING_LEVELS]
    .map(level => ({ level, paths: ratingsAt(level).flatMap(rating => byRating[rating] ?? []) }))
    .filter(group => group.paths.length > 0);
}
