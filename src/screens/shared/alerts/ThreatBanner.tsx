import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TornadoThreat } from '../../../utils/alerts/alertSummary';
import { threatTitle, untilText } from '../../../utils/alerts/alertWording';
import { joinFacts } from '../../../utils/i18n/wording';
import { MINUTE_MS } from '../../../utils/time/durations';
import { Fill } from '../components/Fill';
import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useNow } from '../hooks/useClockSelector';
import { useWording } from '../hooks/useWording';
import { radius, size, spacing, useTheme } from '../theme/theme';
import { alertColors } from './alertColors';
import { useOpenAlert } from './useOpenAlert';

const ICONS: Record<TornadoThreat['kind'], IconName> = {
  warning: 'weather-tornado',
  nearby: 'map-marker-alert',
  watch: 'alert',
};

export function ThreatBanner({ threat, timeZone }: { threat: TornadoThreat; timeZone: string }): ReactNode {
  const wording = useWording();
  const openAlert = useOpenAlert();
  const nowMs = useNow(MINUTE_MS);
  const { alert } = threat;
  const { fill, ink } = alertColors(alert, useTheme().scheme);
  return (
    <Touchable
      testID="alert-banner"
      onPress={() => openAlert(alert)}
      style={[styles.banner, { backgroundColor: fill }]}
    >
      <Icon name={ICONS[threat.kind]} color={ink} />
      <Fill role="alert">
        <Text variant="bodyStrong" color={ink}>
          {threatTitle(wording, threat)}
        </Text>
        <Text variant="footnote" color={ink}>
          {joinFacts(untilText(wording, alert, nowMs, timeZone), wording.t(`alerts:agency.${alert.source}`))}
        </Text>
      </Fill>
      <Icon name="chevron-right" color={ink} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.row,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radius.banner,
  },
});
