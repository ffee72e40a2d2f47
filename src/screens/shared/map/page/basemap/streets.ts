import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import type { MapLook } from '../../protocol';
import { byZoom } from '../byZoom';
import { createDrawing, type Drawing } from '../drawing';
import { FONTS, labelPaint } from '../labelStyle';
import { paletteOf } from '../palette';
import type { PageState, Stage } from '../stage';

/** By OpenMapTiles class, least first. Widths are in pixels at the closest zoom. */
const ROADS = [
  { id: 'minor-roads', classes: ['minor', 'service'], minzoom: 11, width: 3, opacity: 0.22 },
  { id: 'main-roads', classes: ['primary', 'secondary', 'tertiary'], minzoom: 8, width: 4.5, opacity: 0.3 },
  { id: 'highways', classes: ['motorway', 'trunk'], minzoom: 5, width: 6, opacity: 0.42 },
];

function ofClass(classes: string[]): ExpressionSpecification {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function landAndWater(source: string, look: MapLook): LayerSpecification[] {
  const { town, river, water } = paletteOf(look);
  return [
    {
      id: 'built-up',
      type: 'fill',
      source,
      'source-layer': 'landuse',
      filter: ofClass(['residential', 'suburb', 'commercial', 'industrial', 'retail']),
      paint: { 'fill-color': town, 'fill-opacity': 0.4 },
    },
    { id: 'buildings', type: 'fill', source, 'source-layer': 'building', paint: { 'fill-color': town } },
    { id: 'waterways', type: 'line', source, 'source-layer': 'waterway', paint: { 'line-color': river } },
    {
      id: 'open-water',
      type: 'fill',
      source,
      'source-layer': 'water',
      paint: { 'fill-color': water, 'fill-outline-color': river },
    },
  ];
}

function roads(source: string, look: MapLook): LayerSpecification[] {
  const { outline, text } = paletteOf(look);
  return ROADS.map(({ id, classes, minzoom, width, opacity }) => ({
    id,
    type: 'line',
    source,
    'source-layer': 'transportation',
    minzoom,
    filter: ofClass(classes),
    paint: {
      'line-color': look.style === 'hybrid' ? text : outline,
      'line-opacity': opacity,
      'line-width': byZoom([minzoom, 0.5], [13, width / 2.5], [16, width]),
    },
  }));
}

function roadNames(source: string, look: MapLook): LayerSpecification {
  return {
    id: 'road-names',
    type: 'symbol',
    source,
    'source-layer': 'transportation_name',
    minzoom: 11,
    layout: {
      'symbol-placement': 'line',
      'text-field': ['coalesce', ['get', 'name'], ['get', 'ref']],
      'text-font': FONTS.regular,
      'text-size': 10,
    },
    paint: labelPaint(look),
  };
}

function streetsDrawing({ look, tiles: { streets } }: PageState): Drawing | null {
  if (streets === null || look.style === 'satellite') return null;
  const source = streets.address;
  return {
    sources: { [source]: { type: 'vector', url: source, maxzoom: streets.maxZoom } },
    layers: {
      water: look.style === 'standard' ? landAndWater(source, look) : [],
      roads: roads(source, look),
      roadNames: [roadNames(source, look)],
    },
  };
}

/** The provider's data in our own palette, so that the map looks the same with a connection and without. */
export function addStreets({ map, watch }: Stage): void {
  const draw = createDrawing(map);
  watch(['look', 'tiles'], state => draw(streetsDrawing(state)));
}
