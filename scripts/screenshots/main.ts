import type { Page } from '@playwright/test';
import { parseArgs } from 'node:util';
import { runCommand } from '../assets/command';
import { openState } from '../browser/openState';
import { SCREEN_STATES } from '../browser/screenStates';
import { serveApp } from '../browser/servedApp';

const DEVICES = {
  phone: { width: 390, height: 844, textScale: 1 },
  small: { width: 320, height: 568, textScale: 1 },
  tablet: { width: 820, height: 1180, textScale: 1 },
  'large-text': { width: 390, height: 844, textScale: 1.4 },
};

/** Time for a change of theme to reach the map. */
const REPAINT_MS = 500;
/** A map that animates never comes to rest. */
const MAP_PATIENCE_MS = 8000;

function mapAtRest(patienceMs: number): Promise<void> {
  return new Promise(resolve => {
    window.mapPage.map.on('idle', () => resolve());
    window.mapPage.map.triggerRepaint();
    setTimeout(resolve, patienceMs);
  });
}

async function repaint(page: Page): Promise<void> {
  await page.waitForTimeout(REPAINT_MS);
  // A map on a covered screen does not draw.
  for (const iframe of await page.locator('iframe:not([aria-hidden="true"] iframe)').elementHandles()) {
    await (await iframe.contentFrame())?.evaluate(mapAtRest, MAP_PATIENCE_MS);
    await page.waitForTimeout(REPAINT_MS);
  }
}

/** A browser has no text size setting, so this does to each text what a phone's would. */
function enlargeText(page: Page, scale: number): Promise<void> {
  return page
    .locator('main [dir="auto"]:not([aria-hidden], [role="tablist"] *)')
    .evaluateAll((texts: HTMLElement[], wanted) => {
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        const factor = parseFloat(fontSize) >= 28 ? Math.min(wanted, 1.2) : wanted;
        text.style.fontSize = `calc(${fontSize} * ${factor})`;
        text.style.lineHeight = `calc(${lineHeight} * ${factor})`;
      }
    }, scale);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { device: { type: 'string', default: 'phone' } },
  });
  const device = Object.entries(DEVICES).find(([name]) => name === values.device)?.[1];
  if (device === undefined) throw new Error(`--device must be one of ${Object.keys(DEVICES).join(', ')}.`);
  const states = Object.entries(SCREEN_STATES).filter(
    ([name]) => positionals.length === 0 || positionals.includes(name),
  );

  const app = await serveApp();
  try {
    for (const [name, state] of states) {
      const page = await app.newPage({ viewport: device, reducedMotion: 'reduce' });
      await openState(page, state);
      await enlargeText(page, device.textScale);
      for (const colorScheme of ['light', 'dark'] as const) {
        const path = `out/screenshots/${values.device}/${name}-${colorScheme}.png`;
        await page.emulateMedia({ colorScheme });
        await repaint(page);
        await page.screenshot({ path });
        console.log(path);
      }
      await page.close();
    }
  } finally {
    await app.close();
  }
}

runCommand(main);
