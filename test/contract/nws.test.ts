import { weatherFeed } from '../../src/api/feeds/weatherFeed';
import { reflow } from '../../src/utils/alerts/reflow';
import { createTestSources } from '../fakes/createTestSources';
import { FakeClock } from '../fakes/FakeClock';
import { checkAlerts, collection, NWS_POINT, NWS_WARNINGS } from '../fixtures/alerts';
import { moore } from '../fixtures/places';
import { describeShared, readShared } from './shared';

const recorded = name => JSON.parse(readShared('recorded/nws', `${name}.json`));

function replay(name, time, { query = NWS_POINT, point = {} } = {}) {
  const sources = createTestSources({ clock: new FakeClock(time) });
  sources.http.reply('alerts', collection()).reply(query, recorded(name));
  return checkAlerts(sources, { ...moore, ...point });
}

function edmond(time = '2026-11-06T14:50Z') {
  const sources = createTestSources({ clock: new FakeClock(time) });
  sources.http
    .reply('/points/', recorded('edmond-ok/points'))
    .reply('/gridpoints/OUN/99,102/forecast/hourly', recorded('edmond-ok/forecast-hourly'))
    .reply('/gridpoints/OUN/99,102/stations', recorded('edmond-ok/stations'))
    .reply('/stations/KPWA/observations/latest', recorded('edmond-ok/observation-latest-KPWA'));
  return { ...sources, read: async () => (await sources.feeds.read(weatherFeed, moore)).value };
}

describeShared('recorded NWS alerts', () => {
  test('Daytona has four, the warning first', async () => {
    const { alerts } = await replay('alerts-point-daytona-4-alerts-2026-10-26', '2026-10-26T07:10Z');
    expect(alerts).toHaveLength(4);
    expect(alerts[0]).toMatchObject({
      event: 'Coastal Flood Warning',
      severity: 'severe',
      sender: 'NWS Melbourne FL',
      polygon: null,
      expiresMs: Date.parse('2026-10-29T06:00Z'),
    });
  });

  test('Houston is all clear', async () => {
    expect((await replay('alerts-point-houston-empty-2026-10-26', '2026-10-26T07:10Z')).isAllClear).toBe(
      true,
    );
  });

  test('a point out of bounds is not covered', async () => {
    const sources = createTestSources();
    sources.http.on(NWS_POINT, {
      status: 400,
      body: JSON.stringify(recorded('alerts-point-out-of-bounds-400')),
    });
    expect(await checkAlerts(sources, moore)).toMatchObject({
      isAllClear: false,
      failure: { kind: 'notCovered' },
    });
  });

  test('a warning covers Harlan, is near Middlesboro, and is nothing to Moore', async () => {
    const threatAt = async point =>
      (
        await replay('alerts-active-tornado-warnings-2024-04-03', '2024-04-03T00:36Z', {
          query: NWS_WARNINGS,
          point,
        })
      ).threat;
    expect(await threatAt({ lat: 36.843, lon: -83.322 })).toMatchObject({
      kind: 'warning',
      alert: { seriesId: 'KJKL.TO.W.0008', tags: ['radar'] },
    });
    expect(await threatAt({ lat: 36.608, lon: -83.717 })).toMatchObject({
      kind: 'nearby',
      distanceKm: expect.closeTo(18, 0),
    });
    expect(await threatAt(moore)).toBeNull();
  });

  test('of 21 messages in chains, only one is neither replaced nor an ending', async () => {
    const { alerts } = await replay('alerts-history-tornado-warnings-2026-11-22', '2026-11-21T23:35Z');
    expect(alerts).toMatchObject([{ seriesId: 'KMLB.TO.W.0005', issuedMs: Date.parse('2026-11-21T23:33Z') }]);
  });

  test('watch 706 is a watch, and statements without an end last as long as their message', async () => {
    const { alerts, threat } = await replay(
      'alerts-active-tornado-watch-706-2026-11-22',
      '2026-11-22T02:15Z',
    );
    expect(threat).toMatchObject({ kind: 'watch', alert: { severity: 'extreme' } });
    expect(alerts.filter(alert => alert.expiresMs !== null)).toHaveLength(13);
  });

  test('the keep-alive test message is left out', async () => {
    const { alerts, failure } = await replay(
      'alerts-active-with-test-message-2026-10-13',
      '2026-10-13T13:24Z',
    );
    expect(alerts).toHaveLength(7);
    expect(alerts.map(alert => alert.event)).not.toContain('Test Message');
    expect(failure).toBeNull();
  });

  test('every alert in the nation is readable, and loses no word in reflow', async () => {
    const name = 'alerts-active-national-2026-10-13';
    const time = '2026-10-13T00:01Z';
    const { alerts, failure } = await replay(name, time);
    const unlapsed = recorded(name)
      .features.map(({ properties }) => properties)
      .filter(
        ({ expires, ends }) => Math.min(Date.parse(expires), Date.parse(ends ?? expires)) > Date.parse(time),
      );
    expect(failure).toBeNull();
    expect(unlapsed.length).toBeGreaterThan(160);
    expect(alerts.map(({ id }) => id)).toEqual(expect.arrayContaining(unlapsed.map(({ id }) => id)));
    for (const { description } of alerts)
      expect(reflow(description).join(' ').match(/\S+/g)).toEqual(description.match(/\S+/g));
  });

  test('every request uses only paths and parameters that the service declares', async () => {
    const { paths, components } = recorded('openapi-3.11.0');
    const sources = edmond();
    await Promise.all([sources.read(), checkAlerts(sources, moore)]);
    expect(sources.http.requests).toHaveLength(8);
    for (const url of sources.http.requests.map(address => new URL(address))) {
      const path = Object.keys(paths).find(template =>
        new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(url.pathname),
      );
      const declared = [paths[path], paths[path].get]
        .flatMap(({ parameters = [] }) => parameters)
        .map(({ $ref, name }) => name ?? components.parameters[$ref.split('/').at(-1)].name);
      expect(declared).toEqual(expect.arrayContaining([...url.searchParams.keys()]));
    }
  });
});

describeShared('recorded NWS weather', () => {
  test('Edmond is foggy at 7 °C, with the humidity of its forecast', async () => {
    const weather = await edmond().read();
    expect(weather).toMatchObject({
      tempC: 7,
      symbol: 'fog',
      humidityPct: 100,
      windMs: expect.closeTo(5.66),
      windFromDeg: 30,
      isNight: false,
    });
    expect(weather.hourly).toHaveLength(24);
  });

  test('the forecast’s coming shape reads the same way', async () => {
    const { http, read } = edmond('2026-09-02T07:30Z');
    http.reply('/hourly', recorded('forecast-hourly-156-periods-feature-flags'));
    expect(await read()).toMatchObject({
      tempC: expect.closeTo(26.11),
      windMs: expect.closeTo(4.47),
      windFromDeg: 180,
      symbol: 'partlyCloudy',
    });
  });

  test('Fargo’s null wind is unknown, not calm', async () => {
    const fargo = recorded('observation-latest-KFAR-null-wind-2023');
    const { http, read } = edmond(fargo.properties.timestamp);
    http.reply('/latest', fargo);
    expect(await read()).toMatchObject({
      tempC: fargo.properties.temperature.value,
      windMs: null,
      windFromDeg: null,
    });
  });

  test('each of Salt Lake City’s observations reads as the latest', async () => {
    for (const observation of recorded('observations-list-KSLC-limit5').features) {
      const { timestamp, temperature, relativeHumidity } = observation.properties;
      const { http, read } = edmond(timestamp);
      http.reply('/latest', observation);
      expect(await read()).toMatchObject({ tempC: temperature.value, humidityPct: relativeHumidity.value });
    }
  });

  test('Rota’s observation, given a real time, takes its missing sky from the forecast', async () => {
    const [{ properties }] = recorded('observations-list-PGRO-null-icon-EDITED').features;
    const { http, read } = edmond();
    http.reply('/latest', { properties: { ...properties, timestamp: '2026-11-06T14:45:00Z' } });
    expect(await read()).toMatchObject({ tempC: properties.temperature.value, symbol: 'fog' });
  });
});
