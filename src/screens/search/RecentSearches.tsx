import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectRecentPlaces } from '../../store/places/placeSelectors';
import { recentsCleared } from '../../store/places/placesSlice';
import type { Place } from '../../utils/places/place';
import { Button } from '../shared/components/Button';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { SectionLabel } from '../shared/components/SectionLabel';
import { useWording } from '../shared/hooks/useWording';
import { PlaceRow } from '../shared/places/PlaceRow';

export function RecentSearches({ onChoose }: { onChoose: (place: Place) => void }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const places = useAppSelector(selectRecentPlaces);
  return (
    <>
      <SectionLabel title={t('search:recent')}>
        {places.length > 0 && (
          <Button
            look="text"
            label={t('search:clearRecent')}
            aria-label={t('search:clearRecentLabel')}
            onPress={() => dispatch(recentsCleared())}
          />
        )}
      </SectionLabel>
      <ListCard>
        {places.length === 0 && <ListRow icon="history" color="textSecondary" title={t('search:noRecent')} />}
        {places.map(place => (
          <PlaceRow
            key={place.id}
            testID="recent-search"
            icon="history"
            locality={place}
            onPress={() => onChoose(place)}
          />
        ))}
      </ListCard>
    </>
  );
}
