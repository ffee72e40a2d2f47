import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { placeChosen } from '../../store/places/placeEvents';
import { chooseSearchedPlace } from '../../store/places/placeThunks';
import { createPlace } from '../../utils/places/createPlace';
import type { Locality, Place } from '../../utils/places/place';
import type { StackProps } from '../navigation/routes';
import { SectionLabel } from '../shared/components/SectionLabel';
import { useGoBack } from '../shared/hooks/useGoBack';
import { useWording } from '../shared/hooks/useWording';
import { CitySearchPage } from '../shared/places/CitySearchPage';
import { CitySuggestions } from '../shared/places/CitySuggestions';
import { useCitySearch } from '../shared/places/useCitySearch';
import { CurrentLocationRow } from './CurrentLocationRow';
import { RecentSearches } from './RecentSearches';
import { SavedPlaces } from './SavedPlaces';

export function SearchScreen({ navigation }: StackProps<'Search'>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const [query, setQuery] = useState('');
  const suggestions = useCitySearch(query);

  function leave(): void {
    // A location fix can arrive after the user has gone elsewhere.
    if (navigation.isFocused()) goBack();
  }

  function chooseFound(locality: Locality): void {
    dispatch(chooseSearchedPlace(createPlace(locality), query.trim() || locality.name));
    leave();
  }

  function chooseSaved(place: Place): void {
    dispatch(placeChosen({ place }));
    leave();
  }

  return (
    <CitySearchPage query={query} onType={setQuery} onChoose={chooseFound} onCancel={goBack}>
      <CurrentLocationRow onChosen={leave} />
      {suggestions && (
        <>
          <SectionLabel title={t('search:suggestions')} />
          <CitySuggestions cities={suggestions} onChoose={chooseFound} />
        </>
      )}
      <RecentSearches onChoose={chooseFound} />
      <SavedPlaces onChoose={chooseSaved} />
    </CitySearchPage>
  );
}
