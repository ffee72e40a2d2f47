import type { Feature } from 'geojson';
import type { LayerSpecification, MapLibreMap } from 'maplibre-gl';
import { toPosition } from '../../../../utils/geo/point';
import type { MapLook, MapMarker } from '../protocol';
import { createDrawing } from './drawing';
import { geoJson, pointFeature } from './features';
import { FONTS, labelPaint } from './labelStyle';
import { MARKER_ICONS, markerIcon } from './markerIcons';
import { paletteOf } from './palette';
import type { Stage } from './stage';

function markerFeature(map: MapLibreMap, marker: MapMarker, look: MapLook): Feature {
  const textSize = marker.look === 'place' ? 14 : 11.5;
  const { size, dropPx = 0 } = MARKER_ICONS[marker.look];
  const gapEm = (dropPx + size[1] / 2 + 3) / textSize;
  const below = ['top', [0, gapEm]];
  const elsewhere = ['bottom', [0, -gapEm], 'left', [gapEm, 0], 'right', [-gapEm, 0]];
  const isCallout = marker.look === 'callout';
  return pointFeature(toPosition(marker.point), {
    pressId: marker.id,
    icon: markerIcon(map, marker, look),
    iconOffset: [0, dropPx],
    text: marker.label ?? '',
    textSize,
    ink: (isCallout ? marker.color : undefined) ?? paletteOf(look).text,
    anchors: isCallout ? below : [...below, ...elsewhere],
  });
}

function markerLayer(look: MapLook): LayerSpecification {
  return {
    id: 'marker-symbols',
    type: 'symbol',
    source: 'markers',
    layout: {
      'symbol-z-order': 'source',
      'icon-image': ['get', 'icon'],
      'icon-offset': ['get', 'iconOffset'],
      'icon-allow-overlap': true,
      'icon-padding': 0,
      'text-field': ['get', 'text'],
      'text-font': FONTS.strong,
      'text-size': ['get', 'textSize'],
      'text-variable-anchor-offset': ['get', 'anchors'],
      'text-optional': true,
    },
    paint: { ...labelPaint(look), 'text-color': ['get', 'ink'] },
  };
}

export function addMarkers({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['markers', 'look'], ({ markers = [], look }) =>
    draw(
      markers.length === 0
        ? null
        : {
            sources: { markers: geoJson(markers.map(marker => markerFeature(map, marker, look))) },
            layers: { markers: [markerLayer(look)] },
          },
    ),
  );
}
