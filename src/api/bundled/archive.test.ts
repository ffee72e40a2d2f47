import fc from 'fast-check';
import { moore } from '../../../test/fixtures/places';
import { archiveOf, tornado } from '../../../test/fixtures/tornadoes';
import { distanceToPathKm } from '../../utils/geo/distance';
import { MINUTE_MS } from '../../utils/time/durations';
import { localDay } from '../../utils/time/zones';
import { tornadoId } from '../../utils/tornadoes/tornadoId';
import { tornadoPath } from '../../utils/tornadoes/tornadoPath';
import { createArchive } from './archive';

const degrees = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map(steps => steps / 1e4);
const anyPoint = fc.noBias(
  fc.record({ lat: degrees(30, 52), lon: degrees(-105, -85) }, { noNullPrototype: true }),
);
const shifted = ({ lat, lon }, by) => ({ lat: +(lat + by / 2).toFixed(4), lon: +(lon + by).toFixed(4) });

const anyTornado = fc
  .record({
    start: anyPoint,
    travel: fc.option(degrees(0, 0.5)),
    minute: fc.noBias(fc.integer({ min: -10_000_000, max: 29_000_000 })),
    minutes: fc.option(fc.nat(300)),
    name: fc.option(fc.string({ unit: 'binary' })),
    timeZone: fc.constantFrom('America/Chicago', 'America/St_Johns', 'Pacific/Honolulu'),
    rating: fc.constantFrom('F0', 'F4', 'EF2', 'EF5', 'EFU'),
    source: fc.constantFrom('spc', 'ncei', 'eccc', 'ntp'),
    lengthKm: fc.option(fc.double({ min: 0.01, max: 400, noNaN: true })),
    fatalities: fc.option(fc.nat(158)),
    injuries: fc.nat(1740),
  })
  .map(({ travel, minute, minutes, ...facts }) =>
    tornado({
      ...facts,
      end: travel === null ? null : shifted(facts.start, travel),
      startTimeMs: minute * MINUTE_MS,
      endTimeMs: minutes === null ? null : (minute + minutes) * MINUTE_MS,
    }),
  );

const listed = matches => Array.from({ length: matches.count }, (_, index) => matches.tornadoAt(index));
const idsOf = tornadoes => tornadoes.map(({ id }) => id).sort();
const found = async (events, query) => idsOf(listed(await archiveOf(events).archive.search(query)));

describe('an archive of several shards', () => {
  const events = fc.sample(anyTornado, { seed: 1, numRuns: 7000 });
  const { archive, assets, files } = archiveOf(events);

  test('gives back every tornado exactly as it went in', async () => {
    const byId = new Map(listed(await archive.search({})).map(found => [found.id, found]));
    for (const event of events) expect({ footprintGeo: null, ...byId.get(event.id) }).toEqual(event);
    for (const event of events.slice(0, 100)) expect(await archive.event(event.id)).toEqual(event);
  });

  test('finds the same tornadoes as checking every date and rating', async () => {
    const days = events.map(event => localDay(event.startTimeMs, event.timeZone));
    for (let pair = 0; pair < 6; pair++) {
      const [from, to] = days.slice(pair, pair + 2).sort();
      const inside = events.filter(
        ({ rating }, index) => days[index] >= from && days[index] <= to && /[245]/.test(rating),
      );
      expect(idsOf(listed(await archive.search({ from, to, min: 2 })))).toEqual(idsOf(inside));
    }
  });

  test('finds the same tornadoes as measuring every path', async () => {
    for (const centre of fc.sample(anyPoint, { seed: 2, numRuns: 8 })) {
      const distancesKm = events.map(event => distanceToPathKm(centre, tornadoPath(event)));
      for (const radiusKm of [10, 50, 200]) {
        const inside = events.filter((_, index) => distancesKm[index] <= radiusKm);
        expect(idsOf(listed(await archive.search({ near: { centre, radiusKm } })))).toEqual(idsOf(inside));
      }
    }
  });

  test.each([moore, { lat: 63.75, lon: -68.52 }, { lat: 21.31, lon: -157.86 }])(
    'finds the nearest path from $lat, $lon',
    async point => {
      const leastKm = Math.min(...events.map(event => distanceToPathKm(point, tornadoPath(event))));
      expect((await archive.nearest(point)).distanceKm).toBe(leastKm);
    },
  );

  test('reads only some shards for a nearby search, and no footprint or narrative', async () => {
    const read = jest.fn(assets.read);
    await createArchive({ read }).search({ near: { centre: { lat: 31, lon: -104 }, radiusKm: 50 } });

    const names = read.mock.calls.flat();
    expect(names.filter(name => /footprints|narratives/.test(name))).toEqual([]);
    expect(names.length - 1).toBeLessThan(JSON.parse(files.index).shards.length);
  });
});

test('keeps a track, a footprint with a hole, and a narrative', async () => {
  const ring = size => [
    [-97.5, 35.3],
    [-97.50001, 35.3 + size],
    [-97.5 + size, 35.3],
    [-97.5, 35.3],
  ];
  const surveyed = tornado({
    trackQuality: 'surveyed',
    shapeSource: 'nwsSurvey',
    trackGeo: [
      [-97.5001, 35.3002],
      [-97.4, 35.4],
    ],
    footprintGeo: [
      { level: null, area: [[ring(0.5), ring(0.25)]] },
      { level: 5, area: [[ring(0.25)], [ring(0.125)]] },
    ],
  });
  const other = tornado({ start: { lat: 36, lon: -98 } });
  const account = 'Homes were “swept away”.\n\tSee the survey \\ photos.';
  const { archive } = archiveOf([other, surveyed], { narratives: new Map([[surveyed.id, account]]) });

  expect(await archive.event(surveyed.id)).toEqual(surveyed);
  expect(await archive.narrative(surveyed.id)).toBe(account);
  expect(await archive.narrative(other.id)).toBeNull();
});

test('keeps a name that holds the character which separates names', async () => {
  const event = tornado({ nearPlace: 'Lloydminster, AB|SK' });
  expect(await archiveOf([event]).archive.event(event.id)).toEqual(event);
});

test('opens twins, and a tornado whose time and place were corrected, by their ids', async () => {
  const first = tornado();
  const twin = tornado({ id: tornadoId(first, 2), rating: 'EF0' });
  const corrected = tornado({ id: 'us-19660915-1800-3997n9200w' });
  const { archive } = archiveOf([first, twin, corrected]);

  for (const event of [first, twin, corrected]) expect(await archive.event(event.id)).toEqual(event);
  for (const id of [tornadoId(first, 3), 'us-99999999-9999-9999n99999w', '../index', ''])
    expect(await archive.event(id)).toBeNull();
});

test('measures nearby to the surveyed curve, not to the line between its ends', async () => {
  const straight = tornado({ start: { lat: 35, lon: -98 }, end: { lat: 35, lon: -97 } });
  const curved = {
    ...straight,
    trackGeo: [
      [-98, 35],
      [moore.lon, moore.lat],
      [-97, 35],
    ],
  };
  const query = { near: { centre: moore, radiusKm: 10 } };

  expect(await found([straight], query)).toEqual([]);
  expect(await found([curved], query)).toEqual([curved.id]);
});

test('filters an evening tornado by its local day, not the UTC one', async () => {
  const evening = tornado({ startTimeMs: Date.parse('2011-01-01T02:09Z') });

  expect(await found([evening], { from: '2010-12-31', to: '2010-12-31' })).toEqual([evening.id]);
  expect(await found([evening], { from: '2011-01-01' })).toEqual([]);
});

test.each([
  [{}, ['EFU', 'F0', 'F4', 'EF4', 'EF5']],
  [{ min: 0 }, ['F0', 'F4', 'EF4', 'EF5']],
  [{ min: 4, max: 4 }, ['F4', 'EF4']],
  [{ max: 3 }, ['F0']],
  [{ country: 'CA' }, []],
])('lists for %j the ratings %j', async (query, ratings) => {
  const { archive } = archiveOf(['EFU', 'F0', 'F4', 'EF4', 'EF5'].map(rating => tornado({ rating })));
  expect((await archive.search(query)).column('rating')).toEqual(ratings);
});

test('gives the tornadoes of an outbreak in the order they touched down', async () => {
  const [late, early] = [9, 3].map(minute => tornado({ outbreakId: 'may', startTimeMs: minute * MINUTE_MS }));
  expect(await archiveOf([late, tornado(), early]).archive.outbreakEvents('may')).toEqual([early, late]);
});

test('keeps what is under the non-commercial license in files of its own, and all files in ASCII', () => {
  const ntp = tornado({ source: 'ntp', country: 'CA', nearPlace: 'Lévis, QC' });
  const { files } = archiveOf([tornado(), ntp], { narratives: new Map([[ntp.id, 'Seen from Lévis, QC']]) });

  expect(Object.keys(files).filter(name => files[name].includes(', QC'))).toEqual([
    'ntp-0',
    'ntp-0-narratives-0',
  ]);
  expect(Object.values(files).join('')).toMatch(/^[ -~\t\n]+$/);
});

test('tries a file again after a failed read', async () => {
  const read = jest.fn(archiveOf([tornado()]).assets.read).mockRejectedValueOnce(new Error('busy'));
  const archive = createArchive({ read });

  await expect(archive.search({})).rejects.toThrow('busy');
  expect((await archive.search({})).count).toBe(1);
});

test('has no nearest tornado in an empty archive', async () => {
  expect(await archiveOf([]).archive.nearest(moore)).toBeNull();
});
