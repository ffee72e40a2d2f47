import { expect, type Frame, type Page } from '@playwright/test';

/** The frame of the topmost map, once it has drawn all it was given. In it, `mapPage.map` is the MapLibre map. */
export async function mapFrame(page: Page): Promise<Frame> {
  await expect(page.getByRole('button', { name: /^Map credits/ })).toBeVisible({ timeout: 60_000 });
  const iframe = await page.locator('iframe:not([aria-hidden="true"] iframe)').last().elementHandle();
  return iframe.contentFrame();
}

/** What a layer has on screen now, as MapLibre reports it. A feature that spans tiles comes once for each. */
export async function drawnFeatures(page: Page, layer: string) {
  return (await mapFrame(page)).evaluate(id => {
    const features = mapPage.map.getLayer(id) ? mapPage.map.queryRenderedFeatures({ layers: [id] }) : [];
    return features
      .filter(({ state }) => !state.isHidden)
      .map(({ properties, geometry }) => ({ properties, geometry }));
  }, layer);
}

/** The distinct values of one property among a layer's drawn features, sorted. Use it with `expect.poll`. */
export async function drawnValues(page: Page, layer: string, property: string) {
  const features = await drawnFeatures(page, layer);
  return [...new Set(features.map(({ properties }) => properties[property]))].sort();
}

/** Presses the map where a point is drawn. A `holdMs` of 1000 makes it a long press. */
export async function pressMap(page: Page, { lat, lon }, { holdMs = 0 } = {}) {
  const frame = await mapFrame(page);
  await expect.poll(() => frame.evaluate(() => mapPage.map.isMoving())).toBe(false);
  const position = await frame.evaluate(lonLat => ({ ...mapPage.map.project(lonLat) }), [lon, lat]);
  await frame.locator('canvas').first().click({ position, delay: holdMs });
}
