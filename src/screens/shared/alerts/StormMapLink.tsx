import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { ListCard } from '../components/ListCard';
import { ListRow } from '../components/ListRow';
import { useWording } from '../hooks/useWording';

export function StormMapLink(): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="radar"
        color="accent"
        title={t('alerts:stormMap.title')}
        detail={t('alerts:stormMap.detail')}
        onPress={() => navigation.navigate('StormMap', undefined, { pop: true })}
      >
        <Icon name="chevron-right" size={20} />
      </ListRow>
    </ListCard>
  );
}
