import { builtAssets } from '../../scripts/assets/builtAssets';
import { createSources } from '../../src/api/createSources';
import { PHONE_MODEL_CHAINS } from '../../src/api/feeds/modelChains';
import { FakeClock } from './FakeClock';
import { FakeHttp } from './FakeHttp';
import { MemoryStorage } from './MemoryStorage';

/** The real feeds, cache and bundled readers over stand-in ports. */
export function createTestSources({
  http = new FakeHttp(),
  storage = new MemoryStorage(),
  clock = new FakeClock(),
  assets = builtAssets,
} = {}) {
  return { ...createSources({ http, storage, clock, assets }, PHONE_MODEL_CHAINS), http, storage, clock };
}
