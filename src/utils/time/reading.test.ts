import { ageBand, aged } from './reading';

const lifetime = { freshMs: 15, keepMs: 100 };
const fresh = { status: 'fresh', value: 'sunny', fetchedAtMs: 1000 };

test.each([
  [1014, 'fresh'],
  [1015, 'unconfirmed'],
  [1100, 'loading'],
  [950, 'unconfirmed'],
])('a value fetched at 1000 is, at %d, %s', (nowMs, status) => {
  expect(aged(fresh, ageBand(fresh, lifetime, nowMs)).status).toBe(status);
});

test('a stale value that is too old leaves only its failure', () => {
  const failure = { kind: 'offline' };
  expect(aged({ ...fresh, status: 'stale', failure }, 'gone')).toEqual({ status: 'failed', failure });
});
