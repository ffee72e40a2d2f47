import { createRecordedArchive } from '../../dev/demo/iem/recordedArchive';
import { historicWarningsFeed } from '../../src/api/feeds/historicWarningFeeds';
import { productText } from '../../src/api/providers/iem/productText';
import { passageOf } from '../../src/utils/replay/passage';
import { warningsInForce } from '../../src/utils/replay/warnings/inForce';
import { leadTime, warnedShare } from '../../src/utils/replay/warnings/leadTime';
import { townsAlong } from '../../src/utils/replay/warnings/townsAlong';
import { createTestSources } from '../fakes/createTestSources';
import { tornado } from '../fixtures/tornadoes';
import { describeShared, readShared, sharedPath } from './shared';

const MINUTE_MS = 60_000;
const readJson = file => JSON.parse(readShared('recorded/iem', file));
const iso = timeMs => new Date(timeMs).toISOString().replace('.000', '');
const nameOf = ({ office, kind, number }) => `${office}.${kind === 'tornado' ? 'TO' : 'SV'}.${number}`;

function eventOf({ start, end, startLonLat, endLonLat }) {
  const [from, to] = [startLonLat, endLonLat].map(([lon, lat]) => ({ lat, lon }));
  return tornado({ startTimeMs: Date.parse(start), endTimeMs: Date.parse(end), start: from, end: to });
}

async function replay(file, event) {
  const { http, feeds } = createTestSources();
  http.reply('sbw_by_line', readShared('recorded/iem', file));
  return { http, warnings: (await feeds.read(historicWarningsFeed, event)).value };
}

/** Updates that the archive gives no duration, so that the index leaves them out, though their warnings ran on. */
const UNTIMED_UPDATES = {
  'Joplin, MO': [
    {
      warning: 'SGF.TO.31',
      productId: '201105222239-KSGF-WWUS53-SVSSGF',
      begin: '2011-05-22T22:39Z',
      end: '2011-05-22T23:00Z',
    },
    {
      warning: 'SGF.TO.32',
      productId: '201105222319-KSGF-WWUS53-SVSSGF',
      begin: '2011-05-22T23:19Z',
      end: '2011-05-22T23:30Z',
    },
  ],
};

/** Shares no code with the app: ray casting on the raw rings, at the times that the index expects. */
function independentCover({ file, expectedVersions, tornado: { place } }) {
  const { features } = readJson(file);
  const ringsOf = ({ productId, warning }) =>
    features
      .find(
        ({ properties }) => properties.product_id === productId && warning.endsWith(`.${properties.eventid}`),
      )
      .geometry.coordinates.flat();
  const crossings = (ring, { lat, lon }) =>
    ring.slice(1).filter(([x, y], index) => {
      const [x0, y0] = ring[index];
      return y > lat !== y0 > lat && lon < x0 + ((lat - y0) * (x - x0)) / (y - y0);
    });
  return (point, timeMs) =>
    expectedVersions
      .concat(UNTIMED_UPDATES[place] ?? [])
      .filter(
        ({ warning, begin, end }) =>
          warning.includes('.TO.') && Date.parse(begin) <= timeMs && timeMs < Date.parse(end),
      )
      .some(version => ringsOf(version).flatMap(ring => crossings(ring, point)).length % 2 === 1);
}

/** Walks the clock a minute at a time: back while the point is covered, else on until it is. Late is negative. */
function independentLead(isCovered, point, timeMs) {
  const coveredAfter = minutes => isCovered(point, timeMs + minutes * MINUTE_MS);
  const steps = Array.from({ length: 180 }, (_, minutes) => minutes);
  if (coveredAfter(0)) return steps.find(minutes => !coveredAfter(-minutes - 1));
  const wait = steps.slice(0, 61).find(coveredAfter);
  return wait && -wait;
}

describeShared('the recorded warning archive', () => {
  describe.each(readJson('replays-index.json'))('$tornado.place', recording => {
    const event = eventOf(recording.tornado);

    test('is asked for as recorded, and gives the expected versions at the expected times', async () => {
      const { http, warnings } = await replay(recording.file, event);
      expect(http.requests.map(decodeURIComponent)).toEqual([
        `https://mesonet.agron.iastate.edu${recording.request.replace('.0&', '&')}`,
      ]);
      const versions = warnings.map(warning => {
        const { productId, issuedMs, expiresMs, pds, emergency } = warning;
        return {
          warning: nameOf(warning),
          productId,
          begin: iso(issuedMs),
          end: iso(expiresMs),
          pds,
          emergency,
        };
      });
      const expected = recording.expectedVersions.map(version => ({
        ...version,
        pds: version.pds === true,
        emergency: version.emergency === true,
      }));
      expect(new Set(versions)).toEqual(new Set(expected));

      for (const [time, names] of Object.entries(recording.activeAt)) {
        const active = warningsInForce(warnings, Date.parse(time));
        expect(active.map(warning => `${nameOf(warning)} ${warning.productId}`).sort()).toEqual(
          names.toSorted(),
        );
      }
    });

    test('has the lead times and the warned share that an independent calculation gives', async () => {
      const { warnings } = await replay(recording.file, event);
      const isCovered = independentCover(recording);
      const { start, end, startTimeMs, endTimeMs } = event;
      // A prime number of steps keeps the points off the polygons' round-numbered edges.
      const arrivals = Array.from({ length: 102 }, (_, step) => {
        const mix = (from, to) => from + ((to - from) * step) / 101;
        return {
          point: { lat: mix(start.lat, end.lat), lon: mix(start.lon, end.lon) },
          timeMs: mix(startTimeMs, endTimeMs),
        };
      });

      const leads = arrivals.map(arrival => leadTime(warnings, arrival, startTimeMs));
      expect(leads.map(({ status, minutes }) => (status === 'late' ? -minutes : minutes))).toEqual(
        arrivals.map(({ point, timeMs }) => independentLead(isCovered, point, timeMs)),
      );
      const share = arrivals.filter(({ point, timeMs }) => isCovered(point, timeMs)).length / arrivals.length;
      expect(Math.abs(warnedShare(warnings, passageOf(event)) - share)).toBeLessThan(0.02);
    });
  });

  test('a polygon whose end is a month late is not in force a fortnight on', async () => {
    const { warnings } = await replay('replies/line-stale-polygon.geojson', tornado());
    expect(warnings.map(({ expiresMs }) => iso(expiresMs))).toEqual(['2012-05-13T21:00:00Z']);
  });

  test('a warning filed under two years links to the first', async () => {
    const { warnings } = await replay('replies/line-new-year.geojson', tornado());
    expect(warnings.map(({ archiveUrl }) => new URL(archiveUrl).searchParams.get('year'))).toEqual(
      Array(5).fill('2010'),
    );
  });

  test('every recorded text is shown whole', () => {
    for (const { productId, kind, segments } of Object.values(readJson('nwstext-expected.json'))) {
      const text = readShared('recorded/iem/nwstext', `${productId}.txt`);
      expect(productText(`\x01${text}\x03`, { kind, number: segments[0].eventid })).toBe(
        text.replace('\x01', '').replace('\x03', '').trim(),
      );
    }
  });

  describe('behind the stand-in', () => {
    const { http, feeds, archive } = createTestSources();
    beforeAll(() => {
      const answer = createRecordedArchive(sharedPath('recorded/iem'));
      http.on('mesonet', url => answer(new URL(url)));
    });

    test('Mayfield’s surveyed track finds versions that its straight line misses', async () => {
      const mayfield = await archive.event('us-20211211-0254-3648n8914w');
      const { value: alongTrack } = await feeds.read(historicWarningsFeed, mayfield);
      const { warnings: alongLine } = await replay('replays/2021-12-11-mayfield.geojson', mayfield);
      expect(alongTrack).toHaveLength(42);
      expect(alongTrack.filter(({ id }) => !alongLine.some(other => other.id === id))).toHaveLength(2);
    });

    test('Bremen’s lead time leaves out the warnings for the storm before', async () => {
      const mayfield = await archive.event('us-20211211-0254-3648n8914w');
      const { value: warnings } = await feeds.read(historicWarningsFeed, mayfield);
      const [{ point, timeMs }] = townsAlong(passageOf(mayfield), [{ lat: 37.362, lon: -87.219 }]);
      const { minutes } = leadTime(warnings, { point, timeMs }, mayfield.startTimeMs);
      expect(iso(timeMs - minutes * MINUTE_MS)).toMatch(/^2021-12-11T04:36/);
    });

    test('a tornado that no recording covers fails, rather than seeming unwarned', async () => {
      const recent = tornado({ startTimeMs: Date.parse('2025-05-16T23:00Z') });
      expect((await feeds.read(historicWarningsFeed, recent)).status).toBe('failed');
    });
  });
});
