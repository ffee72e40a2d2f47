import { readdirSync } from 'node:fs';
import { mesoscaleFeed } from '../../src/api/feeds/mesoscaleFeed';
import { parseDiscussion } from '../../src/api/providers/spc/discussionClient';
import { readOutlookFeatures, toOutlook } from '../../src/api/providers/spc/parseOutlook';
import { parseReports } from '../../src/api/providers/spc/parseReports';
import { concernsSevereStorms } from '../../src/utils/outlooks/mesoscaleDiscussion';
import { riskAt } from '../../src/utils/outlooks/riskAt';
import { createTestSources } from '../fakes/createTestSources';
import { FakeClock } from '../fakes/FakeClock';
import { describeShared, readShared, sharedPath } from './shared';

const recorded = name => readShared('recorded/spc', name);
const filesLike = pattern =>
  readdirSync(sharedPath('recorded/spc'), { recursive: true }).filter(name => pattern.test(name));
const outlookIn = name => toOutlook({ day: 1, layer: 'categorical' }, readOutlookFeatures(recorded(name)));
const oklahomaCity = { lat: 35.47, lon: -97.52 };

describeShared('recorded outlooks', () => {
  test.each(filesLike(/day\d.*\.geojson$/))('%s keeps every area, in its own color', name => {
    const { areas, issuedAtMs, validToMs } = outlookIn(name);
    const fills = JSON.parse(recorded(name)).features.map(({ properties }) => properties.fill);
    expect(areas.map(({ fill }) => fill)).toEqual(fills.filter(Boolean));
    expect(validToMs).toBeGreaterThan(issuedAtMs);
  });

  test('Oklahoma City had a High risk on May 6, 2024, and a hatched tornado area', () => {
    const riskIn = name => riskAt(outlookIn(`before-2026/day1otlk_20240506_${name}.geojson`), oklahomaCity);
    expect(riskIn('1630_cat.nolyr').category).toBe('HIGH');
    expect(riskIn('1300_torn.lyr')).toMatchObject({ probabilityPct: 30, intensity: 'SIGN' });
  });

  test('CIG1 is not a second 2% area', () => {
    const { areas } = outlookIn('cig/day1otlk_20261203_1300_torn.nolyr.geojson');
    expect(areas.map(level => level.percent ?? level.intensity)).toEqual([2, 5, 10, 'CIG1']);
  });

  test.each(filesLike(/^discussion\/day/))('%s is reflowed without losing a word', name => {
    const { productText } = JSON.parse(recorded(name));
    const { paragraphs } = parseDiscussion(productText, Number(name.match(/day(\d)/)[1]));
    const words = text => text.match(/\w+/g);
    expect(words(paragraphs.map(({ text }) => text).join(' '))).toEqual(
      words(productText.match(/Day \d Conv[^$]*/)[0]),
    );
    expect(paragraphs).toContainEqual({ role: 'heading', text: 'SUMMARY' });
    expect(paragraphs.slice(1).filter(({ text }) => text.includes('\n'))).toEqual([]);
  });
});

describeShared('recorded mesoscale discussions', () => {
  const nebraska = { lat: 41.2, lon: -99.5 };

  async function discussionsAt(isoTime, point, files) {
    const { http, feeds } = createTestSources({ clock: new FakeClock(isoTime) });
    for (const [pattern, name] of Object.entries(files)) http.reply(pattern, recorded(`mesoscale/${name}`));
    return (await feeds.read(mesoscaleFeed, point)).value;
  }

  test.each([
    ['text-md0301-2024.txt', 'Severe potential...Watch unlikely'],
    ['text-md0225-2020.txt', 'Severe Thunderstorm Watch 60'],
  ])('an area from the map service takes its subject from %s', async (text, concerning) => {
    const files = { MapServer: 'mapservice-md0746-2026-05-17.esri.json', 'md0746.txt': text };
    expect(await discussionsAt('2026-05-17T09:00:00Z', nebraska, files)).toMatchObject([
      {
        number: 746,
        expiresAtMs: Date.parse('2026-05-17T09:45:00Z'),
        concerning,
        text: expect.stringMatching(/^Mesoscale[^]*\/20\d\d$/),
      },
    ]);
  });

  test('the placeholder is dropped', async () => {
    const files = { MapServer: 'mapservice-none-active-NoArea.esri.json' };
    expect(await discussionsAt('2026-09-24T21:30:00Z', nebraska, files)).toEqual([]);
  });

  test('the university stands in for the map service, without its expired ones', async () => {
    const name = 'iem-72h-2026-11-22.geojson';
    const [lon, lat] = JSON.parse(recorded(`mesoscale/${name}`))
      .features.at(-1)
      .geometry.coordinates.flat(3);
    const discussions = await discussionsAt('2026-11-22T02:15:00Z', { lat, lon }, { spc_mcd: name });
    expect(discussions.map(discussion => [discussion.number, concernsSevereStorms(discussion)])).toEqual([
      [2462, true],
    ]);
  });
});

describeShared('recorded storm reports', () => {
  const reportsIn = (name, day) =>
    parseReports(recorded(`reports/${name}.csv`), Date.parse(`${day}T12:00:00Z`));

  test('every row of a busy day is read, the one with a comma in its location too', () => {
    const reports = reportsIn('260415', '2026-04-15');
    expect(
      ['tornado', 'wind', 'hail'].map(kind => reports.filter(report => report.kind === kind).length),
    ).toEqual([1, 116, 196]);
    expect(reports.find(({ location }) => location.startsWith('Brookland,'))).toMatchObject({
      windMph: 60,
      point: { lat: 41.83, lon: -77.8 },
    });
  });

  test('a report after midnight UTC gets the next date', () => {
    expect(reportsIn('today-one-report-after-midnight-2026-10-12', '2026-10-12')).toMatchObject([
      { timeMs: Date.parse('2026-10-13T03:53:00Z') },
    ]);
  });

  test('a quiet day has none', () => {
    expect(reportsIn('today-headers-only', '2026-10-12')).toEqual([]);
  });
});
