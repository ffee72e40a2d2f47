import { createTestSources } from '../../../../test/fakes/createTestSources';
import { checkAlerts, collection, ECCC_ALERTS, ecccAlert, minute } from '../../../../test/fixtures/alerts';
import { toronto } from '../../../../test/fixtures/places';

function setUp(...features) {
  const sources = createTestSources();
  sources.http.reply(ECCC_ALERTS, collection(...features));
  return sources;
}

const shown = async (...features) => (await checkAlerts(setUp(...features), toronto)).alerts;

test('asks with longitude first, in a small box and in a wide one that hides the position', async () => {
  const sources = setUp();
  await checkAlerts(sources, toronto);
  const items = 'https://api.weather.gc.ca/collections/weather-alerts/items?f=json&limit=1000';
  expect(sources.http.requests.filter(url => url.includes(ECCC_ALERTS))).toEqual([
    `${items}&bbox=-79.426,43.69,-79.406,43.71`,
    `${items}&bbox=-79.8,43.4,-79.1,44`,
  ]);
});

test('joins the areas of one alert, leaving out those where it has ended', async () => {
  const alerts = await shown(
    ecccAlert({ id: '101_fea1-1', feature_name_en: 'Caledon', risk_colour_en: 'yellow' }),
    ecccAlert({ id: '101_fea1-2', feature_name_en: 'Milton', status_en: 'ended' }),
    ecccAlert({
      id: '101_fea1-3',
      feature_name_en: 'Brampton',
      status_en: 'new to us',
      event_end_datetime: minute(50),
    }),
    ecccAlert({ id: '102_fea1-1', status_en: 'Cancelled' }),
  );
  expect(alerts).toMatchObject([
    { id: '101', areas: 'Caledon; Brampton', severity: 'extreme', expiresMs: Date.parse(minute(50)) },
  ]);
});

test('a drawn warning keeps its id from one load to the next, and needs no area name', async () => {
  const drawn = uuid =>
    ecccAlert({ id: `101_${uuid}`, feature_name_en: null, alert_code: 'TRW', alert_name_en: 'tornado' });
  const expected = [{ id: '101', areas: '', event: 'Tornado Warning' }];
  expect(await shown(drawn('0b9e'))).toMatchObject(expected);
  expect(await shown(drawn('77c1'))).toMatchObject(expected);
});

test.each([
  ['Red', 'warning', 'extreme', 'Red Tornado Warning'],
  ['orange', 'warning', 'severe', 'Orange Tornado Warning'],
  ['YELLOW', 'watch', 'moderate', 'Yellow Tornado Warning'],
  [null, 'statement', 'minor', 'Tornado Warning'],
  ['', 'statement', 'minor', 'Tornado Warning'],
  [null, 'warning', 'unknown', 'Tornado Warning'],
  ['grey', 'statement', 'unknown', 'Grey Tornado Warning'],
])('rates colour %j on a %s as %s', async (risk_colour_en, alert_type, severity, headline) => {
  expect(await shown(ecccAlert({ risk_colour_en, alert_type, impact_en: 'Extreme' }))).toMatchObject([
    { severity, headline },
  ]);
});

test.each([
  ['the end of the event, though the message has lapsed', 600, -5, [600]],
  ['the end of the event while that is ahead', 20, 900, [20]],
  ['the end of the message once the event has overrun', -5, 900, [900]],
  ['nothing once both have passed', -5, -1, []],
])('counts down to %s', async (_name, eventEnd, expiration, expected) => {
  const alerts = await shown(
    ecccAlert({ event_end_datetime: minute(eventEnd), expiration_datetime: minute(expiration) }),
  );
  expect(alerts.map(alert => alert.expiresMs)).toEqual(expected.map(count => Date.parse(minute(count))));
});

test.each([[[]], [[ecccAlert()]]])(
  'shows what was sent, and says so, when more alerts matched',
  async features => {
    const sources = createTestSources();
    sources.http.reply(ECCC_ALERTS, { ...collection(...features), numberMatched: 2 });
    const summary = await checkAlerts(sources, toronto);
    expect(summary.alerts).toHaveLength(features.length);
    expect(summary).toMatchObject({ isAllClear: false, failure: { kind: 'malformed' } });
  },
);
