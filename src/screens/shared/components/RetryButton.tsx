import type { ReactNode } from 'react';
import type { LiveReading } from '../hooks/useFeed';
import { useWording } from '../hooks/useWording';
import { Button } from './Button';

export function RetryButton({
  reading: { isChecking, refresh },
}: {
  reading: LiveReading<unknown>;
}): ReactNode {
  const { t } = useWording();
  return <Button look="text" label={t('common:retry')} isBusy={isChecking} onPress={() => void refresh()} />;
}
