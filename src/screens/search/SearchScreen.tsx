import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import { placeChosen } from '../../store/placeEvents';
import { chooseSearchedPlace } from '../../store/placeThunks';
import { createPlace } from '../../utils/places/createPlace';
import type { Locality, Place } from '../../utils/places/place';
import type { StackProps } from '../navigation/routes';
import { Button } from '../shared/components/Button';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { Screen } from '../shared/components/Screen';
import { ScrollColumn } from '../shared/components/ScrollColumn';
import { SectionLabel } from '../shared/components/SectionLabel';
import { useGoBack } from '../shared/hooks/useGoBack';
import { useWording } from '../shared/hooks/useWording';
import { CitySuggestions } from '../shared/places/CitySuggestions';
import { PlaceSearchField } from '../shared/places/PlaceSearchField';
import { useCitySearch } from '../shared/places/useCitySearch';
import { useServices } from '../shared/services';
import { readableColumn, spacing } from '../shared/theme/theme';
import { CurrentLocationRow } from './CurrentLocationRow';
import { RecentSearches } from './RecentSearches';
import { SavedPlaces } from './SavedPlaces';

export function SearchScreen({ navigation }: StackProps<'Search'>): ReactNode {
  const { t } = useWording();
  const { KeyboardAvoider, cities } = useServices();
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

  // The suggestions on screen may still be those of the last keystroke but one.
  const chooseBestMatch = (): void => void cities.search(query).then(([best]) => best && chooseFound(best));

  return (
    <Screen>
      <KeyboardAvoider style={styles.fill}>
        <Row gap="md" style={styles.header}>
          <Fill>
            <PlaceSearchField query={query} onChange={setQuery} onSubmit={chooseBestMatch} />
          </Fill>
          <Button look="text" label={t('common:cancel')} onPress={goBack} />
        </Row>
        <ScrollColumn>
          <CurrentLocationRow onChosen={leave} />
          {suggestions && (
            <>
              <SectionLabel title={t('search:suggestions')} />
              <CitySuggestions cities={suggestions} onChoose={chooseFound} />
            </>
          )}
          <RecentSearches onChoose={chooseFound} />
          <SavedPlaces onChoose={chooseSaved} />
        </ScrollColumn>
      </KeyboardAvoider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...readableColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
