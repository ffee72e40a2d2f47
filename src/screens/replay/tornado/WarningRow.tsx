import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { warningLevel } from '../../../utils/replay/warnings/warningLevel';
import { Fill } from '../../shared/components/Fill';
import { Icon } from '../../shared/components/Icon';
import { Text } from '../../shared/components/Text';
import { Touchable } from '../../shared/components/Touchable';
import { useWording } from '../../shared/hooks/useWording';
import { radius, size, spacing } from '../../shared/theme/theme';
import { WARNING_LOOKS } from '../../shared/warnings/warningLooks';

interface Props {
  warning: HistoricWarning;
  timeZone: string;
  onPress: () => void;
}

export function WarningRow({ warning, timeZone, onPress }: Props): ReactNode {
  const { t, format } = useWording();
  const { issuedMs, expiresMs, office, number } = warning;
  const level = warningLevel(warning);
  return (
    <Touchable testID="warning-row" onPress={onPress} style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: WARNING_LOOKS[level].stroke }]} />
      <Fill>
        <Text variant="bodyStrong">{t(`warnings:level.${level}`)}</Text>
        <Text variant="footnote" color="textSecondary">
          {t('replay:warnings.period', {
            from: format.time(issuedMs, timeZone),
            to: format.zonedTime(expiresMs, timeZone),
          })}
        </Text>
        <Text variant="caption" color="textTertiary">
          {t('warnings:detail.office', { office, number })}
        </Text>
      </Fill>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stripe: { alignSelf: 'stretch', width: size.meter, borderRadius: radius.pill },
});
