import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme/theme';
import { Fill } from './Fill';

/** The ground of a plain screen, clear of the status bar and of a notch at the side. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.background;
  return (
    <Fill style={{ backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      {children}
    </Fill>
  );
}
