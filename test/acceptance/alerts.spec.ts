import { joplin, toronto } from '../fixtures/places';
import { at, expect, test } from './app';

const ALL_CLEAR = 'No active alerts for this place';

test('check 11: an alert leaves the list when its expiry passes', async ({ page }) => {
  await page.clock.install({ time: '2026-05-06T21:20:00Z' });
  await page.goto(`/alerts?${at(joplin)}`);
  const cards = page.getByTestId('alert-card');
  await expect(cards).toHaveText([
    /Tornado Warning.*PDS.*Until 4:53 pm CDT/s,
    /Tornado Watch/,
    /Wind Advisory/,
  ]);

  await page.clock.fastForward('38:00');
  await expect(cards).toHaveText([/Tornado Watch.*Expires in 3 h/, /Wind Advisory/]);

  await page.clock.fastForward('04:00:00');
  await expect(page.getByText(ALL_CLEAR)).toBeVisible();
});

test('a Canadian warning opens in full, and says when it has expired', async ({ page }) => {
  await page.clock.install();
  await page.goto(`/alerts?${at(toronto)}`);
  await page.getByTestId('alert-card').first().click();
  await expect(page.getByRole('heading')).toContainText(['What to do', 'Full text', 'Affected areas']);

  await page.clock.fastForward('34:00');
  await expect(page.getByText('This alert has expired')).toBeVisible();
  await page.reload();
  await expect(page.getByText('This alert is not in force for Toronto')).toBeVisible();
  await page.getByRole('button', { name: 'See current alerts' }).click();
  await expect(page.getByTestId('alert-card')).toHaveCount(2);
});

test('after a restart offline, alerts in force and minutes-old weather are shown as cached', async ({
  page,
}) => {
  await page.goto(`/home?${at(joplin)}`);
  await expect(page.getByTestId('alert-count')).toContainText('3 alerts');
  await expect(page.getByTestId('home-temperature')).toHaveText(/\d/);

  await page.goto(`/home?${at(joplin)}&scenario=offline`);
  await expect(page.getByText(/cached at \d\d:\d\d/)).toBeVisible();
  await expect(page.getByTestId('alert-banner')).toContainText('Tornado Warning');

  await page.getByRole('tab', { name: 'Alerts, 3 alerts' }).click();
  await expect(page.getByTestId('alert-card')).toHaveCount(3);
  await expect(page.getByTestId('source-failure').last()).toContainText('Needs connection · last checked at');
});

test('a cached all-clear is not repeated when the agency is down', async ({ page }) => {
  await page.goto(`/alerts?${at(joplin)}&scenario=quiet`);
  await expect(page.getByText(ALL_CLEAR)).toBeVisible();

  await page.goto(`/alerts?${at(joplin)}&scenario=errors`);
  await expect(page.getByText('Alerts not checked')).toBeVisible();
  await expect(page.getByText(ALL_CLEAR)).toBeHidden();
});
