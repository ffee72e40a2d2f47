import { useCallback } from 'react';
import { COUNTRIES } from '../../../utils/places/place';
import type { Matches } from '../../../utils/tornadoes/catalogue/matches';
import type { SearchScope } from '../../../utils/tornadoes/searchNotes';
import type { TornadoQuery } from '../../../utils/tornadoes/tornadoQuery';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../services';

export interface ArchiveSearch extends SearchScope {
  matches: Matches;
}

/** Memoize the query. While a new one runs, the last answer stays, with the query that it answers. */
export function useArchiveSearch(query: TornadoQuery): ArchiveSearch | undefined {
  const { archive, cities } = useServices();
  const search = useCallback(async (): Promise<ArchiveSearch> => {
    const [matches, manifest, countriesNear, outbreaks] = await Promise.all([
      archive.search(query),
      archive.manifest(),
      query.near && cities.countriesNear(query.near),
      query.outbreakId === undefined ? [] : archive.outbreaks(),
    ]);
    const outbreak = outbreaks.find(({ id }) => id === query.outbreakId);
    const reached = countriesNear ?? outbreak?.countries ?? COUNTRIES;
    const countries = reached.filter(country => country === (query.country ?? country));
    return { query, matches, manifest, countries, outbreak };
  }, [archive, cities, query]);
  return useLoaded(search, { keepsPrevious: true });
}
