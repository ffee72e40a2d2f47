import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from '../shared/components/ErrorBoundary';
import { Notice } from '../shared/components/Notice';
import { RetryButton } from '../shared/components/RetryButton';
import { useWording } from '../shared/hooks/useWording';

/** A card that breaks must not take a warning off the screen with it. */
export function CardBoundary({
  card,
  children,
}: PropsWithChildren<{ card: 'potential' | 'history' }>): ReactNode {
  const { t } = useWording();
  const notice = (retry: () => void): ReactNode => (
    <Notice icon="alert-circle-outline" look="sky" title={t(`home:broken.${card}`)}>
      <RetryButton onRetry={retry} />
    </Notice>
  );
  return <ErrorBoundary fallback={notice}>{children}</ErrorBoundary>;
}
