import { VectorTileSource, type MapLibreMap, type MapSourceDataEvent } from 'maplibre-gl';
import { SECOND_MS } from '../../../../utils/time/durations';
import type { TileStatus } from '../protocol';
import { postToApp } from './bridge';
import type { Stage } from './stage';

const RETRY_MS = 15 * SECOND_MS;

const isRemote = (sourceId: unknown): sourceId is string => /^https?:/.test(String(sourceId));

/** MapLibre raises no error for a 404, and asking again would not help. */
function isMissingTile({ tile }: Pick<MapSourceDataEvent, 'tile'>): boolean {
  return (tile as { state: string } | undefined)?.state === 'errored';
}

function reload(map: MapLibreMap, address: string): void {
  const source = map.getSource(address);
  // It may be the TileJSON that failed, and then there are no tiles to refresh.
  if (source instanceof VectorTileSource) source.setUrl(address);
  else if (source) map.refreshTiles(address);
}

/** Keeps `tileStatus`, and tries failed layers again. One stays failed until a try has gone through whole. */
export function trackTileStatus({ map, state, update }: Stage): void {
  const failedThisTry = new Set<string>();
  const worthRetrying = new Set<string>();
  const inUse = new Set<string>();

  function statusOf(address: string): TileStatus[string] {
    if (failedThisTry.has(address)) return 'failed';
    return map.isSourceLoaded(address) ? 'loaded' : state.tileStatus[address];
  }

  function report(address: string): void {
    inUse.add(address);
    for (const gone of [...inUse].filter(each => !map.getSource(each))) {
      inUse.delete(gone);
      failedThisTry.delete(gone);
    }
    if (!inUse.has(address) || statusOf(address) === state.tileStatus[address]) return;
    const others = Object.entries(state.tileStatus).filter(([each]) => inUse.has(each));
    update({ tileStatus: { ...Object.fromEntries(others), [address]: statusOf(address) } });
    postToApp({ type: 'tileStatus', status: state.tileStatus });
  }

  function retry(): void {
    failedThisTry.clear();
    worthRetrying.forEach(address => reload(map, address));
    worthRetrying.clear();
  }

  function settle(address: string, hasFailed: boolean): void {
    if (hasFailed) failedThisTry.add(address);
    // Layers answer a report by changing the style, which must wait until MapLibre is done with the tile.
    queueMicrotask(() => report(address));
  }

  map.on('sourcedata', event => {
    if (isRemote(event.sourceId) && event.tile) settle(event.sourceId, isMissingTile(event));
  });
  map.on('error', event => {
    if (!('sourceId' in event && isRemote(event.sourceId))) return reportError(event.error);
    worthRetrying.add(event.sourceId);
    settle(event.sourceId, true);
  });
  window.addEventListener('online', retry);
  setInterval(retry, RETRY_MS);
}
