import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Divider } from '../shared/components/Divider';
import { ListRow } from '../shared/components/ListRow';
import { useLoaded } from '../shared/hooks/useLoaded';
import { useWording } from '../shared/hooks/useWording';
import { useServices } from '../shared/services';

export function OutbreakLink({ outbreakId }: { outbreakId: string }): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation();
  const outbreak = useLoaded(useServices().archive.outbreaks)?.find(({ id }) => id === outbreakId);
  if (outbreak === undefined) return null;
  return (
    <>
      <ListRow
        icon="weather-tornado"
        title={outbreak.name}
        detail={t('event:outbreak', { total: format.number(outbreak.tornadoCount) })}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Explorer', params: { outbreak: outbreakId } }, { pop: true })
        }
        hasChevron
      />
      <Divider />
    </>
  );
}
