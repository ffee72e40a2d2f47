import type { Page } from '@playwright/test';
import CheapRuler from 'cheap-ruler';
import { builtAssets } from '../../scripts/assets/builtAssets';
import { createArchive } from '../../src/api/bundled/archive';
import { mapFrame } from './mapPage';

/** Gives the point a share of the way along a tornado's track, without the replay's own code. */
export async function trackOf(id: string) {
  const { trackGeo, start, end } = await createArchive(builtAssets).event(id);
  const line = trackGeo ?? [start, end].map(({ lon, lat }) => [lon, lat]);
  const ruler = new CheapRuler((start.lat + end.lat) / 2);
  return (share: number) => {
    const [lon, lat] = ruler.along(line, ruler.lineDistance(line) * share);
    return { lat, lon };
  };
}

/** Where each tornado marker stands on the map. */
export async function markerPoints(page: Page) {
  return (await mapFrame(page)).locator('.tornado').evaluateAll(markers =>
    markers.map(marker => {
      const { x, y, width, height } = marker.getBoundingClientRect();
      const { lat, lng } = mapPage.map.unproject([x + width / 2, y + height / 2]);
      return { lat, lon: lng };
    }),
  );
}

/** The colours in the map's own canvas, as #RRGGBB, along a row that starts `offset` pixels from a point. */
export async function drawnColors(page: Page, point, { offset = [0, 0], width = 1 } = {}) {
  return (await mapFrame(page)).evaluate(
    ([at, [right, down], count]) => {
      const { map } = mapPage;
      const { x, y } = map.project(at);
      const context = new OffscreenCanvas(count, 1).getContext('2d');
      // A WebGL canvas can be read only in the task that drew it.
      context.drawImage(map.redraw().getCanvas(), -Math.floor(x + right), -Math.floor(y + down));
      const pixels = new DataView(context.getImageData(0, 0, count, 1).data.buffer);
      return Array.from({ length: count }, (_, index) =>
        `#${(pixels.getUint32(index * 4) >>> 8).toString(16).padStart(6, '0')}`.toUpperCase(),
      );
    },
    [point, offset, width],
  );
}

/** Drags the scrubber to a fraction, and keeps hold of it. */
export async function dragScrubber(page: Page, fraction: number) {
  const { x, y, width } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 2, y + 12);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + 12, { steps: 3 });
}
