import { View } from 'react-native';
import { PHONE_MODEL_CHAINS, type ModelChains } from '../src/api/feeds/modelChains';
import { ONLINE_TILES } from '../src/api/providers/tiles/onlineTiles';
import { createFetchHttp } from '../src/api/transport/fetchHttp';
import type { Clock, Http } from '../src/api/ports';
import type { Services } from '../src/screens/shared/services';
import type { DemoScenario, Scenario } from './demo/scenario';
import { scenarioStartMs } from './devOptions';
import { showToast } from './frame/toast';
import { createBrowserSurfaces } from './glance/browserSurfaces';
import { demoTiles } from './map/demoTiles';
import { IframeMapHost } from './map/IframeMapHost';
import { browserLocation } from './ports/browserLocation';
import { createBrowserStorage } from './ports/browserStorage';
import { servedAssets } from './ports/servedAssets';

/** NOMADS sends no CORS headers, so a browser can reach only the Canadian models. */
const BROWSER_MODEL_CHAINS: ModelChains = {
  contiguousUs: ['rdps', 'gdps'],
  canada: ['rdps', 'gdps'],
  outlyingUs: ['gdps'],
};

const clock: Clock = { nowMs: () => Date.now() };

/** Loads the stand-in agencies with the first request, so that they are no part of the app's start. */
function deferredDemoHttp(scenario: DemoScenario): Http {
  let http: Promise<Http> | undefined;
  const load = (): Promise<Http> =>
    (http ??= import('./demo/demoHttp').then(demo =>
      demo.createDemoHttp(scenario, clock, scenarioStartMs()),
    ));
  return {
    getText: async request => (await load()).getText(request),
    getBytes: async request => (await load()).getBytes(request),
  };
}

export function createDevServices(scenario: Scenario): Services {
  const storage = createBrowserStorage(scenario);
  return {
    ...(scenario === 'live'
      ? {
          http: createFetchHttp({ cache: 'no-cache' }),
          tiles: ONLINE_TILES,
          modelChains: BROWSER_MODEL_CHAINS,
        }
      : { http: deferredDemoHttp(scenario), tiles: demoTiles(scenario), modelChains: PHONE_MODEL_CHAINS }),
    storage,
    clock,
    location: browserLocation,
    assets: servedAssets,
    surfaces: createBrowserSurfaces(storage),
    share: { share: ({ message, url }) => Promise.resolve(showToast(`Share sheet: ${message} ${url}`)) },
    // In a browser, React Navigation reads links from the address bar by itself.
    links: {
      initial: () => Promise.resolve(null),
      subscribe: () => () => undefined,
      openInBrowser: url => Promise.resolve(void open(url, '_blank', 'noopener')),
    },
    locale: {
      region: navigator.language.match(/-([A-Z]{2})/)?.[1] ?? 'US',
      uses24HourClock:
        new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12 === false,
    },
    MapHost: IframeMapHost,
    KeyboardAvoider: View,
  };
}
