import fc from 'fast-check';
import { createDemoHttp } from '../../../dev/demo/demoHttp';
import { createTestSources } from '../../../test/fakes/createTestSources';
import { moore } from '../../../test/fixtures/places';
import {
  mesoscaleLayer,
  outlookFeature,
  outlookFile,
  reportsFile,
  squareAround,
} from '../../../test/fixtures/spc';
import { mesoscaleFeed } from './mesoscaleFeed';
import { modelNowFeed } from './models/modelFeeds';
import { placeRisksFeed } from './placeRisksFeed';
import { stormReportsFeed } from './stormReportsFeed';

const REPORT = '2100,175,Newcastle,McClain,OK,35.25,-97.6,Hail.';
const RUNS = { seed: 4, numRuns: 300 };

/** Without a body of its own, a source answers as in the demo. */
const SOURCES = {
  GRIB2: { feed: modelNowFeed },
  GeoJSON: { feed: placeRisksFeed, body: outlookFile(outlookFeature('0.15', [[squareAround(moore, 1)]])) },
  'Esri JSON': { feed: mesoscaleFeed, body: JSON.stringify(mesoscaleLayer(moore)) },
  CSV: { feed: stormReportsFeed, body: reportsFile({ tornado: [REPORT], hail: [REPORT, REPORT] }) },
};

function readDamaged({ feed, body }, damage) {
  const { http, feeds, clock } = createTestSources();
  const demo = createDemoHttp('severe', clock);
  http.on(/./, async url => ({
    status: 200,
    body: damage(Buffer.from(body ?? (await demo.getBytes({ url })).body)),
  }));
  http.reply('GetFeatureInfo', '{}');
  return feeds.read(feed, moore);
}

const numbersIn = value =>
  typeof value === 'object'
    ? Object.values(value ?? {}).flatMap(numbersIn)
    : [value].filter(leaf => typeof leaf === 'number');

test.each(['GRIB2', 'GeoJSON', 'Esri JSON'])('%s that is cut short is a typed failure', format =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async cut => {
      const reading = await readDamaged(SOURCES[format], bytes => bytes.subarray(0, cut % bytes.length));
      expect(reading).toMatchObject({ status: 'failed', failure: { kind: 'malformed' } });
    }),
    RUNS,
  ),
);

test.each(Object.keys(SOURCES))('corrupted %s gives a typed failure or finite numbers', format => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('0189-.,e\n')));
  const edits = fc.array(fc.tuple(fc.nat(), byte), { maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(edits, fc.option(fc.nat(), { freq: 2 }), async (changes, cut) => {
      const reading = await readDamaged(SOURCES[format], bytes => {
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        return cut === null ? bytes : bytes.subarray(0, cut % bytes.length);
      });
      expect(['fresh', 'malformed']).toContain(reading.failure?.kind ?? reading.status);
      expect(numbersIn(reading).filter(number => !Number.isFinite(number))).toEqual([]);
    }),
    RUNS,
  );
});
