import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Place } from '../../../utils/places/place';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useWording } from '../hooks/useWording';
import { skyPlate } from '../theme/plates';
import { radius, spacing, themedStyles, useTheme } from '../theme/theme';
import { alertStatus } from './alertStatus';
import { useAlerts } from './useAlerts';

/** Counts a place's alerts over the sky, and opens them. */
export function AlertCountButton({ place }: { place: Place }): ReactNode {
  const wording = useWording();
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useAlerts(place);
  const status = alertStatus(wording, summary, useTheme().scheme);
  const hasAny = summary.alerts.length + summary.nearby.length > 0;
  return (
    <Touchable
      testID="alert-count"
      onPress={() => navigation.navigate('Tabs', { screen: 'Alerts' })}
      style={styles.pill}
    >
      <Icon name={hasAny ? 'bell' : 'bell-outline'} color={status?.colors.text} size={18} />
      <Text variant="label">
        {status?.labels[0] ?? wording.t(summary.isAllClear ? 'alerts:none' : 'alerts:checking')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    ...skyPlate(colors),
  },
}));
