import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { radius, size, themedStyles, tokens, useTheme } from '../theme/theme';

interface Props<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Paper pads each label by this much on either side, which a narrow phone cannot spare. */
const PAPER_LABEL_PADDING = 16;

export function Segmented<Value extends string | number>({
  options,
  value,
  labelOf,
  onChange,
  style,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SegmentedButtons
      value={String(value)}
      onValueChange={chosen => onChange(options.find(option => String(option) === chosen) ?? value)}
      style={[styles.track, style]}
      buttons={options.map(option => ({
        value: String(option),
        label: labelOf(option),
        checkedColor: colors.text,
        uncheckedColor: colors.textSecondary,
        style: [styles.segment, option === value && styles.selected],
        labelStyle: styles.label,
      }))}
    />
  );
}

const CORNER = radius.control - 2;

const useStyles = themedStyles(({ colors }) => ({
  track: { padding: 2, borderRadius: radius.control, backgroundColor: colors.surfaceRaised },
  segment: {
    flex: undefined,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: size.touchTarget,
    backgroundColor: 'transparent',
    borderWidth: 0,
    borderRadius: CORNER,
    // Paper squares the inner corners of the first and last segment.
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    borderBottomLeftRadius: CORNER,
    borderBottomRightRadius: CORNER,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.selected },
  label: {
    ...tokens.type.label,
    marginVertical: 5,
    marginHorizontal: 6 - PAPER_LABEL_PADDING,
    maxWidth: 1000,
  },
}));
