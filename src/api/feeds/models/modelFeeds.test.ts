import { createDemoHttp } from '../../../../dev/demo/demoHttp';
import { createTestPotential } from '../../../../test/fakes/createTestPotential';
import { anchorage, moore, toronto } from '../../../../test/fixtures/places';
import { HOUR_MS } from '../../../utils/time/durations';
import { modelForecastFeed, modelNowFeed } from './modelFeeds';

const DOWN = { status: 503, body: '' };
const NO_MATCH = '<ServiceException code="NoMatch"/>';

const filesAsked = requestsTo => requestsTo('nomads').map(url => url.match(/file=([^&]+)/)[1]);

/** Passes the requests that match on to the demo agencies, by way of `wrap`. */
function intercept({ http, clock }, pattern, wrap) {
  const demo = createDemoHttp('severe', clock);
  http.on(pattern, url => wrap((address = url) => demo.getBytes({ url: address }), url));
}

test('six hours of HRRR cost six requests, the current hour first, for a rounded position', async () => {
  const { scoreAt, requestsTo } = createTestPotential('severe', '2026-05-07T01:20:00Z');
  await scoreAt(moore);
  expect(filesAsked(requestsTo)).toEqual([2, 3, 4, 5, 6, 7].map(lead => `hrrr.t23z.wrfsfcf0${lead}.grib2`));
  expect(requestsTo('nomads')[0]).toMatch(
    /dir=\/hrrr.20260506\/conus.*toplat=35.55&bottomlat=35.05&leftlon=-97.85&rightlon=-97.15$/,
  );
});

test.each([
  ['NOMADS', moore, 'nomads', 2],
  ['GeoMet', toronto, 'GetFeatureInfo', 6],
])('keeps within what %s takes at once', async (_host, place, pattern, limit) => {
  const world = createTestPotential('severe');
  const inFlight = [0];
  intercept(world, pattern, async pass => {
    inFlight.push(inFlight.at(-1) + 1);
    await new Promise(setImmediate);
    inFlight.push(inFlight.at(-1) - 1);
    return pass();
  });
  await world.scoreAt(place);
  expect(Math.max(...inFlight)).toBe(limit);
});

test('the current hour does not wait for the other five', async () => {
  const { feeds, http } = createTestPotential('severe');
  http.on(/wrfsfcf0[3-7]/, () => new Promise(() => undefined));
  void feeds.read(modelForecastFeed, moore);
  expect(await feeds.read(modelNowFeed, moore)).toMatchObject({ status: 'fresh', value: { model: 'hrrr' } });
});

test.each([
  ['404', { status: 404, body: '' }],
  ['403', { status: 403, body: '' }],
  ['a web page', { status: 200, body: '<html>Data file is not present</html>' }],
])('goes back one run when a late one gives %s', async (_name, reply) => {
  const { http, scoreAt, requestsTo } = createTestPotential('severe');
  http.on('hrrr.t19z', reply);
  expect((await scoreAt(moore)).run).toEqual({ model: 'hrrr', runMs: Date.parse('2026-05-06T18:00:00Z') });
  expect(filesAsked(requestsTo)).toEqual([
    'hrrr.t19z.wrfsfcf02.grib2',
    ...[3, 4, 5, 6, 7, 8].map(lead => `hrrr.t18z.wrfsfcf0${lead}.grib2`),
  ]);
});

test('takes the later hours from the run before when the newest is half out', async () => {
  const { http, scoreAt } = createTestPotential('severe');
  http.on(/t19z.wrfsfcf0[5-7]/, { status: 404, body: '' });
  const { hours } = await scoreAt(moore);
  expect(hours.map(({ run }) => new Date(run.runMs).getUTCHours())).toEqual([19, 18, 18, 18, 18, 18]);
});

test.each([
  ['a redirect', { status: 302, body: '' }],
  ['its rate limit', { status: 200, body: '<html>Over Rate Limit</html>' }],
  ['an empty reply', { status: 200, body: '' }],
  ['a server error', DOWN],
  ['a time-out', { failure: 'timeout' }],
  ['the whole grid', { status: 200, body: new Uint8Array(2_600_000) }],
])('leaves NOMADS for the other host at once on %s', async (_name, reply) => {
  const { http, scoreAt, requestsTo } = createTestPotential('severe');
  http.on('nomads', reply);
  expect((await scoreAt(moore)).run.model).toBe('rdps');
  expect(requestsTo('nomads')).toHaveLength(1);
});

test('does not pass off a file for another hour as the present', async () => {
  const world = createTestPotential('severe');
  intercept(world, 'filter_hrrr', (pass, url) => pass(url.replace('20260506', '20260505')));
  expect((await world.scoreAt(moore)).run.model).toBe('rdps');
});

test.each([
  ['quiet', 12],
  ['severe', 24],
])('six %s hours of RDPS cost %d requests, all on one run', async (scenario, count) => {
  const { scoreAt, requestsTo } = createTestPotential(scenario);
  await scoreAt(toronto);
  const [first, ...rest] = requestsTo('RDPS');
  expect(first).toMatch(/BBOX=43.65,-79.45,43.75,-79.35&.*TIME=2026-05-06T21:00:00Z$/);
  expect(rest).toEqual(
    Array(count - 1).fill(expect.stringMatching(/DIM_REFERENCE_TIME=2026-05-06T18:00:00Z$/)),
  );
});

test('calm air in a Canadian model is no fuel and no cap, not a missing value', async () => {
  const { value } = await createTestPotential('quiet').feeds.read(modelNowFeed, toronto);
  expect(value.environment).toMatchObject({ mlcape: 0, mlcin: -1 });
});

test.each([
  ['21', 21],
  ['22', 21],
  ['23', 28],
])('at %s UTC, GDPS is asked %d times, and only for its three-hour steps', async (hour, count) => {
  const { http, scoreAt, requestsTo } = createTestPotential('severe', `2026-05-06T${hour}:20:00Z`);
  http.on('nomads', DOWN);
  expect((await scoreAt(anchorage)).hourly).not.toContain(null);
  expect(requestsTo('GDPS')).toEqual(Array(count).fill(expect.stringMatching(/&TIME=[\d-]+T(21|00|03|06)/)));
});

test('GDPS still answers when its past step is gone', async () => {
  const { http, scoreAt } = createTestPotential('severe', '2026-05-06T22:20:00Z');
  http.on('nomads', DOWN).reply('&TIME=2026-05-06T21', NO_MATCH);
  expect((await scoreAt(anchorage)).run.model).toBe('gdps');
});

test.each([moore, toronto, anchorage])('asks for no model hour twice at $name', async place => {
  const { feeds, clock, scoreAt, requestsTo } = createTestPotential('severe');
  for (let step = 0; step < 6; step++) {
    await scoreAt(place);
    await feeds.read(modelForecastFeed, { ...place, lat: place.lat + 0.005 }, { force: true });
    clock.advance(HOUR_MS / 2);
  }
  const asked = requestsTo(/nomads|GetFeatureInfo/).map(url => url.replace(/&DIM_.*/, ''));
  expect(asked.length).toBeGreaterThan(6);
  expect([...new Set(asked)]).toEqual(asked);
});

test('moves on to the next RDPS run once it is out', async () => {
  const { clock, scoreAt } = createTestPotential('severe');
  const runHours = [];
  for (let hour = 0; hour < 7; hour++) {
    runHours.push(new Date((await scoreAt(toronto)).hours[5].run.runMs).getUTCHours());
    clock.advance(HOUR_MS);
  }
  expect(runHours).toEqual([18, 18, 18, 18, 18, 18, 0]);
});
