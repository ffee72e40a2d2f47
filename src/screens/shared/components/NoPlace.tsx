import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWording } from '../hooks/useWording';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** For a screen that needs a place before there is one. `detail` says what it would show. */
export function NoPlace({ detail }: { detail: string }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <EmptyState icon="map-marker-outline" title={t('common:noPlace.title')} detail={detail}>
      <Button
        icon="magnify"
        label={t('common:noPlace.action')}
        onPress={() => navigation.navigate('Search')}
      />
    </EmptyState>
  );
}
