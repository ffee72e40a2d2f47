import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { createTestSources } from '../fakes/createTestSources';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHttp } from '../fakes/FakeHttp';
import { FEEDS, healthyHttp } from './everyFeed';

const ok = body => ({ status: 200, body });

/** Each turns the reply that a healthy source would give into a bad one. */
const FAULTS = [
  { fault: 'no connection', kind: 'offline', spoil: () => ({ failure: 'offline' }) },
  { fault: 'a time-out', kind: 'timeout', spoil: () => ({ failure: 'timeout' }) },
  { fault: 'an oversize reply', kind: 'tooLarge', spoil: () => ({ failure: 'tooLarge' }) },
  { fault: 'a refusal', kind: 'refused', spoil: () => ({ status: 403, body: '<h1>Access Denied</h1>' }) },
  { fault: 'a rate limit', kind: 'refused', spoil: () => ({ status: 429, body: '{"features":[]}' }) },
  { fault: 'a server error with a good body', kind: 'refused', spoil: body => ({ status: 503, body }) },
  { fault: 'a Wi-Fi sign-in page', kind: 'malformed', spoil: () => ok('<html><body>Sign in</body></html>') },
  { fault: 'plain text', kind: 'malformed', spoil: () => ok('Service is down for maintenance') },
  { fault: 'an empty reply', kind: 'malformed', spoil: () => ok('') },
  { fault: 'a reply cut short', kind: 'malformed', spoil: body => ok(body.subarray(0, body.length / 2)) },
  { fault: 'a changed shape', kind: 'malformed', spoil: () => ok('{"version":2,"items":[]}') },
  {
    fault: 'renamed fields',
    kind: 'malformed',
    spoil: () => ok('{"type":"FeatureCollection","properties":{},"features":[{"properties":{"name":"x"}}]}'),
  },
];

test('the table holds every feed that the app can read', () => {
  const folder = resolve(__dirname, '../../src/api/feeds');
  const untested = readdirSync(folder, { recursive: true })
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .flatMap(file => Object.entries(jest.requireActual(resolve(folder, file))))
    .filter(([, value]) => value.key && value.load && !FEEDS.some(({ feed }) => feed === value));
  expect(untested.map(([name]) => name)).toEqual([]);
});

describe.each(FEEDS)('$name', ({ feed, subject, isDerived, lifetime: { freshMs, keepMs } = feed }) => {
  function setUp() {
    const clock = new FakeClock();
    const healthy = healthyHttp(clock);
    const { feeds, http, storage } = createTestSources({ http: new FakeHttp(healthy), clock });
    return {
      clock,
      http,
      read: async options => feeds.read(feed, await subject, options),
      readAfterRestart: async () =>
        createTestSources({ http, storage, clock }).feeds.read(feed, await subject),
      breakWith: spoil =>
        http.on('', async url => spoil((await healthy.getBytes({ url, maxBytes: Infinity })).body)),
      mend: () => http.routes.shift(),
    };
  }

  describe.each(FAULTS)('after $fault', ({ kind, spoil }) => {
    const failure = expect.objectContaining({ kind });

    test('with no cache it fails, and a retry works', async () => {
      const { read, breakWith, mend } = setUp();
      breakWith(spoil);
      expect(await read()).toEqual({ status: 'failed', failure });
      mend();
      expect((await read()).status).toBe('fresh');
    });

    test('with a fresh cache it keeps the value, and the failure until a check succeeds', async () => {
      const { read, breakWith, mend } = setUp();
      const good = await read();
      breakWith(spoil);
      const expected = isDerived ? good : { ...good, status: 'stale', failure };
      expect([await read({ force: true }), await read()]).toEqual([expected, expected]);
      mend();
      expect(await read()).toEqual(good);
    });

    if (keepMs === Infinity) return;

    test('an old cache is stale, also after a restart, and in the end gone', async () => {
      const { read, readAfterRestart, breakWith, clock } = setUp();
      const good = await read();
      breakWith(spoil);
      const gone = { status: 'failed', failure };
      clock.advance(freshMs);
      expect(await readAfterRestart()).toEqual(
        freshMs < keepMs ? { ...good, status: 'stale', failure } : gone,
      );
      clock.advance(keepMs - freshMs);
      expect(await read()).toEqual(gone);
    });
  });

  test('a slow reply cannot be overtaken, because a second check joins the first', async () => {
    const { read, breakWith, mend, http } = setUp();
    const held = [];
    breakWith(body => new Promise(resolve => held.push(() => resolve(ok(body)))));
    const slow = read();
    await new Promise(setImmediate);
    mend();
    const quick = read({ force: true });
    await new Promise(setImmediate);
    expect(http.requests).toHaveLength(held.length);

    held.reverse().forEach(release => release());
    expect((await slow).status).toBe('fresh');
    expect(await quick).toBe(await slow);
  });
});
