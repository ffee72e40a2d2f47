import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { tokens, type Palette, type Scheme } from './theme';

const { elevation, ...roles } = tokens.paperTheme;

const fonts = configureFonts({ config: { fontFamily: tokens.type.body.fontFamily, fontWeight: 'normal' } });

function resolve(names: Record<string, string>, palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(names).map(([role, name]) => [role, palette[name as keyof Palette]]),
  );
}

function applyTokens(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...resolve(roles, palette),
      elevation: { ...base.colors.elevation, ...resolve(elevation, palette) },
    },
  };
}

export const PAPER_THEMES: Record<Scheme, MD3Theme> = {
  light: applyTokens(MD3LightTheme, tokens.color.light),
  dark: applyTokens(MD3DarkTheme, tokens.color.dark),
};
