import fc from 'fast-check';
import { moore, toronto } from '../fixtures/places';
import { at, expect, test } from './app';

const STEPS = 50;
const CONTROLS = 'main :is([role=button], [role=tab], [role=radio], [role=switch])';

/** Presses one of the controls that a finger could reach, and returns its name. */
function pressOne(controls, choice) {
  const reachable = controls.filter(control => {
    const { x, y, width, height } = control.getBoundingClientRect();
    return control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
  const control = reachable[choice % reachable.length];
  control?.click();
  return control && (control.ariaLabel ?? control.textContent);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [seed, start] of [
  [1974, '/home'],
  [1999, `/explorer?${at(moore)}`],
  [2011, `/alerts?${at(moore)}`],
  [2021, `/home?${at(toronto)}&scenario=errors`],
]) {
  test(`${STEPS} random presses from ${start} break nothing`, async ({ page }) => {
    await page.addInitScript(() => (window.open = () => null));
    await page.goto(start);
    const pressed = new Set();

    for (const choice of fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: STEPS })) {
      await expect(async () => {
        const name = await page.locator(CONTROLS).evaluateAll(pressOne, choice);
        expect(name, 'every screen has something to press').toBeDefined();
        pressed.add(name);
      }).toPass({ timeout: 20_000 });
      await page.waitForTimeout(80);
      expect(await page.getByText('Something went wrong').count()).toBe(0);
    }

    expect(pressed.size).toBeGreaterThan(10);
  });
}
