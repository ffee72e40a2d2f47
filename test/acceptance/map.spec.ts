import tokens from '../../src/screens/shared/theme/tokens.json';
import { boundsOf } from '../../src/utils/geo/bounds';
import { decodePath, encodePath } from '../../src/utils/geo/pathCodec';
import { moore } from '../fixtures/places';
import { at, expect, test } from './app';
import { colorsAt, drawnFeatures, drawnValues, mapFrame, sendToMap } from './mapPage';
import { serveStreets } from './serveStreets';

const townNames = page => drawnValues(page, 'town-names', 'text');

async function chooseStyle(page, name) {
  await page.getByRole('button', { name: 'Map style' }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Close' }).click();
}

test('every match is drawn', async ({ page }) => {
  await page.addInitScript(() =>
    addEventListener('message', ({ data }) => (window.sentTracks ??= JSON.parse(data).tracks)),
  );
  await page.goto('/explorer?radius=all&from=2011-04-27&to=2011-04-27');
  const frame = await mapFrame(page);
  const groups = await frame.evaluate(() => window.sentTracks);
  const touchdowns = groups.flatMap(({ paths }) => paths.map(path => decodePath(path)[0]));
  await frame.evaluate(
    bounds => void mapPage.map.fitBounds(bounds, { animate: false }),
    boundsOf(touchdowns),
  );

  const drawn = await colorsAt(frame, touchdowns);
  await sendToMap(frame, { tracks: [] });
  const bare = await colorsAt(frame, touchdowns);

  await expect(page.getByTestId('explorer-count')).toContainText(String(touchdowns.length));
  expect(touchdowns.filter((_, index) => drawn[index] === bare[index])).toEqual([]);
});

test('the map starts during a wide search, and is loading until it has the tracks', async ({ page }) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route('**/built/archive/**', route => released.then(() => route.continue()));
  await page.goto('/explorer?radius=all&from=2011-04-27&to=2011-04-27');
  const canvas = page.frameLocator('iframe').locator('canvas');

  await expect
    .poll(() => canvas.evaluate(() => mapPage.map.getLayer('land-fill') && mapPage.map.loaded()))
    .toBe(true);
  await expect(page.getByText('Loading the map')).toBeVisible();

  release();
  await mapFrame(page);
});

test('a track far shorter than a pixel shows, and a strong one lies over a weak one', async ({ page }) => {
  const spot = [-99, 38.5];
  const paths = [encodePath([spot, [-98.999, 38.5]])];
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/explorer?radius=all&from=2011-04-27&to=2011-04-27');
  const frame = await mapFrame(page);
  const bare = await colorsAt(frame, [spot]);

  await sendToMap(frame, { tracks: [0, 5].map(level => ({ level, paths })) });
  expect(await colorsAt(frame, [spot])).not.toEqual(bare);

  await frame.evaluate(center => void mapPage.map.jumpTo({ center, zoom: 12 }), spot);
  expect(await colorsAt(frame, [spot])).toEqual([tokens.rating.EF5.lineOnDark]);
});

test('the town that a tornado struck is named', async ({ page }) => {
  await page.goto('/event/us-20130520-1956-3528n9763w');

  await expect.poll(() => townNames(page)).toContain('Moore');
});

test('a name that would lie under a button is left out', async ({ page }) => {
  await page.goto(`/storm-map?${at(moore)}&scenario=offline`);
  const frame = await mapFrame(page);
  await expect.poll(() => townNames(page)).toContain('Chickasha');
  const town = (await drawnFeatures(page, 'town-names')).find(
    ({ properties }) => properties.text === 'Chickasha',
  );
  const button = await page.getByRole('button', { name: 'Map style' }).boundingBox();
  const canvas = await frame.locator('canvas').boundingBox();

  await frame.evaluate(
    ([position, x, y]) => {
      const now = mapPage.map.project(position);
      mapPage.map.panBy([now.x - x, now.y - y], { animate: false });
    },
    [
      town.geometry.coordinates,
      button.x - canvas.x + button.width / 2,
      button.y - canvas.y + button.height / 2,
    ],
  );

  await expect.poll(() => townNames(page)).not.toContain('Chickasha');
  expect(await townNames(page)).not.toEqual([]);
});

test('online, the standard map has the provider’s water, roads and road names', async ({ page }) => {
  await serveStreets(page, moore);
  await page.goto(`/storm-map?${at(moore)}&scenario=offline`);
  const frame = await mapFrame(page);
  await frame.evaluate(() => void mapPage.map.jumpTo({ zoom: 12 }, { originalEvent: new Event('wheel') }));

  await expect.poll(() => drawnValues(page, 'road-names', 'name')).toEqual(['Test Road']);
  expect(await drawnFeatures(page, 'highways')).not.toEqual([]);
  expect(await drawnFeatures(page, 'open-water')).not.toEqual([]);
  await expect.poll(() => drawnFeatures(page, 'land-fill')).toEqual([]);
  await expect(page.getByRole('button', { name: /^Map credits: Stand-in streets/ })).toBeVisible();
  await expect(page.getByTestId('map-needs-connection')).toBeHidden();

  await chooseStyle(page, 'Hybrid');
  await expect.poll(() => drawnFeatures(page, 'open-water')).toEqual([]);
  await expect.poll(() => drawnFeatures(page, 'highways')).not.toEqual([]);
});

test('offline, the bundled map shows counties and towns, and says that it needs a connection', async ({
  page,
}) => {
  await page.goto(`/storm-map?${at(moore)}&scenario=offline`);
  const frame = await mapFrame(page);

  await expect.poll(() => townNames(page)).toContain('Chickasha');
  expect(await drawnFeatures(page, 'counties-line')).not.toEqual([]);
  await expect(page.getByTestId('map-needs-connection')).toContainText('Needs connection');
  await expect(frame.getByText(/^\d+\smi$/)).toBeVisible();
});

test('imagery gives way to the bundled map while it fails, and comes back with the connection', async ({
  page,
}) => {
  await page.route('**/stand-in-tiles/*/imagery/**', route => route.abort());
  await page.goto(`/storm-map?${at(moore)}&scenario=quiet`);
  const frame = await mapFrame(page);
  await expect(page.getByTestId('map-needs-connection')).toBeHidden();

  await chooseStyle(page, 'Satellite');
  await expect(page.getByTestId('map-needs-connection')).toBeVisible();
  await expect.poll(() => townNames(page)).toContain('Chickasha');

  await page.unrouteAll();
  await frame.evaluate(() => dispatchEvent(new Event('online')));
  await expect(page.getByTestId('map-needs-connection')).toBeHidden();
  await expect(page.getByRole('button', { name: /^Map credits: Stand-in imagery/ })).toBeVisible();
  expect(await drawnFeatures(page, 'land-fill')).toEqual([]);
});

test('the map page runs no other script and loads from no other host', async ({ context }) => {
  // A page of its own, since each refusal is logged as an error.
  const page = await context.newPage();
  const requested = [];
  await context.route('https://unlisted.invalid/**', route => {
    requested.push(route.request().url());
    return route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await page.goto(`/storm-map?${at(moore)}&scenario=offline`);

  const outcome = await (
    await mapFrame(page)
  ).evaluate(async () => {
    document.body.append(Object.assign(document.createElement('script'), { text: 'window.didRun = true' }));
    await Object.assign(new Image(), { src: 'https://unlisted.invalid/a.png' })
      .decode()
      .catch(() => null);
    const reply = await fetch('https://unlisted.invalid/a.json').catch(() => null);
    return { didRun: 'didRun' in window, didFetch: reply !== null };
  });

  expect(outcome).toEqual({ didRun: false, didFetch: false });
  expect(requested).toEqual([]);
});

test('markup in a label, sent the way Android sends it, is drawn as text', async ({ page }) => {
  const label = `</script><img src=x onerror="alert('x')"> {name}`;
  await page.clock.setFixedTime(Date.now());
  await page.goto(`/storm-map?${at(moore)}&scenario=offline`);
  const frame = await mapFrame(page);

  await sendToMap(frame, { markers: [{ id: 'a', point: moore, look: 'place', label }] });

  await expect.poll(() => drawnValues(page, 'marker-symbols', 'text')).toEqual([label]);
  await expect(frame.locator('img')).toHaveCount(0);
});

test('a map that loses its WebGL context draws itself again, and a closed one leaves no worker', async ({
  page,
}) => {
  await page.goto(`/storm-map?${at(moore)}&scenario=offline`);
  const first = await mapFrame(page);

  await first.evaluate(() => {
    const context = document.querySelector('canvas').getContext('webgl2');
    setTimeout(() => context.getExtension('WEBGL_lose_context').loseContext());
  });
  await expect.poll(() => first.isDetached()).toBe(true);
  await expect.poll(() => drawnValues(page, 'marker-symbols', 'text')).toEqual(['Moore']);
  await expect.poll(() => page.workers().length).toBe(1);

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(() => page.workers().length).toBe(0);
});

test('without WebGL the map says so', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await page.goto(`/storm-map?${at(moore)}`);

  await expect(page.getByText(/needs WebGL 2/)).toBeVisible();
});
