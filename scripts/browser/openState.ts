import type { Page } from '@playwright/test';
import type { ScreenState } from './screenStates';

const QUIET_MS = 500;

/** Waits until the screen has words on it, no spinner, and has stopped changing. */
async function settle(page: Page): Promise<void> {
  const app = page.getByRole('main');
  let before: number;
  let after = -1;
  do {
    before = after;
    await app.getByRole('button').nth(1).waitFor();
    await app.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await page.waitForTimeout(QUIET_MS);
    after = await app.locator('*').count();
  } while (after !== before);
}

export async function openState(page: Page, { path, after, press = [], type }: ScreenState): Promise<void> {
  if (after !== undefined) await openState(page, { path: after });
  await page.goto(path);
  for (const target of press) {
    await (typeof target === 'string' ? page.getByTestId(target) : page.getByRole('button', { name: target }))
      .first()
      .click();
  }
  if (type !== undefined) await page.getByRole('textbox').fill(type);
  await settle(page);
}
