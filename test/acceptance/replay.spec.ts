import tokens from '../../src/screens/shared/theme/tokens.json';
import { bearingDeg, distanceKm } from '../../src/utils/geo/distance';
import { expect, test } from './app';
import { drawnValues, mapFrame, pressMap } from './mapPage';
import { dragScrubber, drawnColors, markerPoints, trackOf } from './replayPage';

const GREENSBURG = 'us-20070505-0203-3739n9938w';
const MAYFIELD = 'us-20211211-0254-3648n8914w';
const MOORE = 'us-20130520-1956-3528n9763w';
const TUSCALOOSA = 'us-20110427-2143-3303n8794w';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const colorAt = async (page, point) => (await drawnColors(page, point))[0];
const hasTrailAt = async (page, point) => (await colorAt(page, point)) === tokens.map.light.trail;

async function expectMarkerAt(page, point, withinKm) {
  const nearestKm = async () =>
    Math.min(...(await markerPoints(page)).map(marker => distanceKm(marker, point)));
  await expect.poll(nearestKm).toBeLessThan(withinKm);
}

test('check 6: a tornado with endpoints only is replayed along a straight line', async ({ page }) => {
  const along = await trackOf(GREENSBURG);
  await page.goto(`/replay/${GREENSBURG}?t=1`);

  await expect(page.getByText('Endpoints', { exact: true })).toBeVisible();
  await expect(page.getByText('Positions estimated · present-day imagery')).toBeVisible();
  await expectMarkerAt(page, along(1), 0.2);
  for (const share of [0.05, 0.3, 0.55, 0.8]) expect(await hasTrailAt(page, along(share))).toBe(true);
});

test('check 7: scrubbing to 50% shows the midpoint, the trail up to it and the warnings then', async ({
  page,
}) => {
  const along = await trackOf(MAYFIELD);
  const warningsDrawn = async () => String(await drawnValues(page, 'warnings-fills', 'pressId'));
  await page.goto(`/replay/${MAYFIELD}`);
  await mapFrame(page);
  await button(page, '1×').click();
  await expect.poll(warningsDrawn).toMatch(/PAH.*TO.34/);

  await button(page, '10×').click();
  await dragScrubber(page, 0.5);

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '10:21 pm CST, 87 of 174 min');
  await expectMarkerAt(page, along(0.5), 1);
  expect([await hasTrailAt(page, along(0.49)), await hasTrailAt(page, along(0.51))]).toEqual([true, false]);
  await expect.poll(warningsDrawn).toMatch(/PAH.*TO.41/);
  // Number 45 covers the ground just ahead, but was not issued for another quarter of an hour.
  expect(await warningsDrawn()).not.toMatch(/TO.45/);

  await page.mouse.up();
  await expect.poll(() => hasTrailAt(page, along(0.504))).toBe(true);
});

test('the Mayfield emergency is named, drawn, and opened by a press where it overlaps another', async ({
  page,
}) => {
  await page.goto(`/replay/${MAYFIELD}?t=0.19`);

  await expect(page.getByRole('button', { name: /Tornado Emergency.*9:26 pm/ })).toBeVisible();
  await expect
    .poll(() => drawnValues(page, 'warnings-fills', 'fill'))
    .toContain(tokens.warningPolygon.emergency.stroke);
  await pressMap(page, { lat: 36.7, lon: -88.68 });

  await expect(page).toHaveURL(/TO.38/);
});

test('the flyover keeps the moment, and follows a funnel at a 60° tilt', async ({ page }) => {
  const along = await trackOf(MOORE);
  const camera = async () =>
    (await mapFrame(page)).evaluate(() => ({
      pitch: mapPage.map.getPitch(),
      bearing: mapPage.map.getBearing(),
    }));
  await page.goto(`/replay/${MOORE}?t=0.5`);
  await mapFrame(page);

  await button(page, '3D').click();

  await expect.poll(camera).toEqual({
    pitch: expect.closeTo(60),
    bearing: expect.closeTo(bearingDeg(along(0.3), along(0.7)), -1),
  });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '50');
  await expect(page.getByText('The funnel is an illustration')).toBeVisible();
  const isCloud = color => color.slice(5) > color.slice(1, 3);
  const aboveFoot = await drawnColors(page, along(0.5), { offset: [0, -115], width: 120 });
  expect([aboveFoot[0], aboveFoot[20], aboveFoot[119]].map(isCloud)).toEqual([true, true, false]);

  await button(page, '2D').click();
  await expect.poll(camera).toEqual({ pitch: 0, bearing: 0 });
  await expectMarkerAt(page, along(0.5), 0.2);
});

test('an outbreak draws each track at its own time, and a press opens one', async ({ page }) => {
  const tuscaloosa = (await trackOf(TUSCALOOSA))(0.5);
  await page.goto('/replay/2011-super-outbreak?t=0');
  const zoomIn = async () =>
    (await mapFrame(page)).evaluate(center => void mapPage.map.jumpTo({ center, zoom: 7 }), tuscaloosa);

  await zoomIn();
  await expect(page.getByTestId('outbreak-totals')).toContainText(/\D0Deaths/);
  expect(await colorAt(page, tuscaloosa)).not.toBe(tokens.rating.EF4.lineOnLight);

  await page.getByRole('slider').press('End');
  await expect(page.getByTestId('outbreak-totals')).toContainText(/\d{3}Deaths/);
  await zoomIn();
  expect(await colorAt(page, tuscaloosa)).toBe(tokens.rating.EF4.lineOnLight);

  await pressMap(page, tuscaloosa);
  await expect(page).toHaveURL(`/event/${TUSCALOOSA}`);
});

test('radar is off until asked for, keeps step with the clock, and plays on past a missing frame', async ({
  page,
}) => {
  const framesAskedFor = new Set();
  await page.route('**/stand-in-tiles/*/radar/**', route => {
    const time = new URL(route.request().url()).searchParams.get('time');
    framesAskedFor.add(time);
    return time < '201305202010' ? route.abort() : route.continue();
  });
  await page.goto(`/replay/${MOORE}?t=0.5`);
  await mapFrame(page);
  expect([...framesAskedFor]).toEqual([]);

  await button(page, 'Radar').click();
  await expect(page.getByText('Radar at 3:15 pm')).toBeVisible();
  await expect.poll(() => [...framesAskedFor]).toContain('201305202015');

  await page.getByRole('slider').press('Home');
  await expect(page.getByText('No radar image for 2:55 pm')).toBeVisible();
  await button(page, 'Play').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});
