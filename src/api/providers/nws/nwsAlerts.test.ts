import { createTestSources } from '../../../../test/fakes/createTestSources';
import {
  checkAlerts,
  collection,
  minute,
  NWS_POINT,
  NWS_WARNINGS,
  nwsAlert,
  vtec,
} from '../../../../test/fixtures/alerts';
import { moore } from '../../../../test/fixtures/places';

function setUp(...features) {
  const sources = createTestSources();
  sources.http.reply(NWS_POINT, collection(...features)).reply(NWS_WARNINGS, collection());
  return sources;
}

const check = (...features) => checkAlerts(setUp(...features), moore);
const idsShown = async (...features) => (await check(...features)).alerts.map(alert => alert.id);

test('asks for real alerts, and gives the position to no better than 100 m', async () => {
  const sources = setUp();
  await checkAlerts(sources, { ...moore, lat: 35.339512, lon: -97.486703 });
  expect(sources.http.requests).toEqual([
    'https://api.weather.gov/alerts/active?point=35.34,-97.487&status=actual&message_type=alert,update',
    'https://api.weather.gov/alerts/active?status=actual&message_type=alert,update&event=Tornado%20Warning',
  ]);
});

test('lasts until the hazard ends, not until the message lapses', async () => {
  const { alerts } = await check(nwsAlert({ expires: minute(-5), ends: minute(90) }));
  expect(alerts).toMatchObject([{ expiresMs: Date.parse(minute(90)), status: 'active', placeId: moore.id }]);
});

test('falls back where the end, the onset or the headline is null', async () => {
  const { alerts } = await check(
    nwsAlert({ ends: null, onset: null, headline: null, effective: minute(-3) }),
  );
  expect(alerts).toMatchObject([
    { expiresMs: Date.parse(minute(30)), onsetMs: Date.parse(minute(-3)), headline: 'Tornado Warning' },
  ]);
});

test('lists an alert that begins in two days, under a name it has never met', async () => {
  expect(
    await idsShown(nwsAlert({ event: 'Meteor Advisory', onset: minute(2880), ends: minute(3000) })),
  ).toEqual(['Meteor Advisory']);
});

test('hides a lapsed message behind a newer one of the same name, but not a current one', async () => {
  const newer = nwsAlert({ id: 'newer', sent: minute(-1) });
  expect(await idsShown(nwsAlert({ id: 'older', expires: minute(-2) }), newer)).toEqual(['newer']);
  expect(await idsShown(nwsAlert({ id: 'older' }), newer)).toEqual(['older', 'newer']);
});

test.each([
  ['a test', { status: 'Test' }],
  ['an exercise', { status: 'Exercise' }],
  ['a cancellation', { messageType: 'Cancel' }],
  ['a cancellation typed as an alert', { parameters: vtec('CAN') }],
  ['a notice of expiry', { parameters: vtec('EXP') }],
  ['a notice of upgrade', { parameters: vtec('UPG') }],
])('does not take %s for a warning', async (_name, properties) => {
  expect(await check(nwsAlert(properties))).toMatchObject({ alerts: [], threat: null, isAllClear: true });
});

test('shows a message that ends one alert and begins another', async () => {
  const VTEC = [...vtec('UPG').VTEC, ...vtec('NEW').VTEC];
  expect(await idsShown(nwsAlert({ parameters: { VTEC } }))).toEqual(['warning']);
});

test('an update replaces the alert it names, but a test message cannot', async () => {
  const update = { id: 'update', references: [{ identifier: 'warning' }] };
  expect(await idsShown(nwsAlert(), nwsAlert(update))).toEqual(['update']);
  expect(await idsShown(nwsAlert(), nwsAlert({ ...update, status: 'Test' }))).toEqual(['warning']);
});

test('an alert that has vanished from the feed is gone after the next check', async () => {
  const sources = setUp(nwsAlert());
  await checkAlerts(sources, moore);
  sources.http.reply(NWS_POINT, collection());
  expect(await checkAlerts(sources, moore)).toMatchObject({ alerts: [], isAllClear: true });
});

test('orders by severity, warning before watch, then expiry, under any tornado warning', async () => {
  const inOrder = [
    { event: 'Tornado Warning', severity: 'Moderate', ends: minute(99) },
    { event: 'Extreme Wind Warning', ends: minute(90) },
    { event: 'Tornado Watch' },
    { event: 'Flash Flood Warning', severity: 'Severe', ends: '2026-05-06T23:00:00+00:00' },
    { event: 'Flood Warning', severity: 'Severe', ends: '2026-05-06T19:00:00-05:00' },
    { event: 'Wind Advisory', severity: 'Minor' },
    { event: 'Air Quality Alert', severity: 'Unknown' },
  ];
  expect(await idsShown(...inOrder.map(nwsAlert).reverse())).toEqual(inOrder.map(({ event }) => event));
});

test('a tornado watch is no warning, though it is rated extreme', async () => {
  expect((await check(nwsAlert({ event: 'Tornado Watch' }))).threat.kind).toBe('watch');
});

test.each([
  [
    { tornadoDamageThreat: ['CATASTROPHIC'], tornadoDetection: ['OBSERVED'] },
    ['emergency', 'observed', 'catastrophic'],
  ],
  [{ tornadoDamageThreat: ['CONSIDERABLE'] }, ['pds', 'considerable']],
  [{ thunderstormDamageThreat: ['CONSIDERABLE'], tornadoDetection: ['POSSIBLE'] }, ['possible']],
])('tags %j as %j', async (parameters, tags) => {
  expect((await check(nwsAlert({ parameters }))).alerts[0].tags).toEqual(tags);
});

test('shows a warning whose every other field is odd', async () => {
  const odd = {
    severity: 7,
    ends: 'soon',
    expires: null,
    parameters: [],
    references: {},
    geometry: { type: 'Blob' },
  };
  expect((await check(nwsAlert(odd))).alerts).toMatchObject([
    { event: 'Tornado Warning', severity: 'unknown', expiresMs: null, polygon: null },
  ]);
});

test('an unreadable alert hides no other, and forbids an all-clear', async () => {
  const unsure = { isAllClear: false, failure: { kind: 'malformed' } };
  expect(await check(null, nwsAlert())).toMatchObject({ ...unsure, alerts: [{ id: 'warning' }] });
  expect(await check({ properties: {} })).toMatchObject(unsure);
  expect(await check({}, nwsAlert({ status: 'Test' }))).toMatchObject(unsure);
});

test('tells a point outside coverage from any other refusal', async () => {
  const refusal = detail => {
    const sources = setUp();
    sources.http.on(NWS_POINT, { status: 400, body: JSON.stringify({ detail }) });
    return checkAlerts(sources, moore);
  };
  expect((await refusal('Parameter "point" is invalid: out of bounds')).failure).toEqual({
    kind: 'notCovered',
  });
  expect((await refusal('Unknown parameter')).failure).toEqual({ kind: 'refused', status: 400 });
});
