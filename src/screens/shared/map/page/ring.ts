import CheapRuler from 'cheap-ruler';
import type { MapLibreMap } from 'maplibre-gl';
import { toPosition, type Position } from '../../../../utils/geo/point';
import { badgeFeature, badgeLayer } from './badges';
import { createDrawing, type Drawing } from './drawing';
import { areaFeature, geoJson, linesFeature, ofKind } from './features';
import { paletteOf } from './palette';
import type { PageState, Stage } from './stage';

const STEP_DEG = 2;
const LABEL_BEARING_DEG = 45;
const WORLD: Position[] = [
  [-180, -85],
  [180, -85],
  [180, 85],
  [-180, 85],
  [-180, -85],
];

function ringDrawing(map: MapLibreMap, { ring, look }: PageState): Drawing | null {
  if (!ring) return null;
  const { land, radiusRing, onAccent } = paletteOf(look);
  const ruler = new CheapRuler(ring.centre.lat);
  const edgeAt = (bearingDeg: number): Position =>
    ruler.destination(toPosition(ring.centre), ring.radiusKm, bearingDeg % 360);
  const edge = Array.from({ length: 360 / STEP_DEG + 1 }, (_, step) => edgeAt(step * STEP_DEG));
  const features = [
    areaFeature([[WORLD, edge]], { kind: 'outside' }),
    linesFeature([edge], { kind: 'edge' }),
    badgeFeature(map, edgeAt(LABEL_BEARING_DEG), { text: ring.label, fill: radiusRing, ink: onAccent }),
  ];
  return {
    sources: { ring: geoJson(features, { tolerance: 0 }) },
    layers: {
      ring: [
        {
          id: 'ring-dimming',
          type: 'fill',
          source: 'ring',
          filter: ofKind('outside'),
          paint: { 'fill-color': land, 'fill-opacity': 0.55, 'fill-antialias': false },
        },
        {
          id: 'ring-edge',
          type: 'line',
          source: 'ring',
          filter: ofKind('edge'),
          paint: { 'line-color': radiusRing, 'line-width': 1.25 },
        },
      ],
      badges: [badgeLayer('ring')],
    },
  };
}

export function addRing({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['ring', 'look'], state => draw(ringDrawing(map, state)));
}
