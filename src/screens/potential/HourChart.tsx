import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BANDS, HIGHEST_SCORE_IN } from '../../utils/potential/band';
import { FORECAST_HOURS, forecastHours } from '../../utils/potential/modelHour';
import type { PotentialScore } from '../../utils/potential/potentialScore';
import { Card } from '../shared/components/Card';
import { Text } from '../shared/components/Text';
import { useMeasured } from '../shared/hooks/useMeasured';
import { useWording } from '../shared/hooks/useWording';
import { size, spacing, themedStyles } from '../shared/theme/theme';
import { HourBar, PLOT_HEIGHT, POINT_HEIGHT } from './HourBar';

const AXIS_WIDTH = 58;

/** A stripe for each band, the lowest at the bottom. */
function BandStripes({ isLabeled }: { isLabeled: boolean }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stripes}>
      {BANDS.map((band, index) => {
        const below = BANDS[index - 1];
        const height = (HIGHEST_SCORE_IN[band] - (below ? HIGHEST_SCORE_IN[below] : 0)) * POINT_HEIGHT;
        return (
          <View key={band} style={[styles.stripe, { height }]}>
            {isLabeled && (
              <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1.2}>
                {t(`potential:band.${band}`)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface Props {
  potential: PotentialScore;
  shownMs: number;
  onChoose: (startMs: number) => void;
  timeZone: string;
}

export function HourChart({ potential, shownMs, onChoose, timeZone }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const [width, measureWidth] = useMeasured('width', Infinity);
  // On a narrow phone the bars need the whole width to stay large enough for a thumb.
  const hasAxis = width >= AXIS_WIDTH + FORECAST_HOURS * size.touchTarget;
  return (
    <Card style={styles.card}>
      <View onLayout={measureWidth}>
        <BandStripes isLabeled={hasAxis} />
        <View
          role="radiogroup"
          aria-label={t('potential:nextHours')}
          style={[styles.bars, hasAxis && styles.afterAxis]}
        >
          {forecastHours(potential.startMs).map((startMs, index) => (
            <HourBar
              key={startMs}
              label={index === 0 ? t('potential:now') : format.hour(startMs, timeZone)}
              score={potential.hourly[index] ?? null}
              isShown={startMs === shownMs}
              onPress={() => onChoose(startMs)}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  stripes: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
  },
  stripe: { justifyContent: 'center', borderBottomWidth: 1, borderColor: colors.divider },
  bars: { flexDirection: 'row' },
  afterAxis: { marginLeft: AXIS_WIDTH },
}));
