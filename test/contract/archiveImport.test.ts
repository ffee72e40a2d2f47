import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { notableTexts } from '../../scripts/archive/notable/notableTexts';
import { NOTABLE_FILES } from '../../scripts/archive/notable/notableFiles';
import { readNotable } from '../../scripts/archive/notable/readNotable';
import { Tally } from '../../scripts/archive/Tally';
import { builtAssets } from '../../scripts/assets/builtAssets';
import { createArchive } from '../../src/api/bundled/archive';
import { distanceKm, distanceToPathKm } from '../../src/utils/geo/distance';
import { localDay } from '../../src/utils/time/zones';
import { serveAgencies } from '../fakes/agencyServer';
import { scratchProject } from '../fakes/scratchProject';
import { describeShared, readShared, sharedPath } from './shared';

const DOWNLOAD_TIMEOUT_MS = 300_000;

const sharedTable = (path, header = true) =>
  Papa.parse(readShared(path), { header, dynamicTyping: true, skipEmptyLines: true }).data;
const sum = (events, field) => events.reduce((total, event) => total + event[field], 0);

function countBy(events, field) {
  const counts = {};
  for (const event of events) counts[event[field]] = (counts[event[field]] ?? 0) + 1;
  return counts;
}

async function everyTornado(archive) {
  const matches = await archive.search({});
  return Array.from({ length: matches.count }, (_, at) => matches.tornadoAt(at));
}

describeShared('the archive built from the mirror', () => {
  const archive = createArchive(builtAssets);
  let events;
  const from = source => events.filter(event => event.source === source);
  const startingAt = utc => events.filter(event => event.startTimeMs === +utc);

  beforeAll(async () => {
    events = await everyTornado(archive);
  });

  test("has every tornado of SPC's, with its casualties and rating", () => {
    const spc = from('spc');
    expect([spc.length, sum(spc, 'fatalities'), sum(spc, 'injuries')]).toEqual([73_458, 6341, 99_311]);
    expect(countBy(spc, 'rating')).toMatchObject({
      EFU: 1525,
      F3: 2143,
      F4: 498,
      F5: 50,
      EF0: 11_568,
      EF4: 98,
      EF5: 10,
    });
    expect(countBy(spc, 'isRatingEstimated').true).toBe(1863);
    expect(countBy(spc, 'isStartEstimated').true).toBe(23);
  });

  test("chains NCEI's 1,394 segments of 2026 into preliminary tornadoes", () => {
    // NCEI's own links give 1,188. Three more pairs meet on a county line, and their narratives agree.
    expect(countBy(from('ncei'), 'isPreliminary')).toEqual({ true: 1185 });
    expect(countBy(from('ncei'), 'rating')).toMatchObject({ EF2: 59, EF3: 14, EF4: 1 });
    expect(sum(from('ncei'), 'fatalities')).toBe(13);
  });

  test('has both Canadian catalogues', () => {
    expect(countBy(from('eccc'), 'rating')).toEqual({ F0: 1209, F1: 473, F2: 128, F3: 23, F4: 5, F5: 1 });
    expect(countBy(from('ntp'), 'rating')).toEqual({ EF0: 544, EF1: 376, EF2: 175, EF3: 6, EF4: 2 });
    expect([sum(from('eccc'), 'fatalities'), sum(from('eccc'), 'injuries')]).toEqual([60, 887]);
    expect(countBy(from('eccc'), 'isTimeKnown').false).toBe(291);
    expect(countBy(from('ntp'), 'isEndEstimated').true).toBe(708);
  });

  test("estimates NTP's ends to within 700 m of nine in ten surveyed ones", () => {
    const estimated = from('ntp').filter(event => event.end);
    const errorsKm = sharedTable('data/ntp/forest-tornado-endpoints.csv', false).flatMap(row => {
      const event = estimated.find(({ start }) => distanceKm(start, { lat: row[5], lon: row[6] }) < 0.05);
      return event ? distanceKm(event.end, { lat: row[9], lon: row[10] }) : [];
    });
    expect(errorsKm.length).toBeGreaterThan(200);
    expect(errorsKm.filter(km => km < 0.7).length / errorsKm.length).toBeGreaterThan(0.88);
  });

  test('names each famous tornado', () => {
    const named = events.filter(event => event.name);
    for (const { name, start_utc, rating, fat } of sharedTable('data/spc/derived/famous-tornadoes.csv')) {
      const event = named.find(({ startTimeMs }) => startTimeMs === +new Date(start_utc));
      expect(event).toMatchObject({ rating, fatalities: fat });
      expect(name).toContain(event.name.split(/[,–]/)[0]);
    }
  });

  test('agrees with the published totals of the 40 U.S. outbreaks', async () => {
    const outbreaks = (await archive.outbreaks()).filter(({ countries }) => countries.includes('US'));
    const members = from('spc').filter(event => event.outbreakId);
    const totals = outbreaks
      .map(({ id }) => members.filter(event => event.outbreakId === id))
      .map(own => [own.length, sum(own, 'fatalities'), sum(own, 'injuries')]);
    expect(totals).toEqual(
      sharedTable('data/spc/derived/outbreaks.csv').map(row => [row.tornadoes, row.deaths, row.injuries]),
    );
    expect(outbreaks.find(({ startDate }) => startDate === '1985-05-31')).toMatchObject({
      countries: ['US', 'CA'],
      tornadoCount: 44,
      fatalities: 88,
    });
  });

  test('takes Udall 1955 through Udall', () => {
    const { trackGeo } = events.find(({ name }) => name === 'Udall, KS');
    expect(distanceToPathKm({ lat: 37.388, lon: -97.114 }, trackGeo)).toBeLessThan(2);
  });

  test('mends a time of 1993 and a rating of January 2007', () => {
    expect(startingAt(new Date('1993-04-24T18:22-05:00'))).toMatchObject([
      { id: expect.stringContaining('-19930424-2222-') },
    ]);
    expect(startingAt(new Date('2007-01-04T15:45-06:00'))).toMatchObject([{ rating: 'F1', fatalities: 2 }]);
  });

  test('has the official account of Joplin', async () => {
    const { id } = events.find(({ name }) => name === 'Joplin, MO');
    expect(await archive.narrative(id)).toMatch(/Joplin/);
  });

  test('holds the very rows of the notable table, which "npm run notable" renews', async () => {
    const inOrder = events.toSorted((a, b) => a.startTimeMs - b.startTimeMs || (a.id < b.id ? -1 : 1));
    const texts = notableTexts(
      { events: inOrder, outbreaks: await archive.outbreaks() },
      readNotable(new Tally()).outbreaks,
    );
    for (const path of [NOTABLE_FILES.tornadoes, NOTABLE_FILES.ntpTornadoes, NOTABLE_FILES.outbreaks])
      expect(readFileSync(path, 'utf8')).toBe(texts[path]);
  });

  test(
    'is what a download from the agencies builds, but for the surveys that only a mirror has',
    async () => {
      const agencies = await serveAgencies(sharedPath());
      const project = scratchProject();
      const run = await project.buildArchive({ ARCHIVE_PROXY: agencies.address }, '--store');
      agencies.close();
      expect(run).toMatchObject({ hasFailed: false, complaint: '' });

      const downloaded = await everyTornado(project.archive());
      const mirrored = new Set(events.map(event => JSON.stringify(event)));
      const differing = downloaded.filter(event => !mirrored.has(JSON.stringify(event)));
      const days = new Set(differing.map(event => localDay(event.startTimeMs, event.timeZone)));
      expect(downloaded).toHaveLength(events.length);
      expect(days).toEqual(new Set(['1999-05-03', '2011-05-22', '2013-05-31']));
    },
    DOWNLOAD_TIMEOUT_MS,
  );
});
