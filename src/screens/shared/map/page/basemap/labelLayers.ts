import type { ExpressionSpecification, LayerSpecification, MapLibreMap } from 'maplibre-gl';
import type { MapLook } from '../../protocol';
import { byZoom } from '../byZoom';
import type { Drawing } from '../drawing';
import { ofKind } from '../features';
import { FONTS, labelPaint } from '../labelStyle';
import { paletteOf } from '../palette';
import { paintDisc, sprite } from '../sprite';
import type { PageState } from '../stage';
import { planGround } from './groundPlan';

const IS_SETTLEMENT = ofKind('city', 'town', 'village');

function bySize(city: number, town: number, village: number): ExpressionSpecification {
  return ['match', ['get', 'kind'], 'city', city, 'town', town, village];
}

/** A soft glow that hints at a town's size. It has no edge, since the real limits are not on hand. */
function townGlow(look: MapLook): LayerSpecification {
  return {
    id: 'town-glow',
    type: 'circle',
    source: 'labels',
    minzoom: 6,
    filter: IS_SETTLEMENT,
    paint: {
      'circle-color': paletteOf(look).town,
      'circle-opacity': 0.6,
      'circle-blur': 1,
      'circle-pitch-alignment': 'map',
      'circle-radius': [
        'interpolate',
        ['exponential', 2],
        ['zoom'],
        6,
        bySize(12, 5, 1.5),
        11,
        bySize(384, 160, 48),
      ],
    },
  };
}

function regionNames(look: MapLook): LayerSpecification {
  return {
    id: 'region-names',
    type: 'symbol',
    source: 'labels',
    maxzoom: 7,
    filter: ofKind('region'),
    layout: {
      'text-field': ['get', 'text'],
      'text-font': FONTS.regular,
      'text-size': byZoom([3, 9], [6, 12]),
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.14,
      'text-max-width': 7,
    },
    paint: { ...labelPaint(look), 'text-color': paletteOf(look).textTertiary, 'text-halo-width': 1 },
  };
}

function townNames(map: MapLibreMap, { look, replay, markers = [] }: PageState): LayerSpecification {
  const { label, labelHalo } = paletteOf(look);
  const dot = sprite(map, `town ${look.scheme}`, [6, 6], context => {
    paintDisc(context, 3, labelHalo);
    paintDisc(context, 2, label);
  });
  const namedByMarkers = markers.flatMap(marker => marker.label ?? []);
  return {
    id: 'town-names',
    type: 'symbol',
    source: 'labels',
    filter: ['all', IS_SETTLEMENT, ['!', ['in', ['get', 'text'], ['literal', namedByMarkers]]]],
    layout: {
      'symbol-sort-key': ['case', ['get', 'isOnPath'], bySize(-3, -2, -1), ['get', 'minZoom']],
      'icon-image': dot,
      'icon-allow-overlap': true,
      'text-field': ['get', 'text'],
      'text-font': FONTS.regular,
      'text-size': ['interpolate', ['linear'], ['zoom'], 7, 11, 10, bySize(14, 13, 11.5)],
      'text-variable-anchor': ['bottom', 'left', 'right', 'top'],
      // On a replay's path, a name stands far enough off for the tornado's marker to pass.
      'text-radial-offset': ['case', ['all', ['get', 'isOnPath'], replay !== undefined], 1.9, 0.55],
      'text-padding': 3,
    },
    paint: labelPaint(look, 'strong'),
  };
}

export function labelLayers(map: MapLibreMap, state: PageState): Drawing['layers'] {
  const { surface, isAnnotated } = planGround(state);
  return {
    texture: surface === 'bundled' ? [townGlow(state.look)] : [],
    labels: isAnnotated ? [regionNames(state.look), townNames(map, state)] : [],
  };
}
