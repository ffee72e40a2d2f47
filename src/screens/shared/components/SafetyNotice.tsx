import type { ReactNode } from 'react';
import { useWording } from '../hooks/useWording';
import { Notice } from './Notice';

export function SafetyNotice(): ReactNode {
  const { t } = useWording();
  return (
    <Notice
      look="accent"
      icon="shield-alert-outline"
      title={t('common:safety.followOfficial')}
      detail={t('common:safety.noNotifications')}
    />
  );
}
