import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useAppSelector } from '../../store/hooks';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { PAPER_THEMES } from '../shared/theme/paperTheme';
import { ThemeProvider } from '../shared/theme/ThemeProvider';
import { CrashMessage } from './CrashMessage';
import { RootNavigator } from './RootNavigator';
import { StorageProblemBar } from './StorageProblemBar';
import { UnderOverlays } from './UnderOverlays';
import { useFollowDevice } from './useFollowDevice';

/** What surrounds every screen: the theme, the status bar and the last line of defence. */
export function Shell(): ReactNode {
  useFollowDevice();
  const appearance = useAppSelector(state => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeProvider scheme={scheme}>
      <PaperProvider theme={PAPER_THEMES[scheme]}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <ErrorBoundary fallback={retry => <CrashMessage onRetry={retry} />}>
          <UnderOverlays>
            <RootNavigator />
          </UnderOverlays>
        </ErrorBoundary>
        <StorageProblemBar />
      </PaperProvider>
    </ThemeProvider>
  );
}
