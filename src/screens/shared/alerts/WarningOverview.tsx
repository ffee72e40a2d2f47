import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Alert } from '../../../utils/alerts/alert';
import { alertTimes } from '../../../utils/alerts/alertWording';
import { MINUTE_MS } from '../../../utils/time/durations';
import { Meter } from '../components/Meter';
import { Row } from '../components/Row';
import { Tag } from '../components/Tag';
import { Text } from '../components/Text';
import { useNow } from '../hooks/useClockSelector';
import { useWording } from '../hooks/useWording';
import { spacing, useTheme } from '../theme/theme';
import { alertColors } from './alertColors';
import { AlertTitle } from './AlertTitle';
import { useCountdown } from './useCountdown';

/** A warning's name, tags and countdown, on its own colour. No lesser alert fills its card. */
export function WarningOverview({ alert, timeZone }: { alert: Alert; timeZone: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { fill, ink, inset } = alertColors(alert, useTheme().scheme);
  const countdown = useCountdown(alert);
  const { issued, starts, until } = alertTimes(wording, alert, useNow(MINUTE_MS), timeZone);
  return (
    <View style={[styles.block, { backgroundColor: fill }]}>
      <AlertTitle alert={alert} isFilled />
      {alert.tags.length > 0 && (
        <Row wrap>
          {alert.tags.map(tag => {
            const colors =
              tag === 'emergency' || tag === 'pds' ? { fill: ink, ink: fill } : { fill: inset, ink };
            return <Tag key={tag} look="stamp" label={t(`alerts:tag.${tag}`)} {...colors} />;
          })}
        </Row>
      )}
      <View style={styles.countdown}>
        <Row spread wrap style={styles.figures}>
          {countdown && (
            <View>
              <Text variant="label" color={ink}>
                {t('alerts:expiresIn')}
              </Text>
              <Text variant="display" color={ink}>
                {countdown.duration.split(/(\D+)/).map((part, index) =>
                  index % 2 === 0 ? (
                    part
                  ) : (
                    <Text key={index} color={ink} style={styles.unit}>
                      {part}
                    </Text>
                  ),
                )}
              </Text>
            </View>
          )}
          <Text variant="footnote" color={ink} style={countdown && styles.times}>
            {[starts ?? issued, until].filter(Boolean).join('\n')}
          </Text>
        </Row>
        {countdown && <Meter fraction={countdown.fraction} color={ink} trackColor={inset} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.md, padding: spacing.cardPadding },
  countdown: { gap: spacing.xs },
  figures: { alignItems: 'flex-end', rowGap: 0 },
  // On a phone, the line height of nested text would apply to the figures around it too.
  unit: { lineHeight: undefined },
  times: { flexGrow: 1, textAlign: 'right', paddingBottom: spacing.xs },
});
