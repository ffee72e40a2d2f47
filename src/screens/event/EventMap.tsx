import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../utils/places/place';
import type { TornadoEvent } from '../../utils/tornadoes/tornado';
import { BackButton } from '../shared/components/BackButton';
import { Fill } from '../shared/components/Fill';
import { Row } from '../shared/components/Row';
import { useWording } from '../shared/hooks/useWording';
import { MapStyleButton } from '../shared/map/MapStyleButton';
import { MapView } from '../shared/map/MapView';
import { radius, size, spacing, useTheme } from '../shared/theme/theme';
import { eventScene } from './eventScene';
import { FootprintLegend } from './FootprintLegend';
import { ShareButton } from './ShareButton';

/** The upper part of Event Detail: the map, with the screen's buttons and the legend over it. */
export function EventMap({ event, place }: { event: TornadoEvent; place?: Place }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { scheme } = useTheme();
  const barTop = useSafeAreaInsets().top + spacing.sm;
  const [legendHeight, setLegendHeight] = useState(0);
  const scene = useMemo(() => eventScene(wording, event, scheme, place), [wording, event, scheme, place]);

  return (
    <Fill style={styles.frame}>
      <MapView
        {...scene}
        label={t('event:map.label')}
        covered={{ top: barTop + size.touchTarget, bottom: radius.sheet + legendHeight }}
        style={styles.map}
      />
      <Row spread style={[styles.overlay, { paddingTop: barTop }]}>
        <BackButton />
        <Row>
          <MapStyleButton />
          <ShareButton event={event} />
        </Row>
      </Row>
      <View style={styles.overlay} onLayout={({ nativeEvent }) => setLegendHeight(nativeEvent.layout.height)}>
        <FootprintLegend event={event} />
      </View>
    </Fill>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'space-between', gap: spacing.sm },
  // It runs on under the rounded corners of the sheet below.
  map: { position: 'absolute', top: 0, left: 0, right: 0, bottom: -radius.sheet },
  overlay: { paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
});
