import type { ReactNode } from 'react';
import { View } from 'react-native';
import { bandOf } from '../../utils/potential/band';
import { Text } from '../shared/components/Text';
import { Touchable } from '../shared/components/Touchable';
import { useWording } from '../shared/hooks/useWording';
import { barColor } from '../shared/potential/bandColors';
import { radius, spacing, themedStyles, THEMES } from '../shared/theme/theme';

export const POINT_HEIGHT = 9;
export const PLOT_HEIGHT = 10 * POINT_HEIGHT;

/** A shorter bar has no room for its figure, which then stands above it. */
const HOLDS_FIGURE_FROM = 3;

function Bar({ score }: { score: number }): ReactNode {
  const styles = useStyles();
  const holdsFigure = score >= HOLDS_FIGURE_FROM;
  const figure = (
    <Text
      variant="bodyStrong"
      color={holdsFigure ? THEMES.dark.colors.background : 'text'}
      maxFontSizeMultiplier={1.2}
      style={styles.figure}
    >
      {score}
    </Text>
  );
  return (
    <>
      {!holdsFigure && figure}
      <View style={[styles.bar, { height: score * POINT_HEIGHT, backgroundColor: barColor(score) }]}>
        {holdsFigure && figure}
      </View>
    </>
  );
}

interface Props {
  label: string;
  score: number | null;
  isShown: boolean;
  onPress: () => void;
}

export function HourBar({ label, score, isShown, onPress }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const spoken =
    score === null
      ? t('potential:hourUnknown', { time: label })
      : t('potential:hour', { time: label, score, band: t(`potential:band.${bandOf(score)}`) });
  return (
    <Touchable
      role="radio"
      aria-checked={isShown}
      aria-label={spoken}
      disabled={score === null}
      onPress={onPress}
      style={styles.hour}
    >
      <View style={styles.plot}>
        {score === null ? <Text style={styles.figure}>–</Text> : <Bar score={score} />}
      </View>
      <View style={[styles.label, isShown && styles.shownLabel]}>
        <Text variant="caption" color={isShown ? 'background' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hour: { flex: 1, gap: spacing.xs + 2 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
  bar: { borderTopLeftRadius: radius.badge, borderTopRightRadius: radius.badge },
  figure: { textAlign: 'center', paddingVertical: 3 },
  label: { alignItems: 'center', paddingVertical: 2, borderRadius: radius.pill },
  shownLabel: { backgroundColor: colors.text },
}));
