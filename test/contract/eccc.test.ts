import { weatherFeed } from '../../src/api/feeds/weatherFeed';
import { createTestSources } from '../fakes/createTestSources';
import { FakeClock } from '../fakes/FakeClock';
import { checkAlerts, collection, ECCC_ALERTS } from '../fixtures/alerts';
import { toronto } from '../fixtures/places';
import { describeShared, readShared } from './shared';

const recorded = name => JSON.parse(readShared('recorded/eccc', `${name}.json`));

function replay(reply, time) {
  const sources = createTestSources({ clock: new FakeClock(time) });
  sources.http.reply(ECCC_ALERTS, reply);
  return checkAlerts(sources, toronto);
}

/** The list of sites was never recorded, so Toronto's own page stands in as its one entry. */
async function weatherFrom(page, time) {
  const { http, feeds } = createTestSources({ clock: new FakeClock(time) });
  http
    .reply('/items?', collection(recorded('citypage-toronto-on-143-2026-10-01')))
    .reply('/items/on-143', page);
  return (await feeds.read(weatherFeed, toronto)).value;
}

describeShared('recorded ECCC alerts', () => {
  test('seven features around Toronto are two alerts', async () => {
    const { alerts } = await replay(recorded('alerts-bbox-toronto-hamilton-2026-03-05'), '2026-03-06T02:03Z');
    expect(alerts).toMatchObject([
      {
        headline: 'Yellow Freezing Rain Warning',
        severity: 'moderate',
        expiresMs: Date.parse('2026-03-06T06:00Z'),
      },
      { event: 'Special Weather Statement', severity: 'minor', expiresMs: Date.parse('2026-03-06T14:00Z') },
    ]);
    expect(alerts[0].areas.split('; ')).toHaveLength(6);
    expect(alerts[0].polygon.length).toBeGreaterThanOrEqual(6);
  });

  test('an empty reply is all clear', async () => {
    expect(
      (await replay(recorded('alerts-bbox-toronto-empty-2026-10-26'), '2026-10-26T07:00Z')).isAllClear,
    ).toBe(true);
  });

  test('the ended statement is left out, though its times are still ahead', async () => {
    const { alerts } = await replay(recorded('alerts-mixed-with-ended-2026-10-10'), '2026-10-10T12:00Z');
    expect(alerts).toHaveLength(8);
    expect(alerts.map(alert => alert.areas).join()).not.toContain('Pincher Creek');
  });

  test('Ottawa’s tornado warning leads, even without a colour or an end', async () => {
    const { alerts } = await replay(
      recorded('alerts-ottawa-tornado-warning-few-fields-2026-07-21'),
      '2026-07-21T20:20Z',
    );
    expect(alerts).toHaveLength(5);
    expect(alerts[0]).toMatchObject({ event: 'Tornado Warning', severity: 'unknown', expiresMs: null });
  });

  test('a warning whose message lapses before it begins stays listed', async () => {
    const { alerts } = await replay(
      collection(recorded('alert-feature-expires-before-onset-2026-10-13')),
      '2026-10-14T06:00Z',
    );
    expect(alerts).toMatchObject([
      {
        event: 'Les Suêtes Wind Warning',
        onsetMs: Date.parse('2026-10-14T18:00Z'),
        expiresMs: Date.parse('2026-10-15T01:00Z'),
      },
    ]);
  });

  test('features with empty strings for nulls and no id of their own are read too', async () => {
    const { alerts } = await replay(recorded('alerts-wfs-calgary-2026-11-16'), '2026-11-16T22:00Z');
    expect(alerts).toMatchObject([{ id: '1803123741665981257202611160519', severity: 'minor' }]);
  });
});

describeShared('recorded ECCC weather', () => {
  test('Toronto is cloudy at 20 °C by night', async () => {
    const weather = await weatherFrom(recorded('citypage-toronto-on-143-2026-10-01'), '2026-10-01T02:01Z');
    expect(weather).toMatchObject({
      tempC: 20,
      humidityPct: 70,
      windMs: expect.closeTo(3.89),
      windFromDeg: 203,
      symbol: 'cloudy',
      isNight: true,
    });
    expect(weather.hourly).toHaveLength(24);
  });

  test('Drumheller, given a real time, has a temperature but no sky or wind', async () => {
    const page = recorded('citypage-drumheller-no-condition-EDITED');
    page.properties.currentConditions.timestamp.en = '2026-02-04T03:00:00Z';
    expect(await weatherFrom(page, '2026-02-04T03:20Z')).toMatchObject({
      tempC: -7.6,
      symbol: null,
      windMs: null,
      hourly: [],
    });
  });
});
