import { toPoint } from '../../src/utils/geo/point';
import { moore, toronto } from '../fixtures/places';
import { at, expect, test } from './app';
import { drawnFeatures, drawnValues, mapFrame, pressMap } from './mapPage';

/** The time in the tile address of the radar frame that the page has visible. */
async function shownRadarTime(page) {
  return (await mapFrame(page)).evaluate(() => {
    const { layers } = mapPage.map.getStyle();
    const shown = layers.find(({ id, paint }) => id.startsWith('radar ') && paint['raster-opacity'] > 0);
    return shown && new URL(shown.source).searchParams.get('time');
  });
}

async function pressFeature(page, layer, isWanted) {
  const find = async () => (await drawnFeatures(page, layer)).find(isWanted);
  await expect.poll(find).toBeDefined();
  await pressMap(page, toPoint((await find()).geometry.coordinates));
}

test('the radar loops, and pauses on a frame whose time it gives in the zone of the place', async ({
  page,
}) => {
  await page.goto(`/storm-map?${at(moore)}`);
  await mapFrame(page);
  await expect(page.getByText(/^Radar · \d+ min ago$/)).toBeVisible();
  const first = await shownRadarTime(page);
  await expect.poll(() => shownRadarTime(page), { intervals: [300] }).not.toBe(first);

  await page.getByRole('button', { name: /^Pause/ }).click();

  await expect(async () => {
    const frameTime = new Date(await shownRadarTime(page));
    const [clock] = frameTime.toLocaleTimeString('en-US', { timeZone: moore.timeZone }).match(/^\d+:\d+/);
    expect(await page.getByTestId('radar-time').textContent()).toMatch(new RegExp(`^${clock} [ap]m C[SD]T$`));
  }).toPass();
});

test('a report, a discussion and a warning each open from the map', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/storm-map?${at(moore)}`);
  await mapFrame(page);
  await expect.poll(() => drawnValues(page, 'areas-fills', 'pressId')).toHaveLength(4);
  const close = page.getByRole('button', { name: 'Close' });

  await pressFeature(page, 'marker-symbols', ({ properties }) => properties.icon.endsWith(' W'));
  await expect(page.getByRole('dialog', { name: /^Wind/ })).toContainText('preliminary report');
  await close.click();

  await pressMap(page, { lat: moore.lat, lon: moore.lon + 0.6 });
  await expect(page.getByRole('dialog', { name: /^Mesoscale Discussion/ })).toContainText('Over Moore');
  await close.click();

  await pressMap(page, moore);
  await expect(page).toHaveURL(/\/alerts\/urn/);
  await expect(page.getByRole('heading', { name: 'Full text' })).toBeVisible();
});

test('in Canada, warnings open from their list, and the U.S. products are not covered', async ({ page }) => {
  await page.goto(`/storm-map?${at(toronto)}`);
  await expect(page.getByRole('button', { name: 'Reports: Not covered' })).toBeVisible();
  await expect(page.getByTestId('radar-time')).toContainText(/E[SD]T$/);

  await page.getByRole('button', { name: /^Warnings: \d/ }).click();
  await page.getByTestId('storm-item').filter({ hasText: 'Severe Thunderstorm Warning' }).click();

  await expect(page.getByRole('heading', { name: 'Full text' })).toBeVisible();
});

test('when its sources fail, the storm map gives no all-clear', async ({ page }) => {
  await page.goto(`/storm-map?${at(moore)}&scenario=errors`);

  await expect(page.getByText('Radar not loaded')).toBeVisible();
  for (const layer of ['Warnings', 'Discussions', 'Reports'])
    await expect(page.getByRole('button', { name: `${layer}: Not checked` })).toBeVisible();
});
