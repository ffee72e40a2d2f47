import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { selectShownPlace } from '../../../store/places/placeSelectors';
import { placeLabel } from '../../../utils/places/place';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWording } from '../hooks/useWording';
import { radius, spacing, themedStyles } from '../theme/theme';

/** Names the shown place and opens Place Search. `title` is Home's large form. */
export function PlaceButton({ look = 'pill' }: { look?: 'pill' | 'title' }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const navigation = useNavigation();
  const place = useAppSelector(selectShownPlace);
  if (place === null) return null;
  const isPill = look === 'pill';
  return (
    <Touchable
      aria-label={t('common:changePlace', { place: placeLabel(place) })}
      onPress={() => navigation.navigate('Search')}
      style={[styles.button, isPill && styles.pill]}
    >
      {(isPill || place.isCurrent) && (
        <Icon
          name={place.isCurrent ? 'navigation-variant' : 'map-marker-outline'}
          color={isPill ? 'accent' : 'text'}
          size={18}
        />
      )}
      <Text variant={isPill ? 'label' : 'title'} numberOfLines={2} style={styles.name}>
        {placeLabel(place)}
      </Text>
      <Icon name="chevron-down" color="text" size={isPill ? 16 : 22} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  pill: { paddingHorizontal: spacing.md, borderRadius: radius.pill, backgroundColor: colors.floating },
  name: { flexShrink: 1 },
}));
