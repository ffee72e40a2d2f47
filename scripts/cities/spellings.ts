import { placeLabel, type City } from '../../src/utils/places/place';

const ABBREVIATED_WORDS = [
  { pattern: /\b(sainte?|ste?)(?=[ .-])/gi, full: 'saint', others: ['st', 'sainte', 'ste'] },
  { pattern: /\b(fort|ft)(?=[ .-])/gi, full: 'fort', others: ['ft'] },
  { pattern: /\b(mount|mt)(?=[ .-])/gi, full: 'mount', others: ['mt'] },
  { pattern: /\bmont(?=-)/gi, full: 'mont', others: ['mt'] },
];

/** What people call these cities, which would otherwise find nothing or a hamlet of that very name. */
const COMMON_NAMES = new Map([
  ['New York City, NY', ['New York', 'NYC']],
  ['Oklahoma City, OK', ['Oklahoma', 'OKC']],
  ['Kansas City, MO', ['Kansas', 'KC']],
  ['Salt Lake City, UT', ['Salt Lake', 'SLC']],
  ['Los Angeles, CA', ['LA']],
  ['San Francisco, CA', ['SF']],
  ['Philadelphia, PA', ['Philly']],
  ['New Orleans, LA', ['NOLA']],
  ['Washington, DC', ['DC']],
  ['Greater Sudbury, ON', ['Sudbury']],
  ['Québec, QC', ['Quebec City']],
]);

/** "saint. Louis" for "St. Louis": one spelling by which to compare names. */
export function inFull(name: string): string {
  return ABBREVIATED_WORDS.reduce((text, { pattern, full }) => text.replace(pattern, full), name);
}

/** Every way that someone may write a name. Some may repeat. */
export function spellings(city: City): string[] {
  const { name } = city;
  const respelled = ABBREVIATED_WORDS.filter(({ pattern }) => name.search(pattern) >= 0).flatMap(
    ({ pattern, full, others }) => [full, ...others].map(word => name.replace(pattern, word)),
  );
  return [name, ...respelled, ...(COMMON_NAMES.get(placeLabel(city)) ?? [])];
}
