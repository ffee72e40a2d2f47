import type { CityQuery, QueryMeanings } from './cityQuery';

// A name index is one text with an entry for each way to type a town, biggest towns first. It is
// searched with `indexOf` and never parsed, so a first search costs no more than a later one.

const MAX_SUGGESTIONS = 10;

/** What an entry opens with, by where in the name its key starts. */
const OPENING = { firstWord: '\n', laterWord: '\n ' };
const KEY_END = '=';

/** From best to worst, the texts that find each kind of match. */
const MATCHES = {
  wholeName: (key: string) => [OPENING.firstWord + key + KEY_END],
  startOrLastWords: (key: string) => [OPENING.firstWord + key, OPENING.laterWord + key + KEY_END],
  startOfLaterWord: (key: string) => [OPENING.laterWord + key],
};

export function nameEntry(key: string, start: keyof typeof OPENING, row: string): string {
  return OPENING[start] + key + KEY_END + row;
}

function rowAt(index: string, offset: number): string {
  const end = index.indexOf('\n', offset + 1);
  return index.slice(index.indexOf(KEY_END, offset) + 1, end < 0 ? undefined : end);
}

/** The first few distinct rows that a text finds, each with its offset. */
function find(index: string, needle: string, regions: CityQuery['regions']): [string, number][] {
  const found = new Map<string, number>();
  let offset = index.indexOf(needle);
  while (offset >= 0 && found.size < MAX_SUGGESTIONS) {
    const row = rowAt(index, offset);
    if (regions === null || regions.some(region => row.includes(`|${region}|`))) found.set(row, offset);
    offset = index.indexOf(needle, offset + 1);
  }
  return [...found];
}

/** The rows of the best suggestions, best first. */
export function searchNameIndex(
  index: string,
  { nameOnly, qualified, partlyQualified }: QueryMeanings,
): string[] {
  const attempts = [
    ...qualified.map(query => ({ query, match: MATCHES.wholeName })),
    ...[nameOnly, ...partlyQualified].flatMap(query =>
      Object.values(MATCHES).map(match => ({ query, match })),
    ),
  ];
  const rows = new Set<string>();
  for (const { query, match } of attempts) {
    if (rows.size >= MAX_SUGGESTIONS) break;
    const found = match(query.key).flatMap(needle => find(index, needle, query.regions));
    for (const [row] of found.sort((a, b) => a[1] - b[1])) rows.add(row);
  }
  return [...rows].slice(0, MAX_SUGGESTIONS);
}
