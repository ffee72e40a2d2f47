import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { deferred } from '../components/deferred';
import { Screen } from '../components/Screen';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { SkyProps } from './SkyPicture';

// The words come first: the artwork and its animation library fade in behind them.
const Sky = deferred(async () => (await import('./Sky')).Sky);

/** A screen over the sky, in the dark palette. With no sky to show, the ground is plain. */
export function SkyScreen({ sky, children }: PropsWithChildren<{ sky: SkyProps | null }>): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <Screen backdrop={sky && <Sky {...sky} />}>{children}</Screen>
    </ThemeProvider>
  );
}
