import { createTestPotential } from '../../../test/fakes/createTestPotential';
import {
  boxEastOf,
  collection,
  minute,
  NWS_POINT,
  NWS_WARNINGS,
  nwsAlert,
} from '../../../test/fixtures/alerts';
import { anchorage, detroit, moore, toronto } from '../../../test/fixtures/places';
import {
  mesoscaleLayer,
  outlookFeature,
  outlookFile,
  reportsFile,
  squareAround,
} from '../../../test/fixtures/spc';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';

const DOWN = { status: 503, body: '' };
const ALL_MODELS = /nomads|GetFeatureInfo/;

/** A tornado warning until 22:10 UTC, whose nearest edge is this far from Moore. */
const warnNearMoore = (http, km) =>
  http.reply(NWS_WARNINGS, collection(nwsAlert({ ends: minute(50), geometry: boxEastOf(moore, km) })));

const overMoore = (label, times) => outlookFile(outlookFeature(label, [[squareAround(moore, 1)]], times));
const subsByHour = ({ hours }, key) => hours.map(hour => hour.ingredients.find(each => each.key === key).sub);

test.each([moore, detroit, toronto, anchorage])(
  'the demo weather scores High or Low at $name',
  async place => {
    const severe = await createTestPotential('severe').scoreAt(place);
    expect(severe).toMatchObject({
      placeId: place.id,
      calibrated: place !== toronto,
      isFloorUnchecked: false,
    });
    expect(severe.hourly[2]).toBeGreaterThanOrEqual(9);
    expect(severe.hourly[5]).toBeLessThanOrEqual(5);
    expect((await createTestPotential('quiet').scoreAt(place)).hourly).toEqual([1, 1, 1, 1, 1, 1]);
  },
);

describe('coverage', () => {
  test.each([
    ['full', 'nothing', moore, /^$/],
    ['regional', 'HRRR', moore, /hrrr/],
    ['global', 'HRRR and RDPS', moore, /hrrr|RDPS/],
    ['regional', 'the storm reports', moore, /climo/],
    ['global', 'HRRR and the storm reports', moore, /hrrr|climo/],
    ['full', 'the outlook', moore, /otlk|outlks/],
    ['full', 'the discussions', moore, /mesoscale|spc_mcd/],
    ['full', 'the alerts', moore, /alerts/],
    ['regional', 'all but the models', moore, /spc|weather\.(noaa\.)?gov/],
    ['regional', 'nothing in Canada', toronto, /^$/],
    ['regional', 'the CIN layer', toronto, /ML-CIN/],
    ['global', 'the thunder layer', toronto, /Thunderstorm-Prob/],
    ['global', 'the helicity layer', toronto, /Helicity/],
    ['global', 'GFS in Alaska', anchorage, /gfs/],
  ])('is %s with %s down', async (coverage, _name, place, pattern) => {
    const { http, scoreAt } = createTestPotential('quiet');
    http.on(pattern, DOWN);
    expect((await scoreAt(place)).hours.map(hour => hour.coverage)).toEqual(Array(6).fill(coverage));
  });

  test('a model that has lost a layer gives way to the next, and is scored without it if none answers', async () => {
    const { http, clock, scoreAt } = createTestPotential('severe');
    http.reply('Helicity', '<ServiceException code="InvalidLayersParameter"/>');
    expect(await scoreAt(toronto)).toMatchObject({ run: { model: 'gfs' }, isIncomplete: false });

    http.on('nomads', DOWN);
    clock.advance(6 * HOUR_MS);
    const potential = await scoreAt(toronto);
    expect(potential).toMatchObject({ run: { model: 'rdps' }, coverage: 'global', isIncomplete: true });
    expect(subsByHour(potential, 'shear')).toEqual(Array(6).fill(null));
  });

  test('makes no score of a watch, an outlook and reports alone', async () => {
    const { http, clock, scoreAt } = createTestPotential('severe');
    clock.advance(HOUR_MS);
    http.on(ALL_MODELS, DOWN);
    expect(await scoreAt(moore)).toBeNull();
  });

  test.each(['offline', 'errors'])('gives no score when every source fails: %s', async scenario => {
    expect(await createTestPotential(scenario).scoreAt(moore)).toBeNull();
  });

  test.each([toronto, anchorage])('asks the Storm Prediction Center nothing about $name', async place => {
    const { scoreAt, requestsTo } = createTestPotential('severe');
    expect(subsByHour(await scoreAt(place), 'reports')[0]).toBeNull();
    expect(requestsTo(/spc/i)).toEqual([]);
  });
});

describe('the floor of 8', () => {
  test('is set by a tornado warning 18 km away, for the hours that it reaches', async () => {
    const { http, scoreAt } = createTestPotential('quiet');
    warnNearMoore(http, 18);
    const { hourly, floor } = await scoreAt(moore);
    expect(hourly).toEqual([8, 8, 1, 1, 1, 1]);
    expect(floor.distanceKm).toBeCloseTo(18, 0);
  });

  test('is not set by one 30 km away', async () => {
    const { http, scoreAt } = createTestPotential('quiet');
    warnNearMoore(http, 30);
    expect(await scoreAt(moore)).toMatchObject({ score: 1, floor: null, isFloorUnchecked: false });
  });

  test('comes and goes with the warning, between model runs', async () => {
    const { http, clock, scoreAt, requestsTo } = createTestPotential('quiet', '2026-05-06T22:00:00Z');
    const scores = [(await scoreAt(moore)).score];
    warnNearMoore(http, 18);
    for (const minutes of [9, 1]) {
      clock.advance(minutes * MINUTE_MS);
      scores.push((await scoreAt(moore)).score);
    }
    expect(scores).toEqual([1, 8, 1]);
    expect(requestsTo(ALL_MODELS)).toHaveLength(6);
  });

  test('holds when no model answers', async () => {
    const { http, scoreAt } = createTestPotential('quiet');
    warnNearMoore(http.on(ALL_MODELS, DOWN), 18);
    expect(await scoreAt(moore)).toMatchObject({
      score: 8,
      coverage: null,
      hourly: [8, 8, null, null, null, null],
    });
  });

  test('never lowers a score', async () => {
    const { http, scoreAt } = createTestPotential('severe', '2026-05-06T20:20:00Z');
    warnNearMoore(http, 18);
    expect((await scoreAt(moore)).hours[2]).toMatchObject({ score: 9, floor: expect.anything() });
  });

  test('is flagged as unchecked when the search for warnings fails', async () => {
    const { http, scoreAt } = createTestPotential('quiet');
    http.on(NWS_WARNINGS, DOWN);
    expect((await scoreAt(moore)).isFloorUnchecked).toBe(true);
  });
});

describe('a product counts only in the hours that it is valid', () => {
  test('a watch', async () => {
    const { http, scoreAt } = createTestPotential('quiet');
    http.reply(NWS_POINT, collection(nwsAlert({ event: 'Severe Thunderstorm Watch', ends: minute(160) })));
    expect(subsByHour(await scoreAt(moore), 'lift')).toEqual([0.6, 0.6, 0.6, 0, 0, 0]);
  });

  test.each([
    ['Severe potential...Watch likely', 0.6],
    ['Heavy snow', 0],
  ])('a discussion concerning "%s"', async (subject, lift) => {
    const { http, scoreAt } = createTestPotential('quiet');
    http.reply('spc_mesoscale', mesoscaleLayer(moore)).reply('md0612.txt', `Concerning...${subject}`);
    expect(subsByHour(await scoreAt(moore), 'lift')).toEqual([lift, lift, lift, lift, 0, 0]);
  });

  test('a report, which ages through the hours', async () => {
    const { http, scoreAt } = createTestPotential('quiet');
    http.reply('today.csv', reportsFile({ tornado: ['2100,UNK,Newcastle,McClain,OK,35.25,-97.6,'] }));
    expect(subsByHour(await scoreAt(moore), 'reports')).toEqual([1, 1, 0.5, 0, 0, 0]);
  });

  test('an outlook that has expired', async () => {
    const { http, scoreAt } = createTestPotential('quiet', '2026-05-07T12:20:00Z');
    http.reply('day1otlk_cat', overMoore('HIGH'));
    expect(subsByHour(await scoreAt(moore), 'lift')).toEqual([0, 0, 0, 0, 0, 0]);
  });

  test('an update, from the moment that it replaces the outlook before it', async () => {
    const { http, scoreAt, requestsTo } = createTestPotential('quiet', '2026-05-06T19:50:00Z');
    http.reply('day1otlk_cat', overMoore('HIGH', { ISSUE: '202605061948', VALID: '202605062000' }));
    expect(subsByHour(await scoreAt(moore), 'lift')[0]).toBe(0.8);
    expect(requestsTo('archive')).toEqual([]);
  });

  test('the evening outlook until 12 UTC, when Day 1 has already moved on', async () => {
    const { http, scoreAt } = createTestPotential('quiet', '2026-05-07T08:20:00Z');
    http.reply('day1otlk_cat', overMoore('MRGL', { VALID: '202605071200', EXPIRE: '202605081200' }));
    http.reply('archive/2026/day1otlk_20260507_0100_cat.nolyr.geojson', overMoore('HIGH'));
    expect(subsByHour(await scoreAt(moore), 'lift')).toEqual([0.8, 0.8, 0.8, 0.8, 0.2, 0.2]);
  });
});

test('offline, a cached score moves along its hours and is gone after the sixth', async () => {
  const { http, clock, scoreAt } = createTestPotential('severe');
  const { hourly, computedAtMs } = await scoreAt(moore);
  http.isOffline = true;

  clock.advance(45 * MINUTE_MS);
  expect(await scoreAt(moore)).toMatchObject({ hourly: [...hourly.slice(1), null], computedAtMs });

  clock.advance(4 * HOUR_MS + 54 * MINUTE_MS);
  expect((await scoreAt(moore)).hourly).toEqual([expect.any(Number), null, null, null, null, null]);

  clock.advance(MINUTE_MS);
  expect(await scoreAt(moore)).toBeNull();
});
