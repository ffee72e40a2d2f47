import type { ReactNode } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectSavedPlaces } from '../../store/places/placeSelectors';
import type { Place } from '../../utils/places/place';
import { ListCard } from '../shared/components/ListCard';
import { ListRow } from '../shared/components/ListRow';
import { SectionLabel } from '../shared/components/SectionLabel';
import { useWording } from '../shared/hooks/useWording';
import { SavedPlaceCard } from './SavedPlaceCard';

export function SavedPlaces({ onChoose }: { onChoose: (place: Place) => void }): ReactNode {
  const { t } = useWording();
  const places = useAppSelector(selectSavedPlaces);
  return (
    <>
      <SectionLabel title={t('search:saved')} />
      {places.length === 0 && (
        <ListCard>
          <ListRow
            icon="bookmark-outline"
            color="textSecondary"
            title={t('search:noSaved')}
            detail={t('search:noSavedHint')}
          />
        </ListCard>
      )}
      {places.map(place => (
        <SavedPlaceCard key={place.id} place={place} onPress={() => onChoose(place)} />
      ))}
    </>
  );
}
