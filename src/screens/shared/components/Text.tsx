import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { tokens } from '../theme/theme';
import { useColor, type Color } from '../theme/useColor';

export type TextVariant = keyof typeof tokens.type;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Color;
}

const variants = StyleSheet.create(tokens.type as Record<TextVariant, TextStyle>);

/** Type of this size is already large, and would only overflow if it doubled. */
const LARGE_FONT_SIZE = 28;

export function Text({ variant = 'body', color = 'text', style, ...rest }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={tokens.type[variant].fontSize >= LARGE_FONT_SIZE ? 1.2 : 2}
      {...rest}
      style={[variants[variant], { color: useColor(color) }, style]}
    />
  );
}
