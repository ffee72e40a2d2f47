import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWording } from '../hooks/useWording';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** A whole screen for a link that leads nowhere. `detail` names the cause. */
export function DeadEnd({ title, detail }: { title?: string; detail: string }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState icon="link-variant-off" title={title ?? t('common:link.title')} detail={detail}>
        <Button label={t('common:goHome')} onPress={() => navigation.reset({ routes: [{ name: 'Tabs' }] })} />
      </EmptyState>
    </Screen>
  );
}
