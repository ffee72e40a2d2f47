import type { MapTiles } from '../../../api/mapPorts';
import { tileOrigins } from '../../../api/providers/tiles/tileOrigins';

/** Confines the page to the tile hosts. A WebView's own filter sees navigations only, not what a page fetches. */
export function withContentPolicy(html: string, tiles: MapTiles): string {
  const origins = tileOrigins(tiles).join(' ');
  const policy = [
    "default-src 'none'",
    `connect-src blob: ${origins}`,
    `img-src blob: data: ${origins}`,
    // The page's own policy narrows this to its one script.
    "script-src 'unsafe-inline' blob:",
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return html.replace('<head>', `<head><meta http-equiv="Content-Security-Policy" content="${policy}">`);
}
