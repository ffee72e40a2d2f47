import { RATING_LEVELS, ratingsAt } from '../rating';
import { ANY_OUTBREAK, type TornadoQuery } from '../tornadoQuery';

/** The columns whose distinct values the index lists for each shard. */
export type Facet = 'outbreakId' | 'rating' | 'country';

export interface FacetTest {
  facet: Facet;
  passes: (value: string | null) => boolean;
}

export function facetTests({ outbreakId, min, max, country }: TornadoQuery): FacetTest[] {
  const tests: FacetTest[] = [];
  if (outbreakId !== undefined) {
    tests.push({
      facet: 'outbreakId',
      passes: id => (outbreakId === ANY_OUTBREAK ? id !== null : id === outbreakId),
    });
  }
  if (min !== undefined || max !== undefined) {
    const levels = RATING_LEVELS.filter(level => level >= (min ?? level) && level <= (max ?? level));
    const ratings = new Set<string | null>(levels.flatMap(ratingsAt));
    tests.push({ facet: 'rating', passes: rating => ratings.has(rating) });
  }
  if (country !== undefined) tests.push({ facet: 'country', passes: value => value === country });
  return tests;
}
