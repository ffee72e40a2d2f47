import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { boundsAround } from '../../utils/geo/bounds';
import type { Bounds, Point } from '../../utils/geo/point';
import type { OutlookArea, OutlookProduct } from '../../utils/outlooks/outlook';
import type { Place } from '../../utils/places/place';
import { useWording } from '../shared/hooks/useWording';
import { MapView } from '../shared/map/MapView';
import type { MapArea } from '../shared/map/protocol';
import { placeMarker } from '../shared/places/placeMarker';
import { useTheme, type Theme } from '../shared/theme/theme';
import { HATCH_DENSITY } from './hatching';

const VIEW_REACH_KM = { eastWest: 650, northSouth: 300 };

/** Wider than it is tall, or the strip of map on a small phone would zoom out to the whole country. */
function viewAround(point: Point): Bounds {
  const [west, , east] = boundsAround(point, VIEW_REACH_KM.eastWest);
  const [, south, , north] = boundsAround(point, VIEW_REACH_KM.northSouth);
  return [west, south, east, north];
}

function toMapArea(level: OutlookArea, id: string, { scheme, colors }: Theme): MapArea {
  const { area, fill, stroke } = level;
  if (level.kind === 'intensity') {
    return {
      id,
      area,
      fill,
      fillOpacity: 0,
      stroke: colors.text,
      width: 1,
      hatch: HATCH_DENSITY[level.intensity],
    };
  }
  // The agency's outlines are chosen for white paper, and vanish on a dark map.
  const paint = scheme === 'light' ? { fillOpacity: 0.7, stroke } : { fillOpacity: 0.65, stroke: fill };
  return { id, area, fill, width: 1.25, ...paint };
}

interface Props {
  product: OutlookProduct;
  areas: OutlookArea[] | undefined;
  place: Place;
  covered: { top: number; bottom: number };
}

export function OutlookMap({ product, areas, place: { lat, lon, name }, covered }: Props): ReactNode {
  const { t } = useWording();
  const theme = useTheme();
  return (
    <MapView
      label={t('outlooks:mapLabel', { day: product.day, layer: t(`outlooks:layer.${product.layer}`) })}
      frame={useMemo(() => viewAround({ lat, lon }), [lat, lon])}
      areas={useMemo(
        () => areas?.map((level, index) => toMapArea(level, `${level.kind}-${index}`, theme)),
        [areas, theme],
      )}
      markers={useMemo(() => [placeMarker({ lat, lon, name })], [lat, lon, name])}
      buttons={['recentre']}
      covered={covered}
      style={StyleSheet.absoluteFill}
    />
  );
}
