import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Wording } from '../../utils/i18n/wording';
import type { Coverage } from '../../utils/potential/modelCoverage';
import type { HourScore, PotentialScore } from '../../utils/potential/potentialScore';
import { trendOf } from '../../utils/potential/trend';
import { HOUR_MS } from '../../utils/time/durations';
import type { IconName } from '../shared/components/Icon';
import { Row } from '../shared/components/Row';
import { Tag } from '../shared/components/Tag';
import { Text } from '../shared/components/Text';
import { useWording } from '../shared/hooks/useWording';
import { ScoreCaveat } from '../shared/potential/ScoreCaveat';
import { ScoreFigure } from '../shared/potential/ScoreFigure';
import { spacing } from '../shared/theme/theme';
import type { Color } from '../shared/theme/useColor';

const REDUCED = { fill: 'meterTrack', ink: 'text' };

const COVERAGE_LOOKS: Record<Coverage | 'none', { icon: IconName; fill?: Color; ink?: Color }> = {
  full: { icon: 'check-circle-outline' },
  regional: { icon: 'circle-slice-5', ...REDUCED },
  global: { icon: 'earth', ...REDUCED },
  none: { icon: 'circle-off-outline', ...REDUCED },
};

interface Props {
  potential: PotentialScore;
  hour: HourScore;
  timeZone: string;
}

/** A later hour is named. The current one says where the score is heading. */
function caption({ potential, hour, timeZone }: Props, { t, format }: Wording): string | null {
  if (hour.startMs !== potential.startMs)
    return t('potential:at', { time: format.hour(hour.startMs, timeZone) });
  const trend = trendOf(potential.hourly);
  if (trend === null) return null;
  if (trend.direction === 'steady') return t('potential:trend.steady');
  return t(`potential:turn.${trend.direction}`, {
    time: format.hour(hour.startMs + trend.index * HOUR_MS, timeZone),
  });
}

export function ScoreHeadline(props: Props): ReactNode {
  const wording = useWording();
  const { score, isIncomplete } = props.hour;
  const coverage = props.hour.coverage ?? 'none';
  return (
    <View style={styles.headline}>
      <Row spread wrap gap="xs">
        <ScoreFigure score={score} testID="potential-score">
          <Text variant="footnote" color="textSecondary">
            {caption(props, wording)}
          </Text>
        </ScoreFigure>
        <Tag label={wording.t(`potential:coverage.${coverage}`)} {...COVERAGE_LOOKS[coverage]} />
      </Row>
      <ScoreCaveat score={score} isFloorUnchecked={props.potential.isFloorUnchecked} variant="footnote" />
      {isIncomplete && (
        <Text variant="footnote" color="textSecondary">
          {wording.t('potential:coverage.lowered')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingLeft: spacing.xs, paddingVertical: spacing.xs, gap: spacing.xs },
});
