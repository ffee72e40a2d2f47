import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { Fill } from './Fill';

/** The ground of a screen. Children keep clear of the status bar and a notch; `backdrop` runs under them. */
export function Screen({ backdrop, children }: PropsWithChildren<{ backdrop?: ReactNode }>): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Fill style={{ backgroundColor: useTheme().colors.background }}>
      {backdrop}
      <Fill style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>{children}</Fill>
    </Fill>
  );
}
