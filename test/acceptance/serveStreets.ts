import type { Page } from '@playwright/test';

const headers = { 'Access-Control-Allow-Origin': '*' };

/** By OpenMapTiles layer: a road just north of a point, and a pond just south of it. */
function layersAround({ lat, lon }) {
  const line = (...offsets) => offsets.map(([east, north]) => [lon + east, lat + north]);
  const road = { type: 'LineString', coordinates: line([-0.1, 0.008], [0.1, 0.008]) };
  const pond = {
    type: 'Polygon',
    coordinates: [line([0, -0.005], [-0.01, -0.01], [0.01, -0.01], [0, -0.005])],
  };
  return {
    water: { type: 'Feature', geometry: pond, properties: { class: 'lake' } },
    transportation: { type: 'Feature', geometry: road, properties: { class: 'motorway' } },
    transportation_name: { type: 'Feature', geometry: road, properties: { name: 'Test Road' } },
  };
}

/** Answers the street layer of the `offline` scenario as the provider would: a TileJSON, then vector tiles. */
export async function serveStreets(page: Page, centre): Promise<void> {
  const { geoJSONToTile } = await import('@maplibre/geojson-vt');
  const { fromGeojsonVt } = await import('@maplibre/vt-pbf');
  await page.route('**/stand-in-tiles/*/streets/**', route => {
    const { origin } = new URL(route.request().url());
    return route.fulfill({ headers, json: { tilejson: '3.0.0', tiles: [`${origin}/vector/{z}/{x}/{y}`] } });
  });
  await page.route('**/vector/**', route => {
    const [z, x, y] = route.request().url().split('/').slice(-3).map(Number);
    const layers = Object.entries(layersAround(centre))
      .map(([name, feature]) => [name, geoJSONToTile(feature, z, x, y, { clip: true })])
      .filter(([, tile]) => tile);
    const tile = fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: 4096 });
    return route.fulfill({ headers, body: Buffer.from(tile) });
  });
}
