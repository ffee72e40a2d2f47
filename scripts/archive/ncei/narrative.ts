import { ratingLevel } from '../../../src/utils/tornadoes/rating';
import type { Report } from '../importers/report';
import type { Chain } from './segment';

const MIN_LEVEL = 2;

/** NCEI writes "|" for a line break, and has lost the characters outside ASCII. */
function clean(text: string): string {
  return text
    .replace(/(?<=\p{L})\uFFFD+(?=[st]\b)/gu, "'")
    .replace(/[\uFFFD\s]+/g, ' ')
    .replace(/ ?\|[| ]*/g, '\n')
    .trim();
}

/** The official account of a strong or deadly tornado, county by county, a paragraph to a line. */
export function narrative({ rating, fatalities }: Report, chain: Chain): string | null {
  if ((ratingLevel(rating) ?? 0) < MIN_LEVEL && !fatalities) return null;
  const own = chain.map(segment => segment.narrative);
  // Until 2006 some offices told of all of a day's tornadoes in one text.
  const texts = own.some(Boolean) ? own : chain.map(segment => segment.episodeNarrative);
  return clean([...new Set(texts)].join('|')) || null;
}
