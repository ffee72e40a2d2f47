import { createTestSources } from '../../../test/fakes/createTestSources';
import { collection, minute } from '../../../test/fixtures/alerts';
import { moore, toronto } from '../../../test/fixtures/places';
import { DAY_MS } from '../../utils/time/durations';
import { weatherFeed } from './weatherFeed';

describe('in the U.S.', () => {
  const CELL = 'https://api.weather.gov/gridpoints/OUN/1,2';
  const quantity = (unit, value) => ({ unitCode: `wmoUnit:${unit}`, value });
  const period = (hour, more) => ({
    startTime: minute(hour * 60 - 20),
    temperature: 50,
    temperatureUnit: 'F',
    windSpeed: '5 to 10 mph',
    windDirection: 'SSE',
    relativeHumidity: quantity('percent', 80),
    icon: '/icons/land/night/tsra_hi,40/skc?size=small',
    shortForecast: 'Patchy Fog',
    ...more,
  });
  const forecast = (...periods) => ({ properties: { periods } });
  const observation = (tempC, more) => ({
    properties: {
      timestamp: minute(-15),
      temperature: quantity('degC', tempC),
      windSpeed: quantity('km_h-1', 36),
      windDirection: quantity('degree_(angle)', 270),
      relativeHumidity: quantity('percent', null),
      icon: null,
      textDescription: 'Mostly Cloudy',
      ...more,
    },
  });

  function setUp() {
    const sources = createTestSources();
    sources.http
      .reply('/points/', {
        properties: { forecastHourly: `${CELL}/forecast/hourly`, observationStations: `${CELL}/stations` },
      })
      .reply(
        '/stations?limit=5',
        collection(...[...'ABCD'].map(id => ({ properties: { stationIdentifier: id } }))),
      )
      .reply('/hourly', forecast(...Array.from({ length: 40 }, (_, index) => period(index - 2))))
      .reply('/latest', observation(20));
    return { ...sources, read: () => sources.feeds.read(weatherFeed, moore, { force: true }) };
  }

  test('shows the observation, fills its holes from this hour, and lists the next 24', async () => {
    const { value } = await setUp().read();
    expect(value).toMatchObject({
      placeId: moore.id,
      tempC: 20,
      windMs: 10,
      windFromDeg: 270,
      humidityPct: 80,
      symbol: 'cloudy',
      isNight: false,
    });
    expect(value.hourly).toHaveLength(24);
    expect(value.hourly[0]).toEqual({ timeMs: Date.parse(minute(-20)), tempC: 10, symbol: 'thunderstorm' });
  });

  test('zero degrees and a calm are readings, not holes', async () => {
    const { http, read } = setUp();
    http.reply('/A/', observation(0, { windSpeed: quantity('km_h-1', 0) }));
    expect((await read()).value).toMatchObject({ tempC: 0, windMs: 0, windFromDeg: null });
  });

  test('skips a station with no temperature or an old reading, and tries only three', async () => {
    const { http, read } = setUp();
    http
      .reply('/A/', observation(null))
      .reply('/B/', observation(30, { timestamp: minute(-91) }))
      .reply('/C/', observation(25));
    expect((await read()).value.tempC).toBe(25);

    http.on('/C/', { failure: 'timeout' });
    expect((await read()).value).toMatchObject({
      tempC: 10,
      windMs: expect.closeTo(4.47),
      windFromDeg: 157.5,
    });
  });

  test('reads the coming shape of the forecast, and its words where there is no icon', async () => {
    const { http, read } = setUp();
    http.reply('/latest', observation(null));
    http.reply(
      '/hourly',
      forecast(
        period(0, { temperature: quantity('degC', 26), windSpeed: quantity('km_h-1', 18), icon: null }),
      ),
    );
    expect((await read()).value).toMatchObject({ tempC: 26, windMs: 5, symbol: 'fog' });
  });

  test('shows the present weather when only the forecast is down', async () => {
    const { http, read } = setUp();
    http.on('/hourly', { status: 500, body: '' });
    expect((await read()).value).toMatchObject({ tempC: 20, humidityPct: null, hourly: [] });
  });

  test('does not pass off yesterday’s replies as the present', async () => {
    const { clock, read } = setUp();
    clock.advance(2 * DAY_MS);
    expect((await read()).status).toBe('failed');
  });

  test('with known stations, sends every request before any reply has come', async () => {
    const { http, read } = setUp();
    await read();
    http.requests = [];
    http.on('', () => new Promise(() => undefined));
    void read();
    await new Promise(setImmediate);
    expect(http.requests.map(url => url.split('/').at(-1))).toEqual(['hourly', 'latest', 'latest', 'latest']);
  });

  test.each([
    [
      'a point outside the grid',
      'notCovered',
      404,
      { type: 'https://api.weather.gov/problems/InvalidPoint' },
    ],
    [
      'a point offshore',
      'notCovered',
      200,
      { properties: { forecastHourly: null, observationStations: null } },
    ],
    [
      'an address on another host',
      'malformed',
      200,
      { properties: { forecastHourly: 'https://other.test/', observationStations: CELL } },
    ],
  ])('stops at %s', async (_name, kind, status, body) => {
    const { http, read } = setUp();
    http.on('/points/', { status, body: JSON.stringify(body) });
    expect(await read()).toMatchObject({ status: 'failed', failure: { kind } });
    expect(http.requests).toHaveLength(1);
  });
});

describe('in Canada', () => {
  const measure = en => ({ value: { en } });
  const site = (id, lat, lon) => ({
    id,
    properties: { identifier: id },
    geometry: { type: 'Point', coordinates: [lon, lat] },
  });
  const hour = {
    timestamp: minute(40),
    temperature: measure(12),
    iconCode: { value: 12 },
    wind: { speed: measure(18) },
  };

  function setUp(current) {
    const { http, feeds } = createTestSources();
    http
      .reply(
        'properties=identifier,name.en',
        collection(site('on-24', 43.59, -79.64), site('on-143', 43.65, -79.38), {}),
      )
      .reply('/items/on-143?f=json', {
        properties: {
          currentConditions: current && {
            timestamp: { en: minute(-20) },
            temperature: measure(15),
            ...current,
          },
          hourlyForecastGroup: { hourlyForecasts: ['odd', hour] },
        },
      });
    return { http, read: (place = toronto) => feeds.read(weatherFeed, place, { force: true }) };
  }

  test('reads the nearest site, where icon 0 is a clear sky and "calm" is no wind', async () => {
    const { read } = setUp({
      iconCode: { value: 0 },
      wind: { speed: measure('calm') },
      relativeHumidity: measure(70),
    });
    expect((await read()).value).toMatchObject({
      tempC: 15,
      symbol: 'clear',
      windMs: 0,
      humidityPct: 70,
      hourly: [{ tempC: 12 }],
    });
  });

  test.each([
    ['a sky that is not reported', { iconCode: { value: 29 } }, 15],
    ['an old observation', { timestamp: { en: minute(-200) } }, 12],
    ['no observation', undefined, 12],
  ])('the first forecast hour stands in for %s', async (_name, current, tempC) => {
    expect((await setUp(current).read()).value).toMatchObject({
      tempC,
      symbol: 'rain',
      windMs: 5,
      humidityPct: null,
    });
  });

  test('asks for the list of sites once', async () => {
    const { http, read } = setUp({});
    await read();
    await read();
    expect(http.requests.map(url => url.includes('on-143'))).toEqual([false, true, true]);
  });

  test('does not borrow the weather of a site far away', async () => {
    expect(await setUp({}).read({ ...toronto, lat: 46 })).toEqual({
      status: 'failed',
      failure: { kind: 'notCovered' },
    });
  });
});
