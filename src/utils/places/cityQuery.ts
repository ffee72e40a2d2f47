import { nameKey, nameWords } from './nameWords';
import { COUNTRIES, type Country } from './place';
import { REGION_NAMES } from './regions';

/** Shorter or longer text has no suggestions. */
export const CITY_QUERY_LENGTH = { min: 2, max: 100 };

const COUNTRY_KEYS: Record<Country, string[]> = {
  US: ['us', 'usa', 'unitedstates', 'unitedstatesofamerica'],
  CA: ['canada'],
};

/** One way to understand what was typed. */
export interface CityQuery {
  key: string;
  /** Null for anywhere. */
  regions: string[] | null;
}

export interface QueryReadings {
  /** All of the text is the name, as in "Port Washington". */
  nameOnly: CityQuery;
  /** It ends in a whole region, country or both, as in "Moore OK". */
  qualified: CityQuery[];
  /** It ends in at least the start of one, as in "Moore, Okla." */
  partlyQualified: CityQuery[];
}

/** Everything that may follow a town's name to say that it is in a region. */
interface Qualifiers {
  region: string;
  keys: string[];
}

function listQualifiers(country: Country): Qualifiers[] {
  return Object.entries(REGION_NAMES[country]).map(([region, name]) => {
    const own = [region.toLowerCase(), nameKey(name)];
    const withCountry = COUNTRY_KEYS[country].flatMap(end => [end, ...own.map(start => start + end)]);
    return { region, keys: [...own, ...withCountry] };
  });
}

/** Made at first use, since the app's start and the widgets load this file without searching. */
let qualifiers: Qualifiers[] | undefined;

function splitOffRegion(words: string[], fits: (qualifier: string, typed: string) => boolean): CityQuery[] {
  return words
    .slice(1)
    .map((_word, index) => {
      const nameLength = words.length - 1 - index;
      const typed = words.slice(nameLength).join('');
      qualifiers ??= COUNTRIES.flatMap(listQualifiers);
      const matches = qualifiers.filter(({ keys }) => keys.some(key => fits(key, typed)));
      return { key: words.slice(0, nameLength).join(''), regions: matches.map(({ region }) => region) };
    })
    .filter(({ key, regions }) => key.length >= CITY_QUERY_LENGTH.min && regions.length > 0);
}

/** Null when the text is too short or too long to search for. */
export function readCityQuery(text: string): QueryReadings | null {
  if (text.trim().length > CITY_QUERY_LENGTH.max) return null;
  const words = nameWords(text);
  const key = words.join('');
  if (key.length < CITY_QUERY_LENGTH.min) return null;
  return {
    nameOnly: { key, regions: null },
    qualified: splitOffRegion(words, (qualifier, typed) => qualifier === typed),
    partlyQualified: splitOffRegion(words, (qualifier, typed) => qualifier.startsWith(typed)),
  };
}
