import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../utils/i18n/wording';
import type { Place } from '../../../utils/places/place';
import type { PotentialScore } from '../../../utils/potential/potentialScore';
import { trendOf, type Trend } from '../../../utils/potential/trend';
import { Card } from '../components/Card';
import { Fill } from '../components/Fill';
import { Icon, type IconName } from '../components/Icon';
import { Loading } from '../components/Loading';
import { ReadingView } from '../components/ReadingView';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import { spacing } from '../theme/theme';
import { MiniBars } from './MiniBars';
import { ScoreCaveat } from './ScoreCaveat';
import { ScoreFigure } from './ScoreFigure';
import { usePotential } from './usePotential';

const TREND_ICONS: Record<Trend['direction'], IconName> = {
  rising: 'trending-up',
  falling: 'trending-down',
  steady: 'trending-neutral',
};

function Summary({ potential, timeZone }: { potential: PotentialScore; timeZone: string }): ReactNode {
  const { t } = useWording();
  const trend = trendOf(potential.hourly);
  return (
    <>
      <Row spread wrap gap="xs">
        <ScoreFigure score={potential.score}>
          {trend && (
            <Row gap="xs">
              <Icon name={TREND_ICONS[trend.direction]} size={16} />
              <Text variant="footnote" color="textSecondary">
                {t(`potential:trend.${trend.direction}`)}
              </Text>
            </Row>
          )}
        </ScoreFigure>
        <MiniBars potential={potential} timeZone={timeZone} />
      </Row>
      <ScoreCaveat score={potential.score} isFloorUnchecked={potential.isFloorUnchecked} variant="caption" />
      <Text variant="caption" color="textSecondary">
        {joinFacts(!potential.calibrated && t('potential:uncalibrated.short'), t('potential:disclaimer'))}
      </Text>
    </>
  );
}

/** Home's card: the score, its trend and the next six hours. */
export function PotentialCard({ place }: { place: Place }): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const { potential, problem } = usePotential(place);
  const { timeZone } = place;
  if (problem && !potential) return <ReadingView {...problem} timeZone={timeZone} look="sky" />;
  return (
    <Card
      look="sky"
      testID="potential-card"
      onPress={() => navigation.navigate('Potential')}
      style={styles.card}
    >
      <Row>
        <Fill>
          <Text variant="overline" color="textSecondary">
            {t('potential:title')}
          </Text>
        </Fill>
        {problem && potential && (
          <Text variant="caption" color="textSecondary">
            {t('potential:updated', { time: format.time(potential.computedAtMs, timeZone) })}
          </Text>
        )}
        <Icon name="chevron-right" size={18} />
      </Row>
      {potential ? <Summary potential={potential} timeZone={timeZone} /> : <Loading />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { minHeight: 138, gap: spacing.xs, paddingVertical: spacing.md } });
