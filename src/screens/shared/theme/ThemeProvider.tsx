import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { PAPER_THEMES } from './paperTheme';
import { ThemeContext, THEMES, type Scheme } from './theme';

/** Can be nested: whatever lies over the sky is dark in both themes. */
export function ThemeProvider({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>): ReactNode {
  return (
    <ThemeContext value={THEMES[scheme]}>
      <PaperThemeProvider theme={PAPER_THEMES[scheme]}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
