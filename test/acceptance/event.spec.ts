import { hasShared } from '../contract/shared';
import { expect, test } from './app';
import { drawnValues } from './mapPage';

const MOORE = 'us-20130520-1956-3528n9763w';
const MAYFIELD = 'us-20211211-0254-3648n8914w';
const PERRY = 'us-20180620-1918-4183n9415w';

test('Moore 2013’s footprint is drawn from EF0 to EF5, with a legend', async ({ page }) => {
  await page.goto(`/event/${MOORE}`);
  await expect(page.getByTestId('footprint-legend')).toHaveText('Surveyed damageEF0EF1EF2EF3EF4EF5');
  await expect.poll(() => drawnValues(page, 'footprint-bands', 'level')).toEqual([0, 1, 2, 3, 4, 5]);
});

test('check 8: a download opens and replays offline after a restart, with its warnings', async ({ page }) => {
  const toggle = page.getByRole('switch', { name: /Download for offline/ });
  await page.goto(`/event/${MAYFIELD}`);
  await toggle.click();
  await expect(toggle).toContainText('Saved on this device', { timeout: 30_000 });
  // Without the cache, only the download can supply the warnings.
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (key.includes('cache/')) localStorage.removeItem(key);
  });

  await page.goto(`/event/${MAYFIELD}?scenario=offline`);
  await expect(toggle).toBeChecked();
  await expect(page.getByTestId('lead-time')).toContainText('26 min of warning');
  await expect.poll(() => drawnValues(page, 'footprint-bands', 'level')).toContain(0);

  await page.getByTestId('town-row').filter({ hasText: 'Mayfield, KY' }).click();
  await expect(page).toHaveURL(/\/replay\/.*t=0\.(19|20)/);
  await expect
    .poll(() => drawnValues(page, 'warnings-fills', 'pressId'), { timeout: 60_000 })
    .toContainEqual(expect.stringContaining('PAH-TO-38'));
  await expect(page.getByTestId('map-needs-connection').last()).toBeVisible();

  await page.getByRole('button', { name: 'Warnings', exact: true }).click();
  await page.getByTestId('warning-row').filter({ hasText: 'Emergency' }).click();
  await expect(page.getByTestId('warning-text')).toContainText(
    hasShared ? 'TORNADO EMERGENCY FOR Mayfield' : 'STAND-IN TEXT',
  );
});

test('offline, a tornado that is not downloaded needs a connection for its warnings and to download', async ({
  page,
}) => {
  await page.goto(`/event/${MOORE}?scenario=offline`);
  await expect(page.getByTestId('source-failure')).toContainText('Needs connection');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch', { checked: false })).toContainText(
    'Not downloaded. Needs connection.',
  );
});

test('Perry 2018 was warned 4 minutes after touchdown', async ({ page }) => {
  test.skip(!hasShared, 'needs the recorded warnings');
  await page.goto(`/event/${PERRY}`);
  await expect(page.getByTestId('lead-time')).toContainText('Warned 4 min after touchdown');
  await expect(page.getByTestId('town-row').first()).toContainText('Perry, IA');
});

test('the official account of Moore 2013 unfolds', async ({ page }) => {
  test.skip(!hasShared, 'needs the narratives');
  await page.goto(`/event/${MOORE}`);
  const narrative = page.getByTestId('narrative');
  await expect(narrative).toContainText('The violent Newcastle-Moore tornado');
  const folded = await narrative.boundingBox();
  await page.getByRole('button', { name: 'Read more' }).click();
  expect((await narrative.boundingBox()).height).toBeGreaterThan(2 * folded.height);
});
