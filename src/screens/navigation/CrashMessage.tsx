import type { ReactNode } from 'react';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { Screen } from '../shared/components/Screen';
import { useWording } from '../shared/hooks/useWording';

interface Props {
  onRetry: () => void;
  onBack?: () => void;
}

export function CrashMessage({ onRetry, onBack }: Props): ReactNode {
  const { t } = useWording();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common:crash.title')}
        detail={`${t('common:crash.message')} ${t('common:safety.followOfficial')}`}
      >
        <Button label={t('common:retry')} onPress={onRetry} />
        {onBack && <Button look="text" label={t('common:back')} onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}
