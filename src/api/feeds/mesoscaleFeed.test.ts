import { createTestSources } from '../../../test/fakes/createTestSources';
import { moore } from '../../../test/fixtures/places';
import { mesoscaleLayer, squareAround } from '../../../test/fixtures/spc';
import { HOUR_MS } from '../../utils/time/durations';
import { mesoscaleFeed } from './mesoscaleFeed';

test('the placeholder in Kansas is no discussion', async () => {
  const { http, feeds } = createTestSources();
  const attributes = { name: 'NoArea', folderpath: null, popupinfo: null, idp_filedate: 1 };
  http.reply('spc_mesoscale', {
    features: [{ attributes, geometry: { rings: [squareAround(moore, 0.001)] } }],
  });
  expect(await feeds.read(mesoscaleFeed, moore)).toMatchObject({ status: 'fresh', value: [] });
});

test('a discussion runs past midnight UTC, and its text is fetched once', async () => {
  const { http, feeds, clock } = createTestSources();
  const address = 'https://www.spc.noaa.gov/products/md/md0612.txt';
  http.reply('spc_mesoscale', mesoscaleLayer(moore));
  http.reply(
    address,
    'ZCZC\n\nMesoscale Discussion 0612\n\nConcerning...Tornado Watch 9... \n\nATTN...WFO...OUN...',
  );
  expect((await feeds.read(mesoscaleFeed, moore)).value).toMatchObject([
    {
      number: 612,
      expiresAtMs: Date.parse('2026-05-07T00:15:00Z'),
      concerning: 'Tornado Watch 9',
      text: 'Mesoscale Discussion 0612\n\nConcerning...Tornado Watch 9...',
    },
  ]);

  clock.advance(2 * HOUR_MS);
  expect((await feeds.read(mesoscaleFeed, moore)).value).toHaveLength(1);
  clock.advance(HOUR_MS);
  expect((await feeds.read(mesoscaleFeed, moore)).value).toEqual([]);
  expect(http.requests.filter(url => url === address)).toHaveLength(1);
});

test('a discussion whose text is lost keeps its area', async () => {
  const { http, feeds } = createTestSources();
  http.reply('spc_mesoscale', mesoscaleLayer(moore));
  expect((await feeds.read(mesoscaleFeed, moore)).value).toMatchObject([{ number: 612, concerning: null }]);
});

test('an error with status 200 is a failure', async () => {
  const { http, feeds } = createTestSources();
  http.reply('spc_mesoscale', { error: { code: 400 } });
  expect((await feeds.read(mesoscaleFeed, moore)).status).toBe('failed');
});
