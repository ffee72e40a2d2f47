import * as v from 'valibot';
import { createTestSources } from '../../../test/fakes/createTestSources';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';

const feed = {
  freshMs: 15 * MINUTE_MS,
  keepMs: 24 * HOUR_MS,
  key: town => `sky/${town}`,
  load: (town, { transport }) => transport.json(`https://sky.test/${town}`, v.object({ sky: v.string() })),
};

function setUp(options) {
  const sources = createTestSources(options);
  sources.http.reply('sky.test', { sky: 'clear' });
  return sources;
}

test('asks once while a value is current, however many want it', async () => {
  const { feeds, http, clock } = setUp();
  await Promise.all([feeds.read(feed, 'moore'), feeds.read(feed, 'moore')]);
  clock.advance(14 * MINUTE_MS);
  expect(await feeds.read(feed, 'moore')).toMatchObject({ status: 'fresh', value: { sky: 'clear' } });
  expect(http.requests).toHaveLength(1);

  clock.advance(MINUTE_MS);
  await feeds.read(feed, 'moore');
  expect(http.requests).toHaveLength(2);
});

test('checks sooner when the value asks for it', async () => {
  const { feeds, http, clock } = setUp();
  const urgent = { ...feed, dueAtMs: ({ fetchedAtMs }) => fetchedAtMs + MINUTE_MS };
  await feeds.read(urgent, 'moore');
  clock.advance(MINUTE_MS);
  await feeds.read(urgent, 'moore');
  expect(http.requests).toHaveLength(2);
});

test('after a restart offline, gives the last value as stale until it is a day old', async () => {
  const { feeds, storage, clock } = setUp();
  const { fetchedAtMs } = await feeds.read(feed, 'moore');
  const restarted = setUp({ storage, clock });
  restarted.http.isOffline = true;

  clock.advance(HOUR_MS);
  const failure = { kind: 'offline' };
  expect(await restarted.feeds.read(feed, 'moore')).toEqual({
    status: 'stale',
    value: { sky: 'clear' },
    fetchedAtMs,
    failure,
  });

  clock.advance(23 * HOUR_MS);
  expect(await restarted.feeds.read(feed, 'moore')).toEqual({ status: 'failed', failure });
});

test('answers, and remembers, with a full disk', async () => {
  const { feeds, storage, http } = setUp();
  storage.isFull = true;
  expect((await feeds.read(feed, 'moore')).status).toBe('fresh');
  http.isOffline = true;
  expect((await feeds.read(feed, 'moore', { force: true })).status).toBe('stale');
});

test('fetches again over an entry that was cut off', async () => {
  const { feeds, storage } = setUp();
  await storage.set('cache/sky/moore', '{"format":1,"fetchedAtMs":17');
  expect(await feeds.read(feed, 'moore')).toMatchObject({ status: 'fresh', value: { sky: 'clear' } });
});

test('drops the oldest entries beyond 3 MB, and nothing that is not cache', async () => {
  const { feeds, cache, http, storage, clock } = setUp();
  await storage.set('places', 'mine');
  http.reply('sky.test', { sky: 'x'.repeat(400_000) });
  for (let town = 0; town < 10; town++) {
    await feeds.read(feed, town);
    clock.advance(1);
  }
  expect(await cache.prune()).toBeLessThan(3_000_000);
  expect(await storage.keys()).toEqual(['places', ...[3, 4, 5, 6, 7, 8, 9].map(town => `cache/sky/${town}`)]);

  await cache.clear('sky/');
  expect(await storage.keys()).toEqual(['places']);
});

test('keeps only the newest 400 entries, however small', async () => {
  const { cache, storage } = setUp();
  for (let hour = 0; hour < 405; hour++) await cache.set(`hour/${hour}`, { value: 1, fetchedAtMs: hour });
  await cache.prune();
  expect(await storage.keys()).toEqual(Array.from({ length: 400 }, (_, index) => `cache/hour/${index + 5}`));
});
