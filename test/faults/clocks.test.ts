import { createSources } from '../../src/api/createSources';
import { alertsFeed } from '../../src/api/feeds/alertsFeed';
import { PHONE_MODEL_CHAINS } from '../../src/api/feeds/modelChains';
import { weatherFeed } from '../../src/api/feeds/weatherFeed';
import { untilText } from '../../src/utils/alerts/alertWording';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/utils/time/durations';
import { FakeClock } from '../fakes/FakeClock';
import { FakeHttp } from '../fakes/FakeHttp';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { testWording } from '../fakes/testWording';
import { checkAlerts, collection, NWS_POINT, nwsAlert } from '../fixtures/alerts';
import { moore } from '../fixtures/places';

/** A phone whose clock is `errorMs` off, and an agency that knows the time and lists one tornado warning. */
function setUp({ errorMs = 0, time, ends } = {}) {
  const truth = new FakeClock(time);
  const device = { errorMs, nowMs: () => truth.nowMs() + device.errorMs };
  const storage = new MemoryStorage();
  const http = new FakeHttp().on('alerts', url => ({
    status: 200,
    date: new Date(truth.nowMs()).toUTCString(),
    body: JSON.stringify(url.includes(NWS_POINT) ? collection(nwsAlert(ends && { ends })) : collection()),
  }));
  const start = () => createSources({ http, storage, clock: device }, PHONE_MODEL_CHAINS);
  return { truth, device, http, start, app: start() };
}

const isWarned = async app => (await checkAlerts(app, moore)).threat !== null;

describe('with a wrong device clock', () => {
  test.each([
    ['an hour fast', HOUR_MS],
    ['a year fast', 365 * DAY_MS],
    ['a day slow', -DAY_MS],
  ])('%s, a warning ends when the agency says', async (_name, errorMs) => {
    const { truth, app } = setUp({ errorMs });
    truth.advance(29 * MINUTE_MS);
    expect(await isWarned(app)).toBe(true);
    expect((await app.feeds.peek(alertsFeed, moore)).fetchedAtMs).toBe(truth.nowMs());
    truth.advance(MINUTE_MS);
    expect(await isWarned(app)).toBe(false);
  });

  test('a cached warning outlasts a restart offline', async () => {
    const { http, app, start } = setUp({ errorMs: HOUR_MS });
    await isWarned(app);
    http.isOffline = true;
    expect(await isWarned(start())).toBe(true);
  });

  test('that was slow and has been put right, the old correction expires nothing', async () => {
    const { device, http, app, start } = setUp({ errorMs: -HOUR_MS });
    await isWarned(app);
    device.errorMs = 0;
    http.isOffline = true;
    expect(await isWarned(start())).toBe(true);
  });

  test('the correction ends with the first check after it is put right', async () => {
    const { truth, device, app } = setUp({ errorMs: HOUR_MS });
    await isWarned(app);
    device.errorMs = 0;
    await isWarned(app);
    expect(app.clock.nowMs()).toBe(truth.nowMs());
  });
});

test('an old date on a reply that is not an alert does not move the clock', async () => {
  const { truth, http, app } = setUp();
  http.on('/points/', { status: 200, body: '{}', date: 'Tue, 05 May 2026 08:00:00 GMT' });
  await app.feeds.read(weatherFeed, moore);
  expect(app.clock.nowMs()).toBe(truth.nowMs());
});

test.each([
  ['a night in the background', 0, 8 * HOUR_MS],
  ['the warning has expired', 30 * MINUTE_MS - 2 * SECOND_MS, 4 * SECOND_MS],
])('a reply that is read only after %s does not count as current', async (_name, beforeMs, delayMs) => {
  const { truth, http, app } = setUp();
  truth.advance(beforeMs);
  const summary = checkAlerts(app, moore);
  truth.advance(delayMs);
  expect((await summary).isAllClear).toBe(false);
  await app.feeds.read(alertsFeed, moore);
  expect(http.requests.filter(url => url.includes(NWS_POINT))).toHaveLength(2);
});

test.each([
  ['midnight in UTC', '2026-05-06T18:50-05:00', '2026-05-06T19:20-05:00', 'Until 7:20 pm CDT'],
  ['midnight at the place', '2026-05-06T23:50-05:00', '2026-05-07T00:20-05:00', 'Until Thu 12:20 am CDT'],
  ['the start of daylight time', '2026-03-08T01:50-06:00', '2026-03-08T03:20-05:00', 'Until 3:20 am CDT'],
  ['the end of daylight time', '2026-11-01T01:50-05:00', '2026-11-01T01:20-06:00', 'Until 1:20 am CST'],
])('a 30-minute warning across %s lasts 30 minutes', async (_name, time, ends, until) => {
  const { truth, app } = setUp({ time, ends });
  const { threat } = await checkAlerts(app, moore);
  expect(untilText(testWording(), threat.alert, truth.nowMs(), moore.timeZone)).toBe(until);
  expect(threat.alert.expiresMs - truth.nowMs()).toBe(30 * MINUTE_MS);
});
