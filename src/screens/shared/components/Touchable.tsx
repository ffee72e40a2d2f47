import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button of any look that is large enough for a thumb and shows that it was pressed. */
export function Touchable({ style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touchTarget, minWidth: size.touchTarget },
  dimmed: { opacity: 0.6 },
});
