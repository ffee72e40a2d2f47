import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import tokens from './tokens.json';

export type Scheme = keyof typeof tokens.color;
export type Palette = (typeof tokens.color)[Scheme];

export interface Theme {
  scheme: Scheme;
  colors: Palette;
}

export { tokens };
export const { spacing, radius, size } = tokens;

/** On a tablet, content keeps to a column that is easy to read. */
export const readableColumn = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

export const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: tokens.color.light },
  dark: { scheme: 'dark', colors: tokens.color.dark },
};

export const ThemeContext = createContext(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives a style sheet for the current theme. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme): Styles => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
