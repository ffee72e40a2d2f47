import { joplin } from '../fixtures/places';
import { at, choosePlace, expect, test } from './app';

const button = (page, name) => page.getByRole('button', { name });

test('check 1: a fresh install asks for a place, and has no recent searches', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Start with a place')).toBeVisible();
  await expect(page.getByText(/will not wake you/)).toBeVisible();

  await button(page, 'Search a city').click();

  await expect(page.getByText('No recent searches')).toBeVisible();
});

test('check 2: with location denied, the row points to the settings', async ({ page }) => {
  await page.goto('/search?location=denied');
  await button(page, 'Current location').click();
  await expect(button(page, 'Location off — open settings')).toBeVisible();
});

test('a fix across the river from Detroit is in Canada, and one abroad is refused', async ({ page }) => {
  await page.goto('/search?location=48.85,2.35');
  await button(page, 'Current location').click();
  await expect(page.getByText(/outside the U.S. and Canada/)).toBeVisible();

  await page.goto('/home?location=42.317,-83.036');
  await button(page, 'Use my location').click();
  await expect(button(page, 'Windsor, ON, change place')).toBeVisible();
});

test('a saved place shows its alert, outlasts a restart, and goes when deleted', async ({ page }) => {
  await choosePlace(page, 'saint louis mo');
  await page.goto('/search');
  await button(page, 'Save St. Louis, MO').click();
  await expect(page.getByTestId('saved-place')).toContainText('Tornado Warning');

  await page.goto('/search?scenario=offline');
  await expect(page.getByTestId('saved-place')).toContainText('Alerts not checked');
  await button(page, 'Delete St. Louis, MO').click();
  await expect(page.getByTestId('saved-place')).toHaveCount(0);

  await button(page, 'Cancel').click();
  await expect(page.getByText('Start with a place')).toBeVisible();
});

test('a farm saved from the map is told apart from its town', async ({ page }) => {
  await page.goto('/explorer?lat=37.65&lon=-99.23');
  await button(page, 'Save Greensburg, KS').click();
  await button(page, 'Near place').click();
  await page.getByTestId('place-search-input').fill('Greensburg KS');
  await button(page, 'Save Greensburg, KS').click();

  const cards = page.getByTestId('saved-place');
  await expect(cards).toHaveText([/^Greensburg, KS 5 mi NE of town/, /^Greensburg, KS Tornado Warning/]);
});

test('a link shows its point on every tab, and leaves the active place alone', async ({ page }) => {
  await choosePlace(page, 'Moore');
  await page.goto(`/home?${at(joplin)}`);
  await expect(button(page, 'Joplin, MO, change place')).toBeVisible();

  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByTestId('alert-card').first()).toBeVisible();
  await expect(button(page, 'Joplin, MO, change place')).toBeVisible();

  await button(page, 'Back to Moore').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(page, 'Moore, OK, change place')).toBeVisible();
});
