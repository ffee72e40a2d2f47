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

const NOTHING: Drawing = { sources: {}, layers: {} };

const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function replaceSources(map: MapLibreMap, before: Drawing['sources'], after: Drawing['sources']): void {
  for (const id of Object.keys(before)) if (!(id in after)) map.removeSource(id);
  for (const [id, source] of Object.entries(after)) {
    if (!(id in before)) map.addSource(id, source);
    else if (source !== before[id] && source.type === 'geojson')
      void map.getSource<GeoJSONSource>(id)?.setData(source.data);
  }
}

/**
 * Returns a function that shows a drawing in place of its last one. A source keeps its tiles for as
 * long as it keeps its id, and a slot's layers are replaced only when they differ.
 */
export function createDrawing(map: MapLibreMap): (drawing: Drawing | null) => void {
  let drawn = NOTHING;
  return drawing => {
    const before = drawn;
    drawn = drawing ?? NOTHING;
    const slots = SLOTS.filter(slot => !isSame(before.layers[slot], drawn.layers[slot]));
    for (const slot of slots) before.layers[slot]?.forEach(({ id }) => map.removeLayer(id));
    replaceSources(map, before.sources, drawn.sources);
    for (const slot of slots) drawn.layers[slot]?.forEach(layer => map.addLayer(layer, slot));
  };
}
