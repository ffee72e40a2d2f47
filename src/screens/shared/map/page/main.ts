import { prewarm, setWorkerUrl, type MapLibreMap } from 'maplibre-gl';
import type { AppMessage, PageInput } from '../protocol';
import { addAreas } from './areas';
import { addBundledMap, preloadOutline } from './basemap/bundledMap';
import { addGrid } from './basemap/grid';
import { addImagery } from './basemap/imagery';
import { addLabels } from './basemap/labels';
import { addStreets } from './basemap/streets';
import { addTerrain } from './basemap/terrain';
import { listenToApp, postToApp } from './bridge';
import { followFrame } from './camera';
import { addChrome } from './chrome';
import { createMap } from './createMap';
import { embeddedText } from './embeddedText';
import { reportFirstDraw } from './firstDraw';
import { addFootprint } from './footprint';
import { keepControlsClear } from './keepClear';
import { addMarkers } from './markers';
import { addPath } from './path';
import { reportPresses } from './presses';
import { addRadar } from './radar';
import { addReplay } from './replay/addReplay';
import { addRing } from './ring';
import { createStage, type Stage } from './stage';
import { trackTileStatus } from './tileStatus';
import { addTracks } from './tracks/addTracks';

/** The camera comes first, so that nothing loads for a view that is about to change. */
const LAYERS: ((stage: Stage) => void)[] = [
  followFrame,
  addReplay,
  trackTileStatus,
  addBundledMap,
  addGrid,
  addStreets,
  addImagery,
  addTerrain,
  addRadar,
  addAreas,
  addTracks,
  addFootprint,
  addRing,
  addPath,
  addLabels,
  addMarkers,
  addChrome,
  keepControlsClear,
  reportPresses,
  reportFirstDraw,
];

function changesIn(message: AppMessage): Partial<PageInput> {
  return Object.fromEntries(Object.entries(message).map(([part, value]) => [part, value ?? undefined]));
}

function openStage(map: MapLibreMap, input: PageInput): Stage {
  // Setting it makes a new drawing buffer, even at the same ratio.
  if (map.getPixelRatio() !== input.look.pixelRatio) map.setPixelRatio(input.look.pixelRatio);
  const stage = createStage(map, input);
  LAYERS.forEach(add => add(stage));
  return stage;
}

async function serve(map: MapLibreMap): Promise<void> {
  const life = new AbortController();
  // MapLibre cannot restore custom layers, so the app starts a new page instead.
  map.on('webglcontextlost', () => {
    life.abort();
    postToApp({ type: 'lost' });
  });
  // Without this, the WebGL context lives on until the page is collected.
  window.addEventListener('pagehide', () => map.remove());
  await Promise.all([
    map.once('style.load').then(() => preloadOutline(map)),
    ...Array.from(document.fonts, face => face.load()),
  ]);

  let stage: Stage | undefined;
  listenToApp(life.signal, message => {
    if (stage) stage.update(changesIn(message));
    // The first message holds every part.
    else stage = openStage(map, changesIn(message) as PageInput);
  });
  postToApp({ type: 'ready' });
}

// The suffix makes MapLibre start a classic worker, the only kind that every host allows from a blob.
setWorkerUrl(`${URL.createObjectURL(new Blob([embeddedText('worker')], { type: 'text/javascript' }))}#.cjs`);
// The worker then starts while this thread waits for its WebGL context.
prewarm();

export const map = createMap();

if (map) void serve(map);
else postToApp({ type: 'noWebGl' });
