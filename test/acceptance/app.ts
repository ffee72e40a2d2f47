import { test as base, expect } from '@playwright/test';

/** Every browser test also fails on an uncaught error or a console error. */
export const test = base.extend({
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // Chromium logs each tile that the offline scenarios refuse.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

/** The query that shows a place, such as those in `fixtures/places`, through a link. */
export const at = ({ lat, lon }) => `lat=${lat}&lon=${lon}`;

/** Makes a city the active place the way a user does. */
export async function choosePlace(page, query, scenario = 'severe') {
  await page.goto(`/search?scenario=${scenario}`);
  await page.getByTestId('place-search-input').fill(query);
  await page.getByTestId('place-suggestion').first().click();
  await expect(page.getByTestId('place-search-input')).toBeHidden();
}
