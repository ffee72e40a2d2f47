import { builtAssets } from '../../scripts/assets/builtAssets';
import { createArchive } from '../../src/api/bundled/archive';
import { isNotableOnly } from '../../src/utils/tornadoes/recordCoverage';
import { detroit, moore } from '../fixtures/places';
import { at, expect, test } from './app';
import { drawnFeatures, pressMap } from './mapPage';

const INCOMPLETE = 'Records incomplete for this period';

const archive = createArchive(builtAssets);
const press = (page, name) => page.getByRole('button', { name }).click();

async function typeDates(page, from, to) {
  await press(page, /^Dates/);
  await page.getByRole('textbox', { name: 'From' }).fill(from);
  await page.getByRole('textbox', { name: 'To' }).fill(to);
  await press(page, 'Apply');
}

async function searchCity(page, query) {
  await press(page, 'Search city');
  await page.getByTestId('place-search-input').fill(query);
  await page.getByTestId('place-suggestion').first().click();
}

/** The list recycles its rows, so they are gathered while it scrolls in the raised sheet. */
async function scrollThroughRows(page, count) {
  const rows = page.getByTestId('event-row');
  const seen = new Set();
  await page.getByTestId('explorer-count').hover();
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: 'Collapse' })).toBeVisible();
  await page.mouse.move(200, 700);
  await expect(async () => {
    for (const text of await rows.allTextContents()) seen.add(text);
    await page.mouse.wheel(0, 500);
    expect(seen.size).toBeGreaterThanOrEqual(count);
  }).toPass({ intervals: [50] });
  return [...seen];
}

test('check 4: EF4 to EF5 in 2011 lists those 23 tornadoes and no other', async ({ page }) => {
  await page.goto('/explorer');
  await typeDates(page, '5/3/2011', '2011');
  await expect(page.getByRole('alert')).toContainText('Spell out the month');
  await press(page, 'Close');

  await typeDates(page, '2011', '2011');
  await press(page, /^Rating/);
  await press(page, 'Minimum: EF4');
  await press(page, 'Maximum: EF5');
  await press(page, 'Done');

  await expect(page.getByTestId('explorer-count')).toHaveText(/^23 /);
  await expect(page).toHaveURL('/explorer?from=2011-01-01&to=2011-12-31&min=4&max=5');
  expect(await scrollThroughRows(page, 23)).toEqual(
    Array(23).fill(expect.stringMatching(/^EF[45]\w+ \d+, 2011/)),
  );

  await press(page, /^Sort/);
  await page.getByRole('radio', { name: /^Deaths/ }).click();
  await expect(page.getByTestId('event-row').first()).toContainText('Joplin');
});

test('check 5: a Canadian city in 2014 says that the records are incomplete', async ({ page }) => {
  await page.goto('/explorer?from=2018-01-01');
  await searchCity(page, 'Winnipeg');
  await expect(page.getByTestId('explorer-count')).toContainText('near Winnipeg');
  await expect(page.getByText(INCOMPLETE)).toBeHidden();

  await typeDates(page, '2014', '2014');

  await expect(page.getByText(INCOMPLETE)).toBeInViewport();
  await expect(page.getByTestId('explorer-count')).toHaveText(/^0 /);
});

test('a search from Detroit reaches into Canada, and says so', async ({ page }) => {
  await page.goto(`/explorer?${at(detroit)}`);
  await expect(page.getByText(INCOMPLETE)).toBeVisible();

  await press(page, /^Country/);
  await page.getByRole('radio', { name: 'U.S.' }).click();

  await expect(page.getByText(INCOMPLETE)).toBeHidden();
});

test('a search at Mayfield finds the 2021 EF4, which touched down 53 km away', async ({ page }) => {
  await page.goto('/explorer');
  await searchCity(page, 'Mayfield KY');
  await expect(page.getByTestId('explorer-count')).toContainText('near Mayfield');
  await expect(page.getByText('Counts notable tornadoes only')).toBeVisible({
    visible: isNotableOnly(await archive.manifest()),
  });

  await page
    .getByTestId('event-row')
    .filter({ hasText: /^EF4Dec 10, 2021.*57 deaths/ })
    .click();

  await expect(page).toHaveURL('/event/us-20211211-0254-3648n8914w');
});

test('a downloaded tornado is listed under Downloads', async ({ page }) => {
  await page.goto(`/explorer?${at(moore)}`);
  await press(page, 'Downloads');
  await expect(page.getByText('No downloads yet')).toBeVisible();
  await press(page, 'Close');

  await page.getByTestId('event-row').first().click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await press(page, /^Back$/);
  await press(page, 'Downloads');

  await expect(page.getByRole('dialog').getByTestId('event-row')).toContainText('May 20, 2013');
});

test('a tap on a track picks it in the list, and a long press explores there', async ({ page }) => {
  const { end } = await archive.event('us-20130520-1956-3528n9763w');
  await page.goto(`/explorer?${at(moore)}&radius=25&min=5&sort=deaths`);
  const firstRow = page.getByTestId('event-row').first();
  await expect(firstRow).toContainText('May 3, 1999');

  await pressMap(page, end);

  await expect(firstRow).toContainText('May 20, 2013');
  await expect.poll(() => drawnFeatures(page, 'path-line')).not.toEqual([]);

  await pressMap(page, { lat: 35.22, lon: -97.44 }, { holdMs: 1000 });

  await expect(page.getByTestId('explorer-count')).toContainText('near Norman');
});

test('the story on Home opens in full in Explorer, with the same total', async ({ page }) => {
  const { count } = await archive.search({ near: { centre: moore, radiusKm: 50 } });
  await page.clock.setFixedTime('2027-05-04T03:00Z');
  await page.goto(`/home?${at(moore)}&scenario=quiet`);
  const card = page.getByTestId('history-card');
  await expect(card).toContainText(`${count}within 31 mi since 1950`);
  await expect(card).toContainText('On this dayMay 3, 1999');

  await card.click();

  await expect(page.getByTestId('explorer-count')).toContainText(`${count} tornadoes near Moore`);
  await expect(page.getByRole('group', { name: 'Strongest' })).toContainText('May 20, 2013');
  await expect(page.getByRole('group', { name: 'Season' })).toContainText('Most in May');
});
