import type { GeoJSONSource, LayerSpecification, MapLibreMap, SourceSpecification } from 'maplibre-gl';

/** From the ground up. Each is a hidden layer of the style, and what belongs to it goes just beneath. */
export const SLOTS = [
  'ground',
  'texture',
  'water',
  'imagery',
  'roads',
  'radar',
  'areaFills',
  'borders',
  'areaLines',
  'tracks',
  'ring',
  'path',
  'replay',
  'roadNames',
  'labels',
  'badges',
  'markers',
  'top',
] as const;

export interface Drawing {
  sources: Record<string, SourceSpecification>;
  layers: Partial<Record<(typeof SLOTS)[number], LayerSpecification[]>>;
}

type PaintName = Parameters<MapLibreMap['setPaintProperty']>[1];
type PaintValue = Parameters<MapLibreMap['setPaintProperty']>[2];

const NOTHING: Drawing = { sources: {}, layers: {} };

function differsInPaintAlone(a: LayerSpecification, b: LayerSpecification): boolean {
  return a.id === b.id && JSON.stringify({ ...a, paint: null }) === JSON.stringify({ ...b, paint: null });
}

function removeLayers(
  map: MapLibreMap,
  before: LayerSpecification[] = [],
  after: LayerSpecification[] = [],
): void {
  for (const old of before)
    if (!after.some(layer => differsInPaintAlone(old, layer))) map.removeLayer(old.id);
}

function replaceSources(map: MapLibreMap, before: Drawing['sources'], after: Drawing['sources']): void {
  for (const id of Object.keys(before)) if (!(id in after)) map.removeSource(id);
  for (const [id, source] of Object.entries(after)) {
    if (!(id in before)) map.addSource(id, source);
    else if (source !== before[id] && source.type === 'geojson')
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
  }
}

function placeLayers(map: MapLibreMap, slot: string, layers: LayerSpecification[] = []): void {
  layers.reduceRight((idAbove, layer) => {
    const paint = Object.entries(layer.paint ?? {}) as [PaintName, PaintValue][];
    if (map.getLayer(layer.id)) paint.forEach(([name, value]) => map.setPaintProperty(layer.id, name, value));
    else map.addLayer(layer, idAbove);
    return layer.id;
  }, slot);
}

/**
 * Returns a function that shows a drawing in place of its last one, with as little work for MapLibre
 * as it can: a source keeps its tiles while it keeps its id, and a change of paint only repaints.
 */
export function createDrawing(map: MapLibreMap): (drawing: Drawing | null) => void {
  let drawn = NOTHING;
  return drawing => {
    const before = drawn;
    drawn = drawing ?? NOTHING;
    for (const slot of SLOTS) removeLayers(map, before.layers[slot], drawn.layers[slot]);
    replaceSources(map, before.sources, drawn.sources);
    for (const slot of SLOTS) placeLayers(map, slot, drawn.layers[slot]);
  };
}
