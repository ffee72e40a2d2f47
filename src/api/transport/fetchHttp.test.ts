import { once } from 'node:events';
import { createServer } from 'node:http';
import { createFetchHttp } from './fetchHttp';
import { USER_AGENT } from './userAgent';

const DATE = 'Wed, 06 May 2026 21:20:00 GMT';

const ROUTES = {
  '/agent': (response, request) => response.writeHead(200, { date: DATE }).end(request.headers['user-agent']),
  '/bytes': response => response.end(Buffer.from([0, 200, 255])),
  '/refused': response => response.writeHead(403).end('No'),
  '/announced': response => response.writeHead(200, { 'content-length': 5000 }).write('x'),
  '/unannounced': response => response.write('x'.repeat(5000), () => response.end()),
  '/cut': response => response.writeHead(200, { 'content-length': 50 }).write('{', () => response.destroy()),
  '/silent': () => undefined,
  '/stalled': response => response.write('{'),
};

const server = createServer((request, response) => ROUTES[request.url](response, request));
const http = createFetchHttp({ headers: { 'User-Agent': USER_AGENT } });
const to = path => ({ url: `http://127.0.0.1:${server.address().port}${path}`, maxBytes: 100 });

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

test('names the app, and returns the body with its date', async () => {
  expect(await http.getText(to('/agent'))).toEqual({ status: 200, body: USER_AGENT, date: DATE });
});

test('returns bytes unchanged', async () => {
  expect([...(await http.getBytes(to('/bytes'))).body]).toEqual([0, 200, 255]);
});

test.each([
  ['a refusal', '/refused', { status: 403, body: 'No' }],
  ['a reply announced as too large', '/announced', { failure: 'tooLarge' }],
  ['a reply that turns out too large', '/unannounced', { failure: 'tooLarge' }],
  ['a connection that drops', '/cut', { failure: 'offline' }],
])('reports %s without rejecting', async (_name, path, result) => {
  expect(await http.getText(to(path))).toMatchObject(result);
});

test.each(['/silent', '/stalled'])('gives up on a %s server after 10 s', async path => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  const result = http.getText(to(path));
  await once(server, 'request');
  jest.advanceTimersByTime(10_000);
  expect(await result).toEqual({ failure: 'timeout' });
});
