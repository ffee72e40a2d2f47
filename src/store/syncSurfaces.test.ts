import { createTestGlance } from '../../test/fakes/createTestGlance';
import { joplin, moore } from '../../test/fixtures/places';
import { alertsFeed } from '../api/feeds/alertsFeed';
import { mesoscaleFeed } from '../api/feeds/mesoscaleFeed';
import { modelNowFeed } from '../api/feeds/models/modelFeeds';
import { placeRisksFeed } from '../api/feeds/placeRisksFeed';
import { stormReportsFeed } from '../api/feeds/stormReportsFeed';
import { warningsAroundFeed, warningSearches } from '../api/feeds/warningsAroundFeed';
import { weatherFeed } from '../api/feeds/weatherFeed';
import { MINUTE_MS } from '../utils/time/durations';
import { checkFeed } from './checkFeed';
import { deletePlace, savePlace } from './places/placeThunks';
import { checkEnded } from './readingsSlice';
import { settingsChanged } from './settingsSlice';

const placeOptions = async files => JSON.parse(await files.get('context.json')).placeOptions;

test('a deleted place leaves the widget’s options, and its widget shows the active place by name', async () => {
  const { ask, files, inApp } = await createTestGlance({ place: moore });
  await inApp(savePlace(joplin));
  expect(await placeOptions(files)).toEqual([{ id: joplin.id, label: 'Joplin, MO' }]);
  expect((await ask('card', joplin.id)).frames[0].place).toBe('Joplin, MO');

  await inApp(deletePlace(joplin.id));

  expect(await placeOptions(files)).toEqual([]);
  expect((await ask('card', joplin.id)).frames[0].place).toBe('Moore, OK');
});

test('a change of units reloads the widgets and reaches the card, and a change of theme does not', async () => {
  const { ask, surfaces, inApp } = await createTestGlance({ place: moore });
  const degrees = async () => parseInt((await ask('card')).frames[0].temperature);
  const fahrenheit = await degrees();
  surfaces.reload.mockClear();

  await inApp(settingsChanged({ appearance: 'dark' }));
  await inApp(settingsChanged({ tempUnit: 'C' }));

  expect(surfaces.reload).toHaveBeenCalledTimes(1);
  expect(Math.abs((await degrees()) - (fahrenheit - 32) / 1.8)).toBeLessThan(1);
});

test('an offline widget falls back on the alerts, weather and score that the app saw', async () => {
  const { ask, http, clock, files, inApp } = await createTestGlance({ place: moore, scenario: 'severe' });
  const feeds = [alertsFeed, weatherFeed, modelNowFeed, stormReportsFeed, placeRisksFeed, mesoscaleFeed];
  for (const feed of feeds) await inApp(checkFeed(feed, moore, true));
  await inApp(checkFeed(warningsAroundFeed, warningSearches('nearby', moore)[0], true));
  expect((await files.keys()).filter(name => name.startsWith('cache'))).toHaveLength(feeds.length + 1);

  http.isOffline = true;
  clock.advance(20 * MINUTE_MS);

  expect((await ask('card')).frames[0]).toMatchObject({
    alert: 'Tornado Warning',
    alertDetail: expect.stringContaining('Alerts not checked'),
    temperature: expect.stringMatching(/°$/),
    band: 'High',
    note: 'Stale · 07:00 CDT',
  });
});

test('new alerts reload the widgets, and the same alerts again do not', async () => {
  const { surfaces, clock, inApp } = await createTestGlance({ place: moore, scenario: 'severe' });
  surfaces.reload.mockClear();
  await inApp(checkFeed(alertsFeed, moore, true));
  clock.advance(MINUTE_MS);
  await inApp(checkFeed(alertsFeed, moore, true));
  expect(surfaces.reload).toHaveBeenCalledTimes(1);
});

test('an earlier empty list from the app does not erase a warning that a widget has seen', async () => {
  const { ask, http, clock, inApp } = await createTestGlance({ place: moore, scenario: 'severe' });
  await ask('card');
  const reading = {
    status: 'fresh',
    value: { messages: [], unreadableCount: 0 },
    fetchedAtMs: clock.nowMs() - MINUTE_MS,
  };
  await inApp(checkEnded({ key: alertsFeed.key(moore), reading, atMs: clock.nowMs() }));
  http.isOffline = true;
  expect((await ask('alerts')).sentence).toContain('Tornado Watch');
});

test('a write that fails spares the app, and is made up for with its next change', async () => {
  const { files, store, inApp } = await createTestGlance({ place: moore });
  files.isFull = true;
  await inApp(savePlace(joplin));
  expect(store.getState().storageProblem).toBeNull();

  files.isFull = false;
  await inApp(settingsChanged({ appearance: 'dark' }));

  expect(await placeOptions(files)).toHaveLength(1);
});
