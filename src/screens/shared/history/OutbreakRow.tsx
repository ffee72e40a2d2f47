import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinFacts } from '../../../utils/i18n/wording';
import type { Sketch } from '../../../utils/tornadoes/sketch';
import type { Outbreak } from '../../../utils/tornadoes/tornado';
import { outbreakDays, tornadoCount } from '../../../utils/tornadoes/tornadoWording';
import { Fill } from '../components/Fill';
import { Icon } from '../components/Icon';
import { RatingBadge } from '../components/RatingBadge';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWording } from '../hooks/useWording';
import { spacing, themedStyles, tokens } from '../theme/theme';
import { TrackThumbnail } from './TrackThumbnail';

export function OutbreakRow({ outbreak, sketch = [] }: { outbreak: Outbreak; sketch?: Sketch }): ReactNode {
  const wording = useWording();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      testID="outbreak-row"
      onPress={() => navigation.navigate('Tabs', { screen: 'Explorer', params: { outbreak: outbreak.id } })}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <TrackThumbnail sketch={sketch} size={40} />
      </View>
      <Fill>
        <Text variant="bodyStrong">{outbreak.name}</Text>
        <Text variant="footnote" color="textSecondary">
          {joinFacts(outbreakDays(wording, outbreak), tornadoCount(wording, outbreak.tornadoCount))}
        </Text>
      </Fill>
      <RatingBadge rating={outbreak.topRating} />
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ scheme }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  thumbnail: {
    padding: spacing.xs,
    marginRight: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: tokens.map[scheme].land,
  },
}));
