import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSavedPlaces } from '../../../store/places/placeSelectors';
import { placeUnsaved } from '../../../store/places/placesSlice';
import { savePlace } from '../../../store/places/placeThunks';
import { createPlace } from '../../../utils/places/createPlace';
import { placeLabel, type Locality } from '../../../utils/places/place';
import { IconButton } from '../components/IconButton';
import { useWording } from '../hooks/useWording';
import { spacing } from '../theme/theme';

/** The bookmark at the end of a row. */
export function SavePlaceButton({ locality }: { locality: Locality }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const place = createPlace(locality);
  const isSaved = useAppSelector(state => selectSavedPlaces(state).some(saved => saved.id === place.id));
  return (
    <IconButton
      look="plain"
      icon={isSaved ? 'bookmark-check' : 'bookmark-plus-outline'}
      color={isSaved ? 'accent' : 'textSecondary'}
      label={t(isSaved ? 'search:unsave' : 'search:save', { place: placeLabel(place) })}
      onPress={() => (isSaved ? dispatch(placeUnsaved(place)) : dispatch(savePlace(place)))}
      style={styles.flush}
    />
  );
}

const styles = StyleSheet.create({ flush: { marginRight: -spacing.md } });
