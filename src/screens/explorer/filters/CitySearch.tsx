import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectRecentPlaces, selectSavedPlaces } from '../../../store/placeSelectors';
import type { Point } from '../../../utils/geo/point';
import { Button } from '../../shared/components/Button';
import { Fill } from '../../shared/components/Fill';
import { ListCard } from '../../shared/components/ListCard';
import { Notice } from '../../shared/components/Notice';
import { Overlay } from '../../shared/components/Overlay';
import { Row } from '../../shared/components/Row';
import { Screen } from '../../shared/components/Screen';
import { ScrollColumn } from '../../shared/components/ScrollColumn';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { useWording } from '../../shared/hooks/useWording';
import { CitySuggestions } from '../../shared/places/CitySuggestions';
import { PlaceRow } from '../../shared/places/PlaceRow';
import { PlaceSearchField } from '../../shared/places/PlaceSearchField';
import { useCitySearch } from '../../shared/places/useCitySearch';
import { useServices } from '../../shared/services';
import { readableColumn, spacing } from '../../shared/theme/theme';
import { centredOn, type ParamsProps } from '../explorerParams';

function OwnPlaces({ onChoose }: { onChoose: (point: Point) => void }): ReactNode {
  const { t } = useWording();
  const places = [...new Set([...useAppSelector(selectSavedPlaces), ...useAppSelector(selectRecentPlaces)])];
  return (
    <>
      <Notice icon="gesture-tap-hold" detail={t('explorer:city.hint')} />
      {places.length > 0 && <SectionLabel title={t('explorer:city.yours')} />}
      <ListCard>
        {places.map(place => (
          <PlaceRow
            key={place.id}
            testID="own-place"
            icon="map-marker-outline"
            locality={place}
            onPress={() => onChoose(place)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** Moves Explorer's own centre, and never the active place. */
export function CitySearch({ params, onChange, onClose }: ParamsProps & { onClose: () => void }): ReactNode {
  const { t } = useWording();
  const { KeyboardAvoider, cities } = useServices();
  const [query, setQuery] = useState('');
  const suggestions = useCitySearch(query);

  function choose(point: Point): void {
    onClose();
    onChange(centredOn(point, params));
  }

  return (
    <Overlay title={t('explorer:mode.city')} onClose={onClose}>
      <Screen>
        <Row gap="md" style={styles.bar}>
          <Fill>
            <PlaceSearchField
              query={query}
              onChange={setQuery}
              onSubmit={() => void cities.search(query).then(([best]) => best && choose(best))}
            />
          </Fill>
          <Button look="text" label={t('common:cancel')} onPress={onClose} />
        </Row>
        <KeyboardAvoider style={styles.results}>
          <ScrollColumn>
            {suggestions ? (
              <CitySuggestions cities={suggestions} onChoose={choose} />
            ) : (
              <OwnPlaces onChoose={choose} />
            )}
          </ScrollColumn>
        </KeyboardAvoider>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { ...readableColumn, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  results: { flex: 1 },
});
