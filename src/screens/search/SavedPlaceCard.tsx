import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActivePlace } from '../../store/places/placeSelectors';
import { deletePlace } from '../../store/places/placeThunks';
import { placeLabel, type Place } from '../../utils/places/place';
import { Fill } from '../shared/components/Fill';
import { Icon } from '../shared/components/Icon';
import { IconButton } from '../shared/components/IconButton';
import { Row } from '../shared/components/Row';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import { useWording } from '../shared/hooks/useWording';
import { Gradient } from '../shared/sky/Gradient';
import { skyGradient } from '../shared/sky/skyGradient';
import { radius, spacing, tokens } from '../shared/theme/theme';
import { conditionIcon } from '../shared/weather/conditionIcon';
import { useWeather } from '../shared/weather/useWeather';
import { OffsetFromTown } from './OffsetFromTown';
import { SavedPlaceAlerts } from './SavedPlaceAlerts';

export function SavedPlaceCard({ place, onPress }: { place: Place; onPress: () => void }): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(state => selectActivePlace(state)?.id === place.id);
  const { state } = useWeather(place);
  // There is no room here to date an old value, so only a current one is shown.
  const weather = state.status === 'fresh' ? state.value : null;
  return (
    <Row gap="xs" testID="saved-place" style={styles.card}>
      {weather?.symbol && (
        <Gradient colors={skyGradient({ condition: weather.symbol, isNight: weather.isNight })} />
      )}
      <Touchable onPress={onPress} style={styles.body}>
        <Fill style={styles.words}>
          <Text variant="bodyStrong" color="textOnSky">
            {placeLabel(place)}{' '}
            {isActive && <Icon name="check-circle" color={tokens.color.dark.accent} size={15} />}
          </Text>
          <OffsetFromTown place={place} />
          <SavedPlaceAlerts place={place} />
        </Fill>
        {weather && <Icon name={conditionIcon(weather.symbol, weather.isNight)} color="textOnSky" />}
        {weather && weather.tempC !== null && (
          <Text variant="stat" color="textOnSky">
            {format.temperature(weather.tempC)}
          </Text>
        )}
      </Touchable>
      <IconButton
        look="plain"
        icon="trash-can-outline"
        color="textOnSky"
        label={t('search:delete', { place: placeLabel(place) })}
        onPress={() => dispatch(deletePlace(place.id))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: tokens.color.dark.surfaceRaised,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 68,
    paddingLeft: spacing.cardPadding,
  },
  words: { alignItems: 'flex-start', gap: 2, paddingVertical: spacing.sm },
});
