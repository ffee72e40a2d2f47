import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../utils/alerts/alert';
import { alertTimes } from '../../../utils/alerts/alertWording';
import { MINUTE_MS } from '../../../utils/time/durations';
import { Meter } from '../components/Meter';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useNow } from '../hooks/useClockSelector';
import { useWording } from '../hooks/useWording';
import { spacing, useTheme } from '../theme/theme';
import { alertColors } from './alertColors';
import { useCountdown } from './useCountdown';

/** The time that an alert has left, in words and as a bar, to go under its title. */
export function AlertCountdown({ alert, timeZone }: { alert: Alert; timeZone: string }): ReactNode {
  const wording = useWording();
  const colors = alertColors(alert, useTheme().scheme);
  const countdown = useCountdown(alert);
  const { starts, until } = alertTimes(wording, alert, useNow(MINUTE_MS), timeZone);
  return (
    <View style={styles.block}>
      <Row spread wrap gap="xs">
        {countdown && (
          <Text variant="label" color={colors.text}>
            {wording.t('alerts:expiresInDuration', { duration: countdown.duration })}
          </Text>
        )}
        <Text variant="footnote" color="textSecondary">
          {starts ?? until}
        </Text>
      </Row>
      {countdown && <Meter fraction={countdown.fraction} color={colors.fill} />}
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: spacing.sm, marginTop: spacing.lg } });
