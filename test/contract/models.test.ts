import { readdirSync, readFileSync } from 'node:fs';
import { modelForecastFeed, modelNowFeed } from '../../src/api/feeds/models/modelFeeds';
import { fetchGeometValue } from '../../src/api/providers/geomet/geometClient';
import { boxEnvironment } from '../../src/api/providers/nomads/boxEnvironment';
import { readGrib2 } from '../../src/api/providers/nomads/grib2';
import { NOMADS_MODELS } from '../../src/api/providers/nomads/nomadsModels';
import { GEOMET_MODELS } from '../../src/api/providers/geomet/geometModels';
import { createTransport } from '../../src/api/transport/transport';
import { scoreEnvironment } from '../../src/utils/potential/score';
import { createTestPotential } from '../fakes/createTestPotential';
import { FakeHttp } from '../fakes/FakeHttp';
import { anchorage, moore, toronto } from '../fixtures/places';
import { describeShared, readShared, sharedPath } from './shared';

const recorded = name => JSON.parse(readShared('recorded/models', name));
const grib = name => readFileSync(sharedPath('recorded/models', `${name}.grib2`));
const near = value => expect.closeTo(value, 2);

function replayGeomet(name, isoTime) {
  const world = createTestPotential('quiet', isoTime);
  const { replies } = recorded(`geomet/synthetic-${name}.json`);
  world.http.reply('nomads', '').on('GetFeatureInfo', url => {
    const query = new URL(url).searchParams;
    return { status: 200, body: JSON.stringify(replies[query.get('LAYERS')]?.[query.get('TIME')] ?? {}) };
  });
  return world;
}

describeShared('recorded GRIB2 files', () => {
  const samples = ['hrrr', 'gfs'].flatMap(model =>
    readdirSync(sharedPath('recorded/models', model))
      .filter(file => file.endsWith('.expected.json'))
      .map(file => ({
        model,
        name: `${model}/${file.split('.')[0]}`,
        expected: recorded(`${model}/${file}`),
      })),
  );

  test.each(samples)('$name reads as wgrib2 reads it', ({ name, expected }) => {
    const read = readGrib2(grib(name)).map(({ values, ...message }) => ({
      ...message,
      figures: [
        values[expected.nearestCell.index],
        Math.min(...values),
        Math.max(...values),
        values.reduce((sum, value) => sum + value) / values.length,
      ],
      cells: values.length,
    }));
    expect(read).toEqual(
      expected.messages.map(({ category, number, productTemplate, value, min, max, mean }) => ({
        field: expect.stringMatching(`^${category},${number} `),
        runMs: Date.parse(expected.run),
        validMs: productTemplate === 0 ? Date.parse(expected.valid) : expect.any(Number),
        figures: [value, min, max, mean].map(near),
        cells: expected.grid.nx * expected.grid.ny,
      })),
    );
  });

  test.each(samples.filter(({ expected }) => expected.unroundedScore))(
    '$name scores by its box, not its one cell',
    ({ model, name, expected }) => {
      const environment = boxEnvironment(NOMADS_MODELS[model], readGrib2(grib(name)));
      expect(scoreEnvironment({ ...environment, reports: [] }).unrounded).toEqual(
        near(expected.unroundedScore.boxRule),
      );
    },
  );

  test('the score climbs from 1 to 9 as the cap breaks over Oklahoma City', async () => {
    const { http, scoreAt } = createTestPotential(
      'quiet',
      recorded('hrrr/synthetic-oklahoma-city-f02.expected.json').valid,
    );
    http.on('filter_hrrr', url => ({
      status: 200,
      body: grib(`hrrr/synthetic-oklahoma-city-${url.match(/wrfsfc(f\d\d)/)[1]}`),
    }));
    const { hourly, coverage } = await scoreAt(moore);
    expect([coverage, hourly[0], Math.max(...hourly)]).toEqual(['full', 1, 9]);
  });
});

describeShared('recorded GeoMet replies', () => {
  const column = ({ value }, name) => value.map(({ environment }) => environment[name]);

  test('every layer that is asked for exists', () => {
    const catalogue = readShared('recorded/models/geomet/cut-layers.json');
    const layers = Object.values(GEOMET_MODELS).flatMap(model => Object.values(model.layers));
    expect(layers.filter(layer => !catalogue.includes(`"${layer}"`))).toEqual([]);
  });

  test('a request is spelled as a real one was, and its real reply is read', async () => {
    const { firstTwoRequests, replies } = recorded('geomet/cut-getfeatureinfo-smoke-moncton.json');
    const address = firstTwoRequests[1].replaceAll(replies[1].layer, 'RDPS_10km_ML-CAPE');
    const runMs = Date.parse('2026-10-04T00:00:00Z');
    const query = {
      model: 'rdps',
      input: 'cape',
      point: { lat: 46.1, lon: -64.8 },
      timeMs: Date.parse('2026-10-04T07:00:00Z'),
      runMs,
    };
    const transport = createTransport(new FakeHttp().reply(address, replies[1]));
    expect(await fetchGeometValue(transport, query)).toEqual({
      amount: replies[1].features[0].properties.value,
      runMs,
    });
  });

  test('RDPS gives CAPE for every hour, and the rest in between its steps', async () => {
    const reading = await replayGeomet('rdps-winnipeg-storms', '2026-07-15T19:10:00Z').feeds.read(
      modelForecastFeed,
      toronto,
    );
    expect(column(reading, 'mlcape')).toEqual([1500.5, 1850, 2200.25, 2450, 2500, 2300]);
    expect(column(reading, 'mlcin')).toEqual([-190, -142.5, -95, -78.33, -61.67, -45].map(near));
  });

  test('GDPS is interpolated between its three-hour steps', async () => {
    const reading = await replayGeomet('gdps-winnipeg-storms', '2026-07-15T19:10:00Z').feeds.read(
      modelForecastFeed,
      anchorage,
    );
    expect(column(reading, 'mlcape')).toEqual([1366.67, 1633.33, 1900, 1950, 2000, 2050].map(near));
  });

  test('a winter jet stream scores 1, for twelve requests', async () => {
    const { scoreAt, requestsTo } = replayGeomet('rdps-edmonton-winter', '2027-01-07T18:10:00Z');
    expect(await scoreAt(toronto)).toMatchObject({ hourly: [1, 1, 1, 1, 1, 1], coverage: 'regional' });
    expect(requestsTo('RDPS')).toHaveLength(12);
  });

  test.each(readdirSync(sharedPath('recorded/models/errors')))('%s is a failure', async name => {
    const { http, feeds } = createTestPotential('quiet');
    http.reply(/./, readShared('recorded/models/errors', name));
    expect((await feeds.read(modelNowFeed, moore)).status).toBe('failed');
  });
});
