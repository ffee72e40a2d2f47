import { act, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { createDemoHttp } from '../../dev/demo/demoHttp';
import { builtAssets } from '../../scripts/assets/builtAssets';
import { PHONE_MODEL_CHAINS } from '../../src/api/feeds/modelChains';
import { ONLINE_TILES } from '../../src/api/providers/tiles/onlineTiles';
import { App } from '../../src/App';
import { encodeRecord } from '../../src/store/persistence/storedRecord';
import { firstRunSettings } from '../../src/store/settingsSlice';
import { FakeClock } from './FakeClock';
import { FakeHttp } from './FakeHttp';
import { createFakeMap } from './FakeMapHost';
import { MemoryStorage } from './MemoryStorage';

/**
 * Starts the whole app as a phone would, at a link, with `place` saved and active. Its sources
 * answer as in the demo `scenario`, unless `http` is told otherwise.
 */
export async function renderApp({
  path = 'home',
  place = null,
  scenario = 'quiet',
  clock = new FakeClock(),
  ...overrides
} = {}) {
  const map = createFakeMap();
  const shared = new MemoryStorage();
  const linkListeners = new Set();
  const services = {
    clock,
    http: new FakeHttp(createDemoHttp(scenario, clock)),
    storage: new MemoryStorage(),
    assets: builtAssets,
    location: { current: jest.fn(async () => ({ status: 'denied' })), openSettings: jest.fn() },
    share: { share: jest.fn(async () => undefined) },
    links: {
      initial: async () => `stormwake://${path}`,
      subscribe: listener => (linkListeners.add(listener), () => linkListeners.delete(listener)),
      openInBrowser: jest.fn(async () => undefined),
    },
    surfaces: {
      readShared: name => shared.get(name),
      writeShared: (name, json) => shared.set(name, json),
      reload: jest.fn(),
      speak: jest.fn(),
    },
    locale: { region: 'US', uses24HourClock: false },
    modelChains: PHONE_MODEL_CHAINS,
    tiles: ONLINE_TILES,
    MapHost: map.MapHost,
    KeyboardAvoider: View,
    ...overrides,
  };
  if (place) {
    await services.storage.set(`place/${place.id}`, encodeRecord({ ...place, savedAtMs: 1 }));
    await services.storage.set(
      'settings',
      encodeRecord({ ...firstRunSettings('US'), activePlaceId: place.id }),
    );
  }
  render(<App services={services} />);
  await act(async () => undefined);
  const openLink = nextPath =>
    act(async () => linkListeners.forEach(listener => listener(`stormwake://${nextPath}`)));
  return { ...services, map, openLink };
}
