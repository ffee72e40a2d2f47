import type { Theme as NavigationTheme } from '@react-navigation/native';
import { tokens, type Theme } from '../shared/theme/theme';

const font = { fontFamily: tokens.type.caption.fontFamily, fontWeight: 'normal' } as const;

export function navigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.tabBar,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}
