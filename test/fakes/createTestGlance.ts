import { createDemoHttp } from '../../dev/demo/demoHttp';
import { builtAssets } from '../../scripts/assets/builtAssets';
import { runBare } from '../../scripts/glance/runBare';
import { hostOverPorts } from '../../src/api/glance/hostOverPorts';
import { openStore } from '../../src/store/openStore';
import { placeChosen } from '../../src/store/places/placeEvents';
import { createTestSources } from './createTestSources';
import { FakeClock } from './FakeClock';
import { FakeHttp } from './FakeHttp';
import { MemoryStorage } from './MemoryStorage';

/** The app's store and the built glance bundle, joined only by shared files. `time` is Oklahoma's. */
export async function createTestGlance({
  place = null,
  scenario = 'quiet',
  time = '07:00',
  skewMs = 0,
  hasIntl = true,
} = {}) {
  const clock = new FakeClock(`2026-05-06T${time}-05:00`);
  const http = new FakeHttp(createDemoHttp(scenario, clock));
  const files = new MemoryStorage();
  const surfaces = {
    readShared: name => files.get(name),
    writeShared: (name, json) => files.set(name, json),
    reload: jest.fn(),
  };
  const locale = { region: 'US', uses24HourClock: true };
  const store = await openStore({ ...createTestSources({ http, clock }), surfaces, locale });
  const host = hostOverPorts({ http, surfaces, assets: builtAssets });
  const bundle = (hasIntl ? '' : 'delete globalThis.Intl;') + (await builtAssets.read('glance/bundle'));
  const deviceClock = { nowMs: () => clock.nowMs() + skewMs };

  /** Dispatches in the app, and lets it pass the result on. */
  async function inApp(action) {
    await store.dispatch(action);
    await new Promise(setImmediate);
  }

  const ask = async (question, placeId) =>
    JSON.parse(await runBare(bundle, host, deviceClock, { ask: question, placeId }));

  if (place) await inApp(placeChosen({ place }));
  return { clock, http, files, surfaces, store, inApp, ask };
}
