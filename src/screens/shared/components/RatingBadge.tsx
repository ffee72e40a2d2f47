import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ratingLevel, type Rating } from '../../../utils/tornadoes/rating';
import { useWording } from '../hooks/useWording';
import { ratingColors } from '../theme/ratingColors';
import { radius, size, spacing } from '../theme/theme';
import { Text } from './Text';

const VARIANTS = { small: 'caption', regular: 'label', large: 'headline' } as const;

interface Props {
  rating: Rating;
  scale?: keyof typeof VARIANTS;
}

export function RatingBadge({ rating, scale = 'regular' }: Props): ReactNode {
  const { t } = useWording();
  const level = ratingLevel(rating);
  const { fill, text } = ratingColors(level);
  return (
    <View
      accessible
      role="img"
      aria-label={level === null ? t('tornadoes:unrated') : t('tornadoes:rated', { rating })}
      style={[styles.badge, styles[scale], { backgroundColor: fill }]}
    >
      <Text variant={VARIANTS[scale]} color={text} style={styles.bold}>
        {rating}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xs },
  small: { minWidth: 34, minHeight: 20, borderRadius: 6 },
  regular: { minWidth: size.ratingBadge[0], minHeight: size.ratingBadge[1], borderRadius: radius.badge },
  large: { minWidth: size.row, minHeight: size.button, borderRadius: radius.control },
  bold: { fontFamily: 'Inter-Bold' },
});
