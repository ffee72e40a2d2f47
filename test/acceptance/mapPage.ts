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

/** The pixels of the next frame at some positions, as #RRGGBB. It also sees the layers that have no features. */
export function colorsAt(frame: Frame, positions: number[][]): Promise<string[]> {
  return frame.evaluate(lonLats => {
    const canvas = mapPage.map.redraw().getCanvas();
    const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d', {
      willReadFrequently: true,
    });
    copy.drawImage(canvas, 0, 0);
    return lonLats.map(lonLat => {
      const { x, y } = mapPage.map.project(lonLat).mult(mapPage.map.getPixelRatio());
      const channels = [...copy.getImageData(x, y, 1, 1).data.slice(0, 3)];
      return `#${channels.map(value => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
    });
  }, positions);
}

/** Gives the page parts of a scene, on its document as Android does. */
export async function sendToMap(frame: Frame, parts: object): Promise<void> {
  await frame.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(parts),
  );
}
