import { FakeHttp } from '../../../test/fakes/FakeHttp';
import { createTransport } from './transport';

const URL = 'https://agency.test/';

function setUp(...statuses) {
  const http = new FakeHttp().on(URL, () => ({ status: statuses.shift(), body: 'calm' }));
  return { http, transport: createTransport(http) };
}

test('gets past one server error', async () => {
  expect(await setUp(502, 200).transport.text(URL)).toBe('calm');
});

test.each([
  ['a second server error', 'text', [500, 503, 200], 503],
  ['a rate limit', 'text', [429, 200], 429],
  ['a server error for a model file', 'bytes', [500, 200], 500],
])('gives up at %s', async (_name, method, statuses, status) => {
  await expect(setUp(...statuses).transport[method](URL)).rejects.toMatchObject({
    failure: { kind: 'refused', status },
  });
});

test('shares a request that is under way, but not one that has ended', async () => {
  const { http, transport } = setUp(200, 200);
  await Promise.all([transport.text(URL), transport.text(URL)]);
  expect(http.requests).toHaveLength(1);
  await transport.text(URL);
  expect(http.requests).toHaveLength(2);
});
