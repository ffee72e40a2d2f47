import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { useWording } from '../hooks/useWording';

export function StormMapLink({ look }: { look?: 'sky' }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  return (
    <Card look={look} style={styles.card}>
      <ListRow
        icon="radar"
        color="accent"
        title={t('alerts:stormMap.title')}
        detail={t('alerts:stormMap.detail')}
        onPress={() => navigation.navigate('StormMap', undefined, { pop: true })}
        hasChevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
