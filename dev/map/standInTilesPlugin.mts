import type { Connect, Plugin, PreviewServer, ViteDevServer } from 'vite';
import { drawTile } from './tiles/drawTile.mts';

const TILE_PATH = /^\/(severe|quiet)\/(imagery|terrain|radar)\/(\d{1,2})\/(\d{1,6})\/(\d{1,6})\.png$/;

const serveTile: Connect.NextHandleFunction = (request, response, next) => {
  // The sandboxed map page has no origin of its own.
  response.setHeader('Access-Control-Allow-Origin', '*');
  const { pathname, searchParams } = new URL(request.url ?? '', 'http://localhost');
  const [, weather, kind, z, x, y] = TILE_PATH.exec(pathname) ?? [];
  if (kind !== 'imagery' && kind !== 'terrain' && kind !== 'radar') {
    response.writeHead(503).end();
    return;
  }
  const tile = {
    z: Number(z),
    x: Number(x),
    y: Number(y),
    isSevere: weather === 'severe',
    time: searchParams.get('time') ?? '',
    storms: searchParams.getAll('storm').map(storm => storm.split(',').map(Number)),
    startMs: Number(searchParams.get('start')),
  };
  drawTile(kind, tile).then(png => response.writeHead(200, { 'Content-Type': 'image/png' }).end(png), next);
};

function mount({ middlewares }: ViteDevServer | PreviewServer): void {
  middlewares.use('/stand-in-tiles', serveTile);
}

/** Draws the demo's imagery, terrain and radar, and refuses them in the `offline` and `errors` scenarios. */
export const standInTilesPlugin: Plugin = {
  name: 'stand-in-tiles',
  configureServer: mount,
  configurePreviewServer: mount,
};
