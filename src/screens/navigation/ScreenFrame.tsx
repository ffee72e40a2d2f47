import { useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { Point } from '../../utils/geo/point';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { useGoBack } from '../shared/hooks/useGoBack';
import { CrashMessage } from './CrashMessage';
import { LinkedPlaceGate } from './LinkedPlaceGate';

/** These keep a link's point to themselves: looking into history never moves the place that alerts follow. */
const HISTORY_ROUTES = ['Explorer', 'Event', 'Replay', 'WarningDetail'];

function ScreenFrame({ children }: PropsWithChildren): ReactNode {
  const route = useRoute();
  const goBack = useGoBack();
  const { lat, lon }: Partial<Point> = route.params ?? {};
  const showsLinkedPlace = lat !== undefined && lon !== undefined && !HISTORY_ROUTES.includes(route.name);
  return (
    <ErrorBoundary fallback={retry => <CrashMessage onRetry={retry} onBack={goBack} />}>
      {showsLinkedPlace ? (
        <LinkedPlaceGate lat={lat} lon={lon}>
          {children}
        </LinkedPlaceGate>
      ) : (
        children
      )}
    </ErrorBoundary>
  );
}

/** Wraps every screen, so that a crash in one leaves the alerts within reach. */
export function frameScreen({ children }: PropsWithChildren): ReactElement {
  return <ScreenFrame>{children}</ScreenFrame>;
}
