import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Place } from '../../utils/places/place';
import { ListRow } from '../shared/components/ListRow';
import { Loading } from '../shared/components/Loading';
import { ModalSheet } from '../shared/components/ModalSheet';
import { ReadingView } from '../shared/components/ReadingView';
import { Text } from '../shared/components/Text';
import type { LiveReading } from '../shared/hooks/useFeed';
import { useWording } from '../shared/hooks/useWording';
import type { StormItem, StormLayer } from './stormItem';

interface Props {
  layer: StormLayer;
  reading: LiveReading<StormItem[]>;
  place: Place;
  onChoose: (item: StormItem) => void;
  onClose: () => void;
}

/** One layer as a list, which is also the way to it without the map. */
export function LayerSheet({ layer, reading, place, onChoose, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { status } = reading.state;
  const none =
    status === 'fresh' ? (
      <Text color="textSecondary">{t(`stormMap:${layer}.empty`, { place: place.name })}</Text>
    ) : (
      status === 'unconfirmed' && <Loading />
    );
  const row = (item: StormItem): ReactNode => (
    <ListRow
      key={item.id}
      testID="storm-item"
      icon={item.icon}
      title={item.title}
      detail={item.facts}
      onPress={() => onChoose(item)}
      hasChevron
    />
  );
  return (
    <ModalSheet title={t(`stormMap:${layer}.title`)} onClose={onClose}>
      <ReadingView reading={reading} failureTitle={t(`stormMap:${layer}.failed`)} timeZone={place.timeZone}>
        {items => (items.length === 0 ? none : <View>{items.map(row)}</View>)}
      </ReadingView>
    </ModalSheet>
  );
}
