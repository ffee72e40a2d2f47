import { nameKey, nameWords } from './nameWords';
import { COUNTRIES, type Country } from './place';
import { REGION_NAMES } from './regions';

/** Shorter or longer text has no suggestions. */
export const CITY_QUERY_LENGTH = { min: 2, max: 100 };

const COUNTRY_KEYS: Record<Country, string[]> = {
  US: ['us', 'usa', 'unitedstates', 'unitedstatesofamerica'],
  CA: ['canada'],
};

/** Those in common use that are not simply the start of the name, as "Okla." is. */
// prettier-ignore
const REGION_ABBREVIATIONS: Partial<Record<string, string>> = {
  FL: 'fla', ND: 'ndak', NM: 'nmex', SD: 'sdak', WV: 'wva', AB: 'alta', NL: 'nfld', NT: 'nwt', PE: 'pei',
};

/** As in "N Little Rock". */
const COMPASS_WORDS = new Map(Object.entries({ n: 'north', e: 'east', s: 'south', w: 'west' }));

/** A U.S. or Canadian one, as in a pasted address. */
const POSTAL_CODE = /\b(\d{5}(-\d{4})?|[a-z]\d[a-z]\s?\d[a-z]\d)\b/i;

/** One way to understand what was typed. */
export interface CityQuery {
  key: string;
  /** Null for anywhere. */
  regions: string[] | null;
}

export interface QueryMeanings {
  /** All of the text is the name, as in "Port Washington". */
  nameOnly: CityQuery;
  /** It ends in a whole region, country or both, as in "Moore OK". */
  qualified: CityQuery[];
  /** It ends in at least the start of one, as in "Moore, Okla." */
  partlyQualified: CityQuery[];
}

type Fit = (known: string, typed: string) => boolean;

/** The regions that the text may mean, as a region, a country, or a region and then its country. */
function regionsMeant(typed: string, fits: Fit): string[] {
  return COUNTRIES.flatMap(country => {
    const isCountry = (text: string): boolean => COUNTRY_KEYS[country].some(key => fits(key, text));
    const isRegion = (key: string): boolean =>
      fits(key, typed) || (typed.startsWith(key) && isCountry(typed.slice(key.length)));
    if (isCountry(typed)) return Object.keys(REGION_NAMES[country]);
    // A region's code starts with the first letter of its name, which spares folding the other names.
    const initial = typed.charAt(0).toUpperCase();
    return Object.entries(REGION_NAMES[country])
      .filter(([code]) => code.startsWith(initial))
      .filter(([code, name]) => [code, name, REGION_ABBREVIATIONS[code] ?? code].map(nameKey).some(isRegion))
      .map(([code]) => code);
  });
}

function splitOffRegion(words: string[], fits: Fit): CityQuery[] {
  return words
    .slice(1)
    .map((_word, index) => {
      const nameLength = words.length - 1 - index;
      return {
        key: words.slice(0, nameLength).join(''),
        regions: regionsMeant(words.slice(nameLength).join(''), fits),
      };
    })
    .filter(({ key, regions }) => key.length >= CITY_QUERY_LENGTH.min && regions.length > 0);
}

function queryWords(text: string): string[] {
  const words = nameWords(text.replace(POSTAL_CODE, ''));
  const [first = '', second = ''] = words;
  const direction = COMPASS_WORDS.get(first);
  // "N.Y.C." and "S.F." start with no direction.
  return direction && second.length > 1 ? [direction, ...words.slice(1)] : words;
}

/** Null when the text is too short or too long to search for. */
export function readCityQuery(text: string): QueryMeanings | null {
  if (text.trim().length > CITY_QUERY_LENGTH.max) return null;
  const words = queryWords(text);
  const key = words.join('');
  if (key.length < CITY_QUERY_LENGTH.min) return null;
  return {
    nameOnly: { key, regions: null },
    qualified: splitOffRegion(words, (known, typed) => known === typed),
    partlyQualified: splitOffRegion(words, (known, typed) => known.startsWith(typed)),
  };
}
