import type { ExpressionSpecification } from 'maplibre-gl';
import { badgeLayer } from './badges';
import type { Drawing } from './drawing';
import { ofKind } from './features';

/** An area fainter than this is known by its outline, which gets a dark edge to show on pale ground and radar. */
const FAINT_FILL = 0.3;

function unlessHidden(opacity: ExpressionSpecification | number): ExpressionSpecification {
  return ['case', ['to-boolean', ['feature-state', 'isHidden']], 0, opacity];
}

export function areaLayers(source: string): Drawing['layers'] {
  return {
    areaFills: [
      {
        id: `${source}-fills`,
        type: 'fill',
        source,
        filter: ofKind('area'),
        paint: {
          'fill-color': ['get', 'fill'],
          'fill-opacity': unlessHidden(['get', 'fillOpacity']),
          'fill-antialias': false,
        },
      },
      {
        id: `${source}-hatching`,
        type: 'fill',
        source,
        filter: ['has', 'pattern'],
        paint: {
          'fill-pattern': ['get', 'pattern'],
          'fill-opacity': unlessHidden(1),
          'fill-antialias': false,
        },
      },
    ],
    areaLines: [
      {
        id: `${source}-casings`,
        type: 'line',
        source,
        filter: ['all', ofKind('area'), ['<', ['get', 'fillOpacity'], FAINT_FILL]],
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': '#0B1118',
          'line-opacity': unlessHidden(0.6),
          'line-width': ['+', ['get', 'width'], 1.25],
        },
      },
      {
        id: `${source}-outlines`,
        type: 'line',
        source,
        filter: ofKind('area'),
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': ['get', 'stroke'],
          'line-opacity': unlessHidden(1),
          'line-width': ['get', 'width'],
          'line-dasharray': ['array', 'number', ['get', 'dash']],
        },
      },
    ],
    badges: [badgeLayer(source)],
  };
}
