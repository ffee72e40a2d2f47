import { ratingLevel } from '../../../src/utils/tornadoes/rating';
import type { Report } from '../importers/report';
import type { Chain } from './segment';

const MIN_LEVEL = 2;

/** NCEI writes "|" for a line break, and some offices break lines in the middle of a sentence. */
const WRAPPED_LINE = /(?<![.:|] *)\|(?!\|)/g;
const LOST_APOSTROPHE = /(?<=[a-z])\uFFFD+(?=[st]\b)/g;
const GAP = /[\uFFFD\s]{2,}|\uFFFD/g;
const MERE_POINTER = /^see .{0,40}$/i;

function paragraphs(text: string): string[] {
  return text
    .replace(WRAPPED_LINE, ' ')
    .replace(LOST_APOSTROPHE, "'")
    .replace(GAP, ' ')
    .split('|')
    .flatMap(paragraph => paragraph.trim() || []);
}

/** The official account of a strong or deadly tornado, county by county, a paragraph to a line. */
export function narrative({ rating, fatalities }: Report, chain: Chain): string | null {
  if ((ratingLevel(rating) ?? 0) < MIN_LEVEL && !fatalities) return null;
  const own = chain.map(segment => segment.narrative).filter(text => text && !MERE_POINTER.test(text));
  // Until 2006 some offices told of all of a storm's tornadoes in one text.
  const texts = own.length > 0 ? own : chain.map(segment => segment.episodeNarrative);
  // Counties often repeat one another's paragraphs.
  return [...new Set(texts.flatMap(paragraphs))].join('\n') || null;
}
