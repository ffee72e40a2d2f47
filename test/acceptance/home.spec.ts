import { moore } from '../fixtures/places';
import { at, choosePlace, expect, test } from './app';

const runningAnimations = page => () =>
  page.evaluate(() => document.getAnimations().filter(({ playState }) => playState === 'running').length);

test('offline, Home keeps the weather under its time, and the warning that is still in force', async ({
  page,
}) => {
  await page.clock.setFixedTime('2026-05-06T21:20:00Z');
  await choosePlace(page, 'Moore');
  await expect(page.getByTestId('forecast-hour')).toHaveCount(24);
  await expect(page.getByTestId('alert-banner')).toContainText('Tornado Warning');
  const temperature = await page.getByTestId('home-temperature').innerText();
  const firstHour = page.getByTestId('forecast-hour').first();
  await expect(firstHour).toHaveAccessibleName(`Now · Thunderstorms · ${temperature}`);

  await page.goto('/home?scenario=offline');

  await expect(page.getByText('Alerts not checked')).toBeVisible();
  await expect(page.getByText('cached at 16:20').first()).toBeVisible();
  await expect(page.getByTestId('home-temperature')).toHaveText(temperature);
  await expect(firstHour).toContainText('4 pm');
  await expect(page.getByTestId('alert-banner')).toContainText('Tornado Warning');
});

test('a tornado warning is the first thing on Home, which also leads to the storm map', async ({ page }) => {
  // As little room as the smallest phone has with the largest text.
  await page.setViewportSize({ width: 320, height: 284 });
  await page.goto(`/home?${at(moore)}`);
  await expect(page.getByTestId('home-temperature')).toBeVisible();
  await expect(page.getByTestId('alert-banner')).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: /Storm map/ }).click();
  await expect(page).toHaveURL(/storm-map/);
});

test('units change everywhere, and Clear cache keeps them and the place', async ({ page }) => {
  await choosePlace(page, 'Moore', 'quiet');
  const degrees = async () =>
    parseInt((await page.getByTestId('home-temperature').textContent()).replace('−', '-'));
  const fahrenheit = await degrees();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: '°C' }).click();
  await page.getByRole('button', { name: 'km/h' }).click();
  await expect.poll(async () => Math.abs((await degrees()) - (fahrenheit - 32) / 1.8)).toBeLessThan(1);

  await page.goto('/settings?scenario=offline');
  await page.getByRole('button', { name: 'Clear cache' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await expect(page.getByText('0 kB · 0 downloads', { exact: true })).toBeVisible();

  await page.goto('/home');
  await expect(page.getByText('Weather not updated')).toBeVisible();
  await expect(page.getByTestId('home-temperature')).toHaveCount(0);
  await expect(page.getByTestId('history-card')).toContainText('50 km');
});

test('the sky moves only while it is in sight and motion is welcome', async ({ page }) => {
  await page.goto(`/home?${at(moore)}`);
  await expect(page.getByTestId(/^sky-thunderstorm/)).toBeVisible();
  await expect.poll(runningAnimations(page)).toBeGreaterThan(3);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect.poll(runningAnimations(page)).toBe(0);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await expect.poll(runningAnimations(page)).toBeGreaterThan(3);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect.poll(runningAnimations(page)).toBe(0);

  await page.getByRole('button', { name: 'Preview: Rain' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Night' }).click();
  await expect(page.getByTestId('sky-rain-night')).toBeVisible();
});
