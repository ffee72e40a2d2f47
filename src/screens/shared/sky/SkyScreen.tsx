import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { deferred } from '../components/deferred';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { Screen } from '../components/Screen';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { SkyLook } from './skyGradient';
import { UNKNOWN_SKY } from './skyScenes';

// The words come first: the artwork and its animation library fade in behind them.
const Sky = deferred(async () => (await import('./Sky')).Sky);
const Gradient = deferred(async () => (await import('./Gradient')).Gradient);

/** A screen over the sky, in the dark palette. */
export function SkyScreen({ sky, children }: PropsWithChildren<{ sky: SkyLook | null }>): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <Screen
        backdrop={
          <ErrorBoundary fallback={() => null}>
            <Gradient colors={UNKNOWN_SKY} />
            {sky && <Sky {...sky} />}
          </ErrorBoundary>
        }
      >
        {children}
      </Screen>
    </ThemeProvider>
  );
}
