import { useCallback } from 'react';
import { CITY_QUERY_LENGTH } from '../../../utils/places/cityQuery';
import type { City } from '../../../utils/places/place';
import { useLoaded } from '../hooks/useLoaded';
import { useServices } from '../services';

/** The cities that match, or undefined while there is too little text to search for. */
export function useCitySearch(query: string): City[] | undefined {
  const { cities } = useServices();
  const search = useCallback(
    async () => (query.trim().length < CITY_QUERY_LENGTH.min ? undefined : cities.search(query)),
    [cities, query],
  );
  return useLoaded(search, { keepsPrevious: true });
}
