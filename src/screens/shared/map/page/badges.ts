import type { Feature } from 'geojson';
import type { LayerSpecification, MapLibreMap } from 'maplibre-gl';
import type { Position } from '../../../../utils/geo/point';
import type { MapBadge } from '../protocol';
import { ofKind, pointFeature } from './features';
import { FONTS } from './labelStyle';
import { paintStroke, sprite } from './sprite';

const HEIGHT_PX = 20;
const LETTER_WIDTH_PX = 7;

/** Text on a pill. The pill is painted at about the right width, and MapLibre fits it exactly. */
export function badgeFeature(
  map: MapLibreMap,
  position: Position,
  { text, fill, ink }: MapBadge,
  pressId?: string,
): Feature {
  const length = text.length * LETTER_WIDTH_PX;
  const icon = sprite(map, `pill ${fill} ${length}`, [length + HEIGHT_PX + 2, HEIGHT_PX + 2], context =>
    paintStroke(context, `M${-length / 2} 0h${length}`, HEIGHT_PX, fill),
  );
  return pointFeature(position, { kind: 'badge', text, ink, icon, pressId });
}

export function badgeLayer(source: string): LayerSpecification {
  return {
    id: `${source}-badges`,
    type: 'symbol',
    source,
    filter: ofKind('badge'),
    layout: {
      'icon-image': ['get', 'icon'],
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [4, 10, 5, 10],
      'icon-allow-overlap': true,
      'text-allow-overlap': true,
      'text-field': ['get', 'text'],
      'text-font': FONTS.strong,
      'text-size': 11,
      'text-max-width': 30,
    },
    paint: { 'text-color': ['get', 'ink'] },
  };
}
