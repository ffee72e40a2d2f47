import type { FillLayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import type { BasemapShapes } from '../../basemapFormat';
import { byZoom } from '../byZoom';
import type { Drawing } from '../drawing';
import { ofKind } from '../features';
import { paletteOf } from '../palette';
import type { PageState } from '../stage';
import { planGround } from './groundPlan';

export const DETAIL_ZOOM = 3.2;

type Kind = keyof BasemapShapes;

function fill(kind: Kind, color: string): FillLayerSpecification {
  const paint = { 'fill-color': color, 'fill-antialias': false };
  return { id: `${kind}-fill`, type: 'fill', source: 'basemap', filter: ofKind(kind), paint };
}

function line(kind: Kind, paint: LineLayerSpecification['paint']): LineLayerSpecification {
  return { id: `${kind}-line`, type: 'line', source: 'basemap', filter: ofKind(kind), paint };
}

/** Translucent, so that they also read over imagery and outlook areas. */
function borders(color: string): LineLayerSpecification[] {
  return [
    line('counties', {
      'line-color': color,
      'line-opacity': byZoom([DETAIL_ZOOM, 0.1], [6, 0.3], [10, 0.45]),
      'line-width': byZoom([DETAIL_ZOOM, 0.5], [10, 1.1]),
    }),
    line('states', { 'line-color': color, 'line-width': byZoom([2, 0.6], [5, 1], [10, 1.6]) }),
  ];
}

export function bundledLayers(state: PageState): Drawing['layers'] {
  const { land, water, river, label, state: border } = paletteOf(state.look);
  const { surface, isAnnotated } = planGround(state);
  const isBundled = surface === 'bundled';
  const shore = { 'line-color': river, 'line-width': byZoom([2, 0.6], [10, 1.2]) };
  return {
    ground: [
      { id: 'backdrop', type: 'background', paint: { 'background-color': isBundled ? water : land } },
      ...(isBundled ? [fill('land', land)] : []),
    ],
    water: isBundled
      ? [
          line('rivers', { 'line-color': river, 'line-width': byZoom([3, 0.5], [8, 1.5], [13, 4]) }),
          line('land', shore),
          fill('lakes', water),
          line('lakes', shore),
        ]
      : [],
    borders: isAnnotated ? borders(surface === 'imagery' ? label : border) : [],
  };
}
