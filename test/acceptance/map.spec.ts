import { moore } from '../fixtures/places';
import { at, expect, test } from './app';
import { drawnFeatures, drawnValues, mapFrame } from './mapPage';

const townNames = page => drawnValues(page, 'town-names', 'text');

async function chooseStyle(page, name) {
  await page.getByRole('button', { name: 'Map style' }).click();
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Close' }).click();
}

test('every match is drawn, however short, with the strongest on top', async ({ page }) => {
  await page.goto('/explorer?radius=all&from=2011-04-27&to=2011-04-27');
  const frame = await mapFrame(page);
  const total = parseInt(await page.getByTestId('explorer-count').textContent(), 10);
  // From here most tracks are shorter than a pixel, and all lie on one tile.
  await frame.evaluate(() => void mapPage.map.jumpTo({ center: [-87, 34], zoom: 1.5 }));

  const drawnLevels = () =>
    frame.evaluate(() =>
      mapPage.map
        .queryRenderedFeatures()
        .filter(({ source }) => source === 'tracks')
        .flatMap(({ geometry: { type, coordinates }, properties: { level } }) =>
          Array(type.startsWith('Multi') ? coordinates.length : 1).fill(level ?? -1),
        ),
    );

  await expect.poll(drawnLevels).toHaveLength(total);
  const topmostFirst = await drawnLevels();
  expect(topmostFirst).toEqual(topmostFirst.toSorted((a, b) => b - a));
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

  await frame.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify({ markers: [{ id: 'a', point: moore, look: 'place', label }] }),
  );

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
