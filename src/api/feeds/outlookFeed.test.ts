import { createTestSources } from '../../../test/fakes/createTestSources';
import { testWording } from '../../../test/fakes/testWording';
import { detroit, joplin, moore } from '../../../test/fixtures/places';
import { outlookFeature, outlookFile, squareAround } from '../../../test/fixtures/spc';
import { caveatOf, describeRisk } from '../../utils/outlooks/describeRisk';
import { discusses } from '../../utils/outlooks/forecastDiscussion';
import { productFor } from '../../utils/outlooks/outlook';
import { riskAt } from '../../utils/outlooks/riskAt';
import { HOUR_MS } from '../../utils/time/durations';
import { discussionFeed, outlookFeed } from './outlookFeed';

const around = (label, reach, properties?) =>
  outlookFeature(label, [[squareAround(moore, reach)]], properties);

function setUp(...features) {
  const sources = createTestSources();
  sources.http.reply('.nolyr.geojson', outlookFile(...features));
  const read = (day, layer) => sources.feeds.read(outlookFeed, productFor(day, layer));
  const riskInWords = async (day, layer) =>
    describeRisk((await read(day, layer)).value, moore, sources.clock.nowMs(), testWording());
  return { ...sources, read, riskInWords };
}

test('names the highest level over the place, in whatever order they come', async () => {
  const { riskInWords } = setUp(around('ENH', 1), around('TSTM', 3), around('SLGT', 2));
  expect(await riskInWords(1, 'categorical')).toEqual({
    title: 'Enhanced risk',
    meaning: 'Numerous severe storms possible near Moore',
    figure: { value: '3', unit: 'of 5' },
  });
});

test('honors holes, and every part of an area', async () => {
  const parts = [[squareAround(moore, 4), squareAround(moore, 1)], [squareAround(detroit, 1)]];
  const { value } = await setUp(outlookFeature('SLGT', parts)).read(1, 'categorical');
  expect([moore, joplin, detroit].map(place => riskAt(value, place).category)).toEqual([
    null,
    'SLGT',
    'SLGT',
  ]);
});

test('an empty outlook keeps its times, draws nothing and is not a 2% risk', async () => {
  const { read, riskInWords } = setUp(outlookFeature('Less Than 2% All Areas', null, { DN: 0 }));
  expect((await read(1, 'tornado')).value).toMatchObject({
    areas: [],
    issuedAtMs: Date.parse('2026-05-06T19:48:00Z'),
  });
  expect((await riskInWords(1, 'tornado')).title).toBe('Less than 2% tornado risk');
});

test('a hatched area says how strong, never how likely', async () => {
  const { riskInWords } = setUp(around('SIGN', 1, { DN: 10 }), around('0.05', 2, { DN: 5 }));
  expect(await riskInWords(1, 'tornado')).toMatchObject({
    title: '5% tornado risk',
    meaning: 'Chance of a tornado within 25 miles of Moore',
    intensity: 'EF2 or stronger possible',
  });
});

test('a level that it does not know is a failure, not an absence of risk', async () => {
  expect((await setUp(around('TSTM', 2), around('EXTREME', 1)).read(1, 'categorical')).status).toBe('failed');
});

test('an expired outlook states no risk', async () => {
  const { riskInWords } = setUp(outlookFeature('', null, { EXPIRE: '202605061200' }));
  expect((await riskInWords(1, 'categorical')).title).toBe('Outlook expired');
});

test('Day 3 answers for a hazard with the any-severe chance, and drops hatching left from another day', async () => {
  const { http, riskInWords } = setUp(around('0.15', 2));
  http.reply('cigprob', outlookFile(around('CIG1', 1, { VALID: '202603051200' })));
  const { title, intensity } = await riskInWords(3, 'hail');
  expect([title, intensity]).toEqual(['15% severe risk', undefined]);
  expect(http.requests.map(url => url.match(/otlk_(\w+)/)[1])).toEqual(['prob', 'cigprob']);
});

test.each([{ failure: 'offline' }, { status: 502, body: '' }])(
  'tries the site once more after %j',
  async hiccup => {
    const { http, read } = setUp();
    const replies = [hiccup, { status: 200, body: outlookFile(around('MDT', 1)) }];
    http.on('.nolyr.geojson', () => replies.shift());
    expect((await read(1, 'categorical')).status).toBe('fresh');
  },
);

test('falls back to the map service, whose errors come with status 200', async () => {
  const { http, read } = setUp();
  http.reply('spc.noaa.gov', '<html>Not Found</html>').reply('MapServer', { error: { code: 500 } });
  expect(await read(2, 'wind')).toMatchObject({ status: 'failed', failure: { kind: 'malformed' } });

  const served = label => outlookFile(around(label, 1)).replace(/"[A-Z]+":/g, key => key.toLowerCase());
  http.reply('MapServer/15/', served('0.30')).reply('MapServer/14/', served('CIG2'));
  expect(riskAt((await read(2, 'wind')).value, moore)).toMatchObject({
    probabilityPct: 30,
    intensity: 'CIG2',
  });
});

test('keeps an outlook for six hours, but checks Day 1 when its next issue is due', async () => {
  const { http, clock, read } = setUp(around('SLGT', 1));
  const statuses = async () => [(await read(1, 'categorical')).status, (await read(2, 'categorical')).status];
  await statuses();
  http.isOffline = true;
  clock.advance(3 * HOUR_MS);
  expect(await statuses()).toEqual(['fresh', 'fresh']);
  clock.advance(2 * HOUR_MS);
  expect(await statuses()).toEqual(['stale', 'fresh']);
  clock.advance(HOUR_MS);
  expect(await statuses()).toEqual(['failed', 'failed']);
});

test('keeps asking for a Day 1 issue that is late', async () => {
  const { http, clock, riskInWords } = setUp(around('SLGT', 1));
  clock.advance(4 * HOUR_MS);
  expect((await riskInWords(1, 'categorical')).title).toBe('Slight risk');

  http.reply('day1otlk_cat', outlookFile(around('MDT', 1, { ISSUE: '202605070125' })));
  clock.advance(HOUR_MS / 4);
  expect((await riskInWords(1, 'categorical')).title).toBe('Moderate risk');
});

test('says so when Day 1 has moved on to the coming day, or a map is empty', async () => {
  const caveatFor = async feature => {
    const { read, clock } = setUp(feature);
    return caveatOf((await read(1, 'tornado')).value, moore.timeZone, clock.nowMs(), testWording());
  };
  expect(await caveatFor(around('0.05', 1))).toBeNull();
  expect(await caveatFor(around('0.05', 1, { VALID: '202605071200' }))).toMatch(/starts at 7:00.am/);
  expect(await caveatFor(outlookFeature('', null))).toMatch(/no risk area anywhere/);
});

describe('the forecaster discussion', () => {
  const productText = `000
ACUS01 KWNS 061948

Day 1 Convective Outlook

Valid 062000Z - 071200Z

...THERE IS A SLIGHT RISK OF SEVERE THUNDERSTORMS ACROSS PARTS OF
OKLAHOMA...

...SUMMARY...
A few supercells should form along the dryline late this afternoon
and move east.

$$
Trailer`;

  test('is the newest one, reflowed, with its headings apart', async () => {
    const { http, feeds, read } = setUp(around('SLGT', 1));
    http
      .reply('locations/DY1', { '@graph': [{ id: 'new' }, { id: 'old' }] })
      .reply('products/new', { productText });
    const { value } = await feeds.read(discussionFeed, 1);
    expect(value.paragraphs.map(({ role, text }) => `${role}: ${text}`)).toEqual([
      'body: Day 1 Convective Outlook',
      'body: Valid 062000Z - 071200Z',
      'heading: THERE IS A SLIGHT RISK OF SEVERE THUNDERSTORMS ACROSS PARTS OF OKLAHOMA',
      'heading: SUMMARY',
      'body: A few supercells should form along the dryline late this afternoon and move east.',
    ]);
    const outlook = (await read(1, 'categorical')).value;
    expect(discusses(value, outlook)).toBe(true);
    expect(discusses(value, { ...outlook, validFromMs: outlook.validFromMs + 5 * HOUR_MS })).toBe(false);
  });

  test('comes from the site when the weather service fails, and never from another day', async () => {
    const { http, feeds } = setUp();
    http.reply('otlk.txt', productText);
    expect((await feeds.read(discussionFeed, 1)).status).toBe('fresh');
    expect((await feeds.read(discussionFeed, 2)).status).toBe('failed');
  });
});
