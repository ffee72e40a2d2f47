import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { boundsAround } from '../../utils/geo/bounds';
import { placeLabel, type Place } from '../../utils/places/place';
import { lastValue } from '../../utils/time/reading';
import { AlertBanner } from '../shared/alerts/AlertBanner';
import { Fill } from '../shared/components/Fill';
import { ScreenHeader } from '../shared/components/ScreenHeader';
import { useMeasured } from '../shared/hooks/useMeasured';
import { useWording } from '../shared/hooks/useWording';
import { MapView } from '../shared/map/MapView';
import type { MapScene } from '../shared/map/protocol';
import { placeMarker } from '../shared/places/placeMarker';
import { readableColumn, spacing } from '../shared/theme/theme';
import { ItemSheet } from './ItemSheet';
import { LayerSheet } from './LayerSheet';
import type { StormItem, StormLayer } from './stormItem';
import { StormPanel } from './StormPanel';
import { useLiveRadar } from './useLiveRadar';
import { useStormLayers } from './useStormLayers';

const VIEW_RADIUS_KM = 70;

/** `items` come most urgent first, and those are drawn on top. */
function sceneOf(items: StormItem[], place: Place): MapScene {
  const inDrawOrder = [...items].reverse();
  return {
    frame: boundsAround(place, VIEW_RADIUS_KM),
    areas: inDrawOrder.flatMap(({ area }) => area ?? []),
    markers: [...inDrawOrder.flatMap(({ marker }) => marker ?? []), placeMarker(place)],
  };
}

export function StormMap({ place }: { place: Place }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [top, measureTop] = useMeasured('height');
  const [bottom, measureBottom] = useMeasured('height');
  const [openLayer, setOpenLayer] = useState<StormLayer | null>(null);
  const [openItem, setOpenItem] = useState<StormItem | null>(null);

  const radar = useLiveRadar(place);
  const layers = useStormLayers(place);
  const { warnings, discussions, reports } = layers;
  const items = useMemo(
    () => [warnings.state, discussions.state, reports.state].flatMap(state => lastValue(state) ?? []),
    [warnings.state, discussions.state, reports.state],
  );

  function open(item: StormItem | undefined): void {
    setOpenLayer(null);
    if (item?.paragraphs) setOpenItem(item);
    else if (item) navigation.navigate('AlertDetail', { id: item.id });
  }

  return (
    <Fill>
      <MapView
        {...useMemo(() => sceneOf(items, place), [items, place])}
        label={t('stormMap:map', { place: place.name })}
        radar={radar.layer}
        covered={{ top, bottom }}
        buttons={['style', 'recentre']}
        onTileStatus={radar.onTileStatus}
        onPress={({ ids }) => open(ids.flatMap(id => items.filter(item => item.id === id))[0])}
        style={StyleSheet.absoluteFill}
      />
      <View onLayout={measureTop} style={[styles.header, { paddingTop: insets.top }]}>
        <ScreenHeader title={t('stormMap:title')} subtitle={placeLabel(place)} />
        <View style={styles.banners}>
          <AlertBanner place={place} />
        </View>
      </View>
      <StormPanel
        radar={radar}
        layers={layers}
        timeZone={place.timeZone}
        onOpen={setOpenLayer}
        onLayout={measureBottom}
      />
      {openLayer && (
        <LayerSheet
          layer={openLayer}
          reading={layers[openLayer]}
          place={place}
          onChoose={open}
          onClose={() => setOpenLayer(null)}
        />
      )}
      {openItem && <ItemSheet item={openItem} onClose={() => setOpenItem(null)} />}
    </Fill>
  );
}

const styles = StyleSheet.create({
  header: { pointerEvents: 'box-none' },
  banners: {
    ...readableColumn,
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
