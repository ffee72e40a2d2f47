import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Bar } from '../../utils/tornadoes/chartBars';
import { Text } from '../shared/components/Text';
import { useMeasured } from '../shared/hooks/useMeasured';
import { useWording } from '../shared/hooks/useWording';
import { themedStyles } from '../shared/theme/theme';

interface Props {
  label: string;
  bars: Bar[];
  /** Of the tallest bar. */
  height: number;
}

/** With less room than this for each bar, only the tallest shows its count. */
const COUNT_WIDTH = 21;
/** Ticks are thinned out until each has this much room a character. */
const TICK_CHAR_WIDTH = 7;

export function BarChart({ label, bars, height }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  const [width, measureWidth] = useMeasured('width', Infinity);
  const barWidth = width / bars.length;
  const tickWidth = Math.max(...bars.map(bar => bar.tick.length)) * TICK_CHAR_WIDTH;
  const tickStep = Math.max(1, Math.ceil(tickWidth / barWidth));
  const most = Math.max(1, ...bars.map(bar => bar.count));
  const spoken = bars.map(({ name, count }) => t('story:bar', { period: name, value: format.number(count) }));
  const brief = (count: number): string =>
    count < 1000
      ? format.number(count)
      : t('story:thousands', { value: format.number(count / 1000, count < 2000 ? 1 : 0) });

  return (
    <View
      accessible
      role="img"
      aria-label={[label, ...spoken].join('. ')}
      onLayout={measureWidth}
      style={styles.chart}
    >
      {bars.map(({ name, tick, count }, index) => (
        <View key={name} style={styles.column}>
          {(count === most || (count > 0 && barWidth >= COUNT_WIDTH)) && (
            <Text
              variant="caption"
              color={count === most ? 'text' : 'textTertiary'}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {brief(count)}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count === most && styles.tallest,
              count === 0 && styles.empty,
              { height: Math.max(2, (height * count) / most) },
            ]}
          />
          <Text variant="caption" color="textTertiary" maxFontSizeMultiplier={1} style={styles.label}>
            {index % tickStep === 0 ? tick : ' '}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'flex-end' },
  column: { flex: 1, maxWidth: 52, alignItems: 'center', gap: 1 },
  bar: {
    width: '78%',
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.chartNeutral,
  },
  tallest: { backgroundColor: colors.accent },
  empty: { backgroundColor: colors.meterTrack },
  label: { width: 60, textAlign: 'center' },
}));
