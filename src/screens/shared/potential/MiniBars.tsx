import type { ReactNode } from 'react';
import { View } from 'react-native';
import { forecastHours } from '../../../utils/potential/modelHour';
import type { PotentialScore } from '../../../utils/potential/potentialScore';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { useWording } from '../hooks/useWording';
import { spacing, themedStyles } from '../theme/theme';
import { barColor } from './bandColors';

const POINT_HEIGHT = 5;

/** The six hours at a glance. The trend beside it says the same in words. */
export function MiniBars({
  potential,
  timeZone,
}: {
  potential: PotentialScore;
  timeZone: string;
}): ReactNode {
  const { format } = useWording();
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden style={styles.chart}>
      {forecastHours(potential.startMs).map((timeMs, index) => {
        const score = potential.hourly[index] ?? null;
        return (
          <View key={timeMs} style={styles.hour}>
            <View style={styles.track}>
              {score !== null && (
                <View
                  style={[styles.bar, { height: score * POINT_HEIGHT, backgroundColor: barColor(score) }]}
                />
              )}
            </View>
            <Text
              variant="caption"
              color={index === 0 ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {/^\d+/.exec(format.hour(timeMs, timeZone))?.[0]}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chart: { flexGrow: 1, flexBasis: 96, maxWidth: 128 },
  hour: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    height: 10 * POINT_HEIGHT,
    borderRadius: POINT_HEIGHT,
    backgroundColor: colors.skyCardBorder,
    overflow: 'hidden',
  },
  bar: { borderRadius: POINT_HEIGHT - 1 },
}));
