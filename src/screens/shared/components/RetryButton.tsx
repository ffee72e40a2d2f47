import type { ReactNode } from 'react';
import { useWording } from '../hooks/useWording';
import { Button } from './Button';

export function RetryButton({ onRetry, isBusy }: { onRetry: () => unknown; isBusy?: boolean }): ReactNode {
  const { t } = useWording();
  return <Button look="text" label={t('common:retry')} isBusy={isBusy} onPress={() => void onRetry()} />;
}
