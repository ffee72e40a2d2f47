import type { ReactNode } from 'react';
import type { City } from '../../../utils/places/place';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { useWording } from '../hooks/useWording';
import { PlaceRow } from './PlaceRow';

interface Props {
  /** From `useCitySearch`. */
  cities: City[];
  onChoose: (city: City) => void;
}

export function CitySuggestions({ cities, onChoose }: Props): ReactNode {
  const { t } = useWording();
  return (
    <ListCard>
      {cities.length === 0 && (
        <ListRow
          icon="map-marker-question-outline"
          title={t('search:noMatch')}
          detail={t('search:noMatchHint')}
        />
      )}
      {cities.map(city => (
        <PlaceRow
          key={`${city.name} ${city.lat},${city.lon}`}
          testID="place-suggestion"
          icon="map-marker-outline"
          locality={city}
          onPress={() => onChoose(city)}
        />
      ))}
    </ListCard>
  );
}
