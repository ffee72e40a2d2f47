import { joplin, moore, toronto } from '../fixtures/places';
import { at, choosePlace, expect, test } from './app';

test('check 3: a deleted place leaves the saved list and the widget’s place options', async ({ page }) => {
  await choosePlace(page, 'Moore');
  await page.goto('/search');
  await page.getByTestId('place-search-input').fill('Joplin');
  await page.getByRole('button', { name: 'Save Joplin, MO' }).click();
  await page.getByTestId('place-search-input').clear();
  await expect(page.getByTestId('saved-place')).toContainText('Joplin, MO');

  const preview = await page.context().newPage();
  await preview.goto('/dev/glance');
  const picker = preview.getByLabel('Widget place');
  const widget = preview.getByRole('figure', { name: 'Small widget' });
  await picker.selectOption('Joplin, MO');
  await expect(widget).toContainText(/^Tornado Warning.*Joplin, MO.*°.*\/10/);

  await page.getByRole('button', { name: 'Delete Joplin, MO' }).click();

  await expect(page.getByTestId('saved-place')).toHaveCount(0);
  await expect(picker.getByRole('option')).toHaveText(['Active place']);
  await expect(widget).toContainText('Moore, OK');
});

test('check 12: "nearest tornado" gives a date and a rating, and opens that tornado', async ({ page }) => {
  await page.goto(`/ask/nearest-tornado?${at(joplin)}`);
  const sentence = page.getByTestId('ask-sentence');
  const [, rating, year] = (await sentence.innerText()).match(/Joplin was an (E?F\d) on \w+ \d+, (\d{4})/);

  await expect(page).toHaveURL(new RegExp(`/event/us-${year}`));
  await expect(page.getByText(rating, { exact: true }).filter({ visible: true }).first()).toBeVisible();
  await expect(sentence).toBeInViewport();

  await page.getByRole('button', { name: 'Replay 2D' }).click();
  await expect(sentence).toBeHidden();
});

test('asked offline, the answer names the warning that the app fetched before', async ({ page }) => {
  await page.goto(`/alerts?${at(moore)}`);
  await expect(page.getByTestId('alert-card').first()).toContainText('Tornado Warning');

  await page.goto(`/ask/alerts?${at(moore)}&scenario=offline`);

  await expect(page.getByTestId('ask-sentence')).toContainText(
    'Could not check alerts for Moore. Tornado Warning for Moore',
  );
  await page.getByRole('button', { name: 'Close answer' }).click();
  await expect(page.getByTestId('ask-sentence')).toBeHidden();
});

test('the spoken score is the one on the screen that opens', async ({ page }) => {
  await page.goto(`/ask/outlook?${at(toronto)}`);
  const [, score] = (await page.getByTestId('ask-sentence').innerText()).match(/(\d+) out of 10/);
  await expect(page).toHaveURL(/\/potential/);
  await expect(page.getByTestId('potential-score').last()).toHaveText(score);
});

test('with no place a question opens Place Search, and an unknown one gets a plain message', async ({
  page,
}) => {
  await page.goto('/ask/alerts');
  await expect(page.getByTestId('ask-sentence')).toContainText('Choose a place');
  await expect(page.getByTestId('place-search-input')).toBeVisible();

  await page.goto('/ask/constructor');
  await expect(page.getByText('It must ask for nearest-tornado, outlook or alerts.')).toBeVisible();
});
