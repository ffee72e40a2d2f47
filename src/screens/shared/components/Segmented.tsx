import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { radius, size, tokens, useTheme } from '../theme/theme';

const LOOKS = {
  inset: { track: 'surfaceRaised', fill: 'selected', ink: 'text' },
  floating: { track: 'floating', fill: 'text', ink: 'background' },
} as const;

export interface SegmentedProps<Value> {
  options: readonly Value[];
  value: Value;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
  /** `floating` stands clear of a colourful map. */
  look?: keyof typeof LOOKS;
  style?: StyleProp<ViewStyle>;
}

/** Paper pads each label by this much on either side, which a narrow phone cannot spare. */
const PAPER_LABEL_PADDING = 16;

export function Segmented<Value extends string | number>({
  options,
  value,
  labelOf,
  onChange,
  look = 'inset',
  style,
}: SegmentedProps<Value>): ReactNode {
  const { colors } = useTheme();
  const { track, fill, ink } = LOOKS[look];
  return (
    <SegmentedButtons
      value={String(value)}
      onValueChange={chosen => onChange(options.find(option => String(option) === chosen) ?? value)}
      style={[styles.track, { backgroundColor: colors[track] }, style]}
      buttons={options.map(option => ({
        value: String(option),
        label: labelOf(option),
        checkedColor: colors[ink],
        uncheckedColor: colors.textSecondary,
        style: [styles.segment, option === value && { backgroundColor: colors[fill] }],
        labelStyle: styles.label,
      }))}
    />
  );
}

const CORNER = radius.control - 2;

const styles = StyleSheet.create({
  track: { padding: 2, borderRadius: radius.control },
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
  label: {
    ...tokens.type.label,
    marginVertical: 5,
    marginHorizontal: 6 - PAPER_LABEL_PADDING,
    maxWidth: 1000,
  },
});
