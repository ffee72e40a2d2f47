import { moore, toronto } from '../fixtures/places';
import { at, expect, test } from './app';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).last();

test('check 9: a Canadian place shows its coverage and the uncalibrated notice', async ({ page }) => {
  await page.goto(`/potential?${at(toronto)}`);
  await expect(page.getByTestId('potential-score')).toHaveText('8');
  await expect(page.getByText('Regional coverage')).toBeInViewport();
  await expect(page.getByText('Uncalibrated in Canada')).toBeInViewport();
  await expect(page.getByText(/RDPS 10 km model/)).toContainText('Environment and Climate Change Canada');
});

test('the card on Home leads to the score, its six hours and their reasons', async ({ page }) => {
  await page.goto(`/home?${at(moore)}`);
  await page.getByTestId('potential-card').getByText('Rising').click();
  await expect(page.getByTestId('potential-score')).toHaveText('8');
  await expect(page.getByText('Full coverage')).toBeVisible();
  await expect(page.getByText(/because a tornado warning covers Moore/)).toBeVisible();
  await expect(page.getByTestId('ingredient-reports')).toContainText(/A tornado was reported \d+ mi away/);

  await page.getByRole('radio').nth(2).click();
  await expect(page.getByTestId('potential-score')).toHaveText('9');
  await expect(page.getByTestId('ingredient-instability')).toContainText('2,900 J/kg');

  await page.getByText(/HRRR 3 km model/).scrollIntoViewIfNeeded();
  await expect(shown(page, /not a probability/)).toBeInViewport();
  await page.getByRole('button', { name: 'About the score' }).click();
  await expect(page.getByRole('dialog')).toContainText('Wind shear · 30% of the score');
});

test('offline, a Low score stays up and says that warnings were not checked', async ({ page }) => {
  await page.goto(`/potential?${at(moore)}&scenario=quiet`);
  await expect(shown(page, /Low does not mean safe/)).toBeVisible();

  await page.goto(`/potential?${at(moore)}&scenario=offline`);
  await expect(page.getByTestId('potential-score')).toHaveText('1');
  await expect(shown(page, /The score may be too low/)).toBeVisible();
});
