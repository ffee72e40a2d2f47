import { useTheme, type Palette } from './theme';

/** The name of a palette colour, or a colour value from another table of the tokens. */
export type Color = keyof Palette | (string & {});

export function useColor(color: Color): string {
  const named: Partial<Record<string, string>> = useTheme().colors;
  return named[color] ?? color;
}
