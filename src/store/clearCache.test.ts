import { openTestStore } from '../../test/fakes/openTestStore';
import {
  boxEastOf,
  checkAlerts,
  collection,
  NWS_POINT,
  NWS_WARNINGS,
  nwsAlert,
} from '../../test/fixtures/alerts';
import { moore } from '../../test/fixtures/places';
import { clearCache } from './clearCache';

test('clearing the cache with no connection frees its space, but takes down no alert', async () => {
  const app = await openTestStore();
  app.http
    .reply(NWS_POINT, collection(nwsAlert({ event: 'Tornado Watch' })))
    .reply(NWS_WARNINGS, collection(nwsAlert({ geometry: boxEastOf(moore, 5) })));
  await checkAlerts(app, moore);
  app.http.isOffline = true;

  await app.dispatch(clearCache());

  expect(await app.cache.prune()).toBe(0);
  expect(await checkAlerts(app, moore)).toMatchObject({
    alerts: [{ event: 'Tornado Watch' }],
    threat: { kind: 'nearby' },
  });
});
