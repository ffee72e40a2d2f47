import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RunningTotals } from '../../../utils/replay/outbreakProgress';
import { Row } from '../../shared/components/Row';
import { useWording } from '../../shared/hooks/useWording';
import { floatingPlate } from '../../shared/theme/plates';
import { radius, spacing, themedStyles } from '../../shared/theme/theme';
import { CompactText } from '../CompactText';

const SHOWN = ['onGround', 'fatalities', 'injuries'] as const;

export function TotalsStrip({ totals }: { totals: RunningTotals }): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  return (
    <Row testID="outbreak-totals" style={styles.strip}>
      {SHOWN.map(name => (
        <View key={name} accessible style={styles.total}>
          <CompactText variant="headline" style={styles.figure} color="text">
            {format.number(totals[name])}
          </CompactText>
          <CompactText>{t(`replay:outbreak.${name}`)}</CompactText>
        </View>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strip: {
    padding: spacing.xs,
    borderRadius: radius.control,
    ...floatingPlate(colors),
  },
  total: { flex: 1, alignItems: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
}));
