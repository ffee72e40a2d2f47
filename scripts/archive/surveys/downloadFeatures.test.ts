import { downloadFeatures } from './downloadFeatures';

function download(...pages) {
  const offsets = [];
  const getText = async url => {
    offsets.push(new URL(url).searchParams.get('resultOffset'));
    return JSON.stringify(pages.shift());
  };
  return { offsets, features: downloadFeatures(getText, 'https://layer.invalid/query', { outFields: '*' }) };
}

test('pages on until neither of the two flags says that there is more', async () => {
  const { features, offsets } = download(
    { features: ['a', 'b'], properties: { exceededTransferLimit: true } },
    { features: ['c'], exceededTransferLimit: true },
    { features: ['d'] },
  );
  expect(await features).toEqual(['a', 'b', 'c', 'd']);
  expect(offsets).toEqual(['0', '2', '3']);
});

test('an error sent with HTTP 200 is a failure, not an empty layer', async () => {
  const { features } = download({ error: { code: 400, message: 'Invalid query', details: [] } });
  await expect(features).rejects.toThrow('https://layer.invalid/query: Invalid query');
});

test('gives up on a service that promises more and sends nothing', async () => {
  await expect(download({ features: [], exceededTransferLimit: true }).features).rejects.toThrow(/empty/);
});
