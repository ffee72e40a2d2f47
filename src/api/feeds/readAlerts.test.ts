import { createTestSources } from '../../../test/fakes/createTestSources';
import {
  boxEastOf,
  checkAlerts,
  collection,
  ECCC_ALERTS,
  ecccAlert,
  minute,
  NWS_POINT,
  NWS_WARNINGS,
  nwsAlert,
  vtec,
} from '../../../test/fixtures/alerts';
import { detroit, moore, windsor } from '../../../test/fixtures/places';
import { MINUTE_MS, SECOND_MS } from '../../utils/time/durations';
import { alertsFeed } from './alertsFeed';

const TIMEOUT = { failure: 'timeout' };

function setUp() {
  const sources = createTestSources();
  sources.http.reply('alerts', collection());
  return sources;
}

const warningEastOf = (place, km, more) =>
  nwsAlert({ id: `${km} km`, geometry: boxEastOf(place, km), ...more });

describe('tornado warnings nearby', () => {
  test('are measured to the nearest edge, up to 25 km, nearest first', async () => {
    const sources = setUp();
    sources.http.reply(NWS_WARNINGS, collection(...[25.2, 24.8, 3].map(km => warningEastOf(moore, km))));
    const { alerts, nearby, threat } = await checkAlerts(sources, moore);
    expect(nearby.map(({ distanceKm }) => distanceKm.toFixed(1))).toEqual(['3.0', '24.8']);
    expect(threat).toMatchObject({ kind: 'nearby', alert: { id: '3 km' } });
    expect(alerts).toEqual([]);
  });

  test('outrank a watch at the place', async () => {
    const sources = setUp();
    sources.http
      .reply(NWS_POINT, collection(nwsAlert({ event: 'Tornado Watch' })))
      .reply(NWS_WARNINGS, collection(warningEastOf(moore, 9)));
    expect((await checkAlerts(sources, moore)).threat.kind).toBe('nearby');
  });

  test('are found across the border, both ways', async () => {
    const sources = setUp();
    sources.http.reply(NWS_WARNINGS, collection(warningEastOf(windsor, -30)));
    expect((await checkAlerts(sources, windsor)).nearby).toMatchObject([{ alert: { source: 'US' } }]);

    const geometry = boxEastOf(detroit, 8);
    const rain = ecccAlert({ id: '102_1', alert_name_en: 'rainfall warning', geometry });
    sources.http
      .reply(NWS_WARNINGS, collection())
      .reply(ECCC_ALERTS, collection(ecccAlert({ geometry }), rain));
    expect((await checkAlerts(sources, detroit)).nearby).toMatchObject([{ alert: { source: 'CA' } }]);
  });

  test('from one agency are shown when the other fails', async () => {
    const sources = setUp();
    sources.http.reply(NWS_WARNINGS, collection(warningEastOf(detroit, -30))).on(ECCC_ALERTS, TIMEOUT);
    expect(await checkAlerts(sources, detroit)).toMatchObject({
      threat: { kind: 'nearby' },
      failure: null,
      nearbyFailure: { kind: 'timeout' },
    });
  });

  test('can fail without hiding the alerts of the place', async () => {
    const sources = setUp();
    sources.http.reply(NWS_POINT, collection(nwsAlert())).on(NWS_WARNINGS, TIMEOUT);
    expect(await checkAlerts(sources, moore)).toMatchObject({
      threat: { kind: 'warning' },
      failure: null,
      nearbyFailure: { kind: 'timeout' },
    });
  });

  test('warn a place that they cover when its own check fails', async () => {
    const sources = setUp();
    sources.http.on(NWS_POINT, TIMEOUT).reply(NWS_WARNINGS, collection(warningEastOf(moore, -10)));
    expect(await checkAlerts(sources, moore)).toMatchObject({
      threat: { kind: 'warning' },
      nearby: [],
      failure: { kind: 'timeout' },
    });
  });

  test.each([
    [NWS_POINT, NWS_WARNINGS],
    [NWS_WARNINGS, NWS_POINT],
  ])('show once, as the newer version, when only %s has the update', async (ahead, behind) => {
    const sources = setUp();
    sources.http
      .reply(behind, collection(warningEastOf(moore, -10, { parameters: vtec('NEW') })))
      .reply(
        ahead,
        collection(warningEastOf(moore, -10, { id: 'update', sent: minute(0), parameters: vtec('CON') })),
      );
    expect(await checkAlerts(sources, moore)).toMatchObject({ alerts: [{ id: 'update' }], nearby: [] });
  });

  test('are not ruled out while one has no polygon', async () => {
    const sources = setUp();
    sources.http.reply(NWS_WARNINGS, collection(nwsAlert())).reply(ECCC_ALERTS, collection(ecccAlert()));
    expect(await checkAlerts(sources, detroit)).toMatchObject({
      nearby: [{ alert: { source: 'CA' }, distanceKm: null }],
      nearbyFailure: { kind: 'malformed' },
    });
  });
});

test.each([
  ['no alert', [], 5],
  ['a wind advisory', [{ event: 'Wind Advisory' }], 5],
  ['a tornado watch', [{ event: 'Tornado Watch' }], 1],
  ['a tornado warning', [{}], 1],
  ['a warning with 2 minutes left', [{ event: 'Flood Warning', ends: minute(2) }], 2],
  ['an expired warning that is still listed', [{ ends: minute(-1) }], 5],
])('under %s, a list is checked again on time', async (_name, alerts, minutes) => {
  const { feeds, http, clock } = setUp();
  http.reply(NWS_POINT, collection(...alerts.map(nwsAlert)));
  const requestsAfter = async waitMs => {
    clock.advance(waitMs);
    await feeds.read(alertsFeed, moore);
    return http.requests.length;
  };
  expect([
    await requestsAfter(0),
    await requestsAfter(minutes * MINUTE_MS - SECOND_MS),
    await requestsAfter(SECOND_MS),
  ]).toEqual([1, 1, 2]);
});

test('offline, a warning stays until it expires, and no all-clear follows', async () => {
  const sources = setUp();
  sources.http.reply(NWS_POINT, collection(nwsAlert()));
  await checkAlerts(sources, moore);
  sources.http.isOffline = true;

  sources.clock.advance(29 * MINUTE_MS);
  expect(await checkAlerts(sources, moore)).toMatchObject({
    threat: { kind: 'warning' },
    failure: { kind: 'offline' },
  });
  sources.clock.advance(MINUTE_MS);
  expect(await checkAlerts(sources, moore)).toMatchObject({ alerts: [], isAllClear: false });
});
