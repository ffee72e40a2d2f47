import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme/theme';

interface Props extends ViewProps {
  gap?: keyof typeof spacing;
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = 'sm', spread = false, wrap = false, style, ...rest }: Props): ReactNode {
  return (
    <View
      {...rest}
      style={[styles.row, { gap: spacing[gap] }, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
