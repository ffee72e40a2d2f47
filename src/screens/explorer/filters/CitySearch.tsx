import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectRecentPlaces, selectSavedPlaces } from '../../../store/places/placeSelectors';
import type { Point } from '../../../utils/geo/point';
import { ListCard } from '../../shared/components/ListCard';
import { Notice } from '../../shared/components/Notice';
import { Overlay } from '../../shared/components/Overlay';
import { SectionLabel } from '../../shared/components/SectionLabel';
import { useWording } from '../../shared/hooks/useWording';
import { CitySearchPage } from '../../shared/places/CitySearchPage';
import { CitySuggestions } from '../../shared/places/CitySuggestions';
import { PlaceRow } from '../../shared/places/PlaceRow';
import { useCitySearch } from '../../shared/places/useCitySearch';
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
  const [query, setQuery] = useState('');
  const suggestions = useCitySearch(query);

  function choose(point: Point): void {
    onClose();
    onChange(centredOn(point, params));
  }

  return (
    <Overlay title={t('explorer:mode.city')} onClose={onClose}>
      <CitySearchPage query={query} onType={setQuery} onChoose={choose} onCancel={onClose}>
        {suggestions ? (
          <CitySuggestions cities={suggestions} onChoose={choose} />
        ) : (
          <OwnPlaces onChoose={choose} />
        )}
      </CitySearchPage>
    </Overlay>
  );
}
