import { anchorage, moore, windsor } from '../fixtures/places';
import { at, expect, test } from './app';
import { drawnValues } from './mapPage';

test('check 10: outside the contiguous U.S., Outlooks says what it covers', async ({ page }) => {
  for (const place of [windsor, anchorage]) {
    await page.goto(`/outlooks?${at(place)}`);
    await expect(page.getByText('Outlooks cover the contiguous U.S. only')).toBeVisible();
    await expect(page.getByTestId('outlook-risk')).toHaveCount(0);
  }
});

test('each day and layer shows its map, the risk at the place and the discussion', async ({ page }) => {
  const risk = page.getByTestId('outlook-risk');
  await page.goto(`/outlooks?${at(moore)}&layer=tornado`);
  await expect(risk).toContainText(/30% tornado risk.*within 25 miles of Moore.*Up to EF3/);
  await expect.poll(() => drawnValues(page, 'areas-fills', 'fill')).toContain('#FF7FFF');

  await page.getByText('Day 3', { exact: true }).click();
  await expect(risk).toContainText('30% severe risk');
  await expect(page.getByText(/Day 3 has no separate tornado/)).toBeVisible();

  await page.getByText('Categorical').click();
  await expect(risk).toContainText(/Enhanced risk.*3 of 5/);
  await expect(page).toHaveURL(/(?=.*day=3)(?=.*layer=categorical)/);

  await page.getByRole('button', { name: 'Discussion' }).click();
  await expect(page.getByRole('dialog')).toContainText('Day 3 Convective Outlook');
});
