import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../utils/alerts/alert';
import { boundsOf } from '../../utils/geo/bounds';
import { toPosition, type Polygon } from '../../utils/geo/point';
import type { Place } from '../../utils/places/place';
import { alertColors } from '../shared/alerts/alertColors';
import { useWording } from '../shared/hooks/useWording';
import { MapView } from '../shared/map/MapView';
import type { MapScene } from '../shared/map/protocol';
import { placeMarker } from '../shared/places/placeMarker';
import { radius, useTheme } from '../shared/theme/theme';

interface Props {
  alert: Alert;
  polygon: Polygon[];
  place: Place;
}

export function AlertMap({ alert, polygon, place }: Props): ReactNode {
  const { t } = useWording();
  const { fill, text: stroke } = alertColors(alert, useTheme().scheme);
  const scene = useMemo(
    (): MapScene => ({
      frame: boundsOf([...polygon.flat(2), toPosition(place)]),
      areas: [{ id: 'alert', area: polygon, fill, fillOpacity: 0.2, stroke, width: 2 }],
      markers: [placeMarker(place)],
    }),
    [polygon, place, fill, stroke],
  );
  return (
    <MapView {...scene} isStill label={t('alerts:detail.map', { event: alert.event })} style={styles.map} />
  );
}

const styles = StyleSheet.create({ map: { height: 220, borderRadius: radius.card, overflow: 'hidden' } });
