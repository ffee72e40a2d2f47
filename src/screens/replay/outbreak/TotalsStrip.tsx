import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RunningTotals } from '../../../utils/replay/outbreakProgress';
import { Row } from '../../shared/components/Row';
import { Text } from '../../shared/components/Text';
import { useWording } from '../../shared/hooks/useWording';
import { radius, spacing, themedStyles } from '../../shared/theme/theme';

const SHOWN = ['onGround', 'fatalities', 'injuries'] as const;

export function TotalsStrip({ totals }: { totals: RunningTotals }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  return (
    <Row testID="outbreak-totals" style={styles.strip}>
      {SHOWN.map(name => (
        <View key={name} accessible style={styles.total}>
          <Text variant="headline" maxFontSizeMultiplier={1.3} style={styles.figure}>
            {format.number(totals[name])}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t(`replay:outbreak.${name}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    padding: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.floating,
  },
  total: { flex: 1, alignItems: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
}));
