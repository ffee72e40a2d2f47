import type { ReactNode } from 'react';
import { useGoBack } from '../hooks/useGoBack';
import { useWording } from '../hooks/useWording';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const { t } = useWording();
  return <IconButton icon="chevron-left" label={t('common:back')} onPress={useGoBack()} />;
}
