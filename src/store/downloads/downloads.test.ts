import { MemoryStorage } from '../../../test/fakes/MemoryStorage';
import { openTestStore } from '../../../test/fakes/openTestStore';
import { archiveOf, tornado } from '../../../test/fixtures/tornadoes';
import { polygonReply, polygonRow, product, warnedTornado } from '../../../test/fixtures/warningArchive';
import {
  loadDownloads,
  openDownload,
  removeAllDownloads,
  removeDownload,
  startDownload,
} from './downloadThunks';

const { id } = warnedTornado;
const old = tornado({ startTimeMs: Date.parse('1974-04-03T20:30Z'), rating: 'F5' });
const FIRST_TEXT = 'nwstext/201505062120';
const SECOND_TEXT = 'nwstext/201505062140';

/** A fresh start of the app on a device with this storage. */
async function launch(storage = new MemoryStorage()) {
  const { archive } = archiveOf([old, warnedTornado], {
    narratives: new Map([[id, 'It crossed the river.']]),
  });
  const store = await openTestStore({ storage, archive });
  store.http
    .reply('sbw_by_line', polygonReply(polygonRow('21:20', '21:40'), polygonRow('21:40', '22:00')))
    .reply(FIRST_TEXT, product(28, 'Take cover.'));
  await store.dispatch(loadDownloads());
  const downloadKeys = () => [...storage.values.keys()].filter(key => key.startsWith('download'));
  return { ...store, downloadKeys, stateOf: eventId => store.getState().downloads.byId[eventId] };
}

test('a download reports its progress, and has everything after a restart with no connection', async () => {
  const app = await launch();
  const progress = [];
  app.subscribe(() => progress.push(app.stateOf(id).progress ?? app.stateOf(id).status));
  await app.dispatch(startDownload(warnedTornado));
  expect(progress).toEqual([0, 1 / 3, 2 / 3, 1, 'saved']);

  const again = await launch(app.storage);
  expect(again.stateOf(id).status).toBe('saved');
  expect(await again.dispatch(openDownload(id))).toMatchObject({
    event: { ...warnedTornado, downloaded: true },
    narrative: 'It crossed the river.',
    warnings: [{ text: expect.stringContaining('Take cover.') }, { text: null }],
  });
  expect(again.http.requests).toEqual([]);
});

test('a tornado from before warning polygons downloads without a connection', async () => {
  const app = await launch();
  app.http.isOffline = true;
  await app.dispatch(startDownload(old));
  expect(await app.dispatch(openDownload(old.id))).toMatchObject({ warnings: null });
});

test('a lost connection leaves nothing behind, and another try carries on from there', async () => {
  const app = await launch();
  app.http.on(SECOND_TEXT, { failure: 'offline' });
  await app.dispatch(startDownload(warnedTornado));
  expect(app.stateOf(id)).toEqual({ status: 'failed', problem: 'offline' });
  expect(app.downloadKeys()).toEqual([]);

  app.http.reply(SECOND_TEXT, product(28, 'Still on the ground.')).requests = [];
  await app.dispatch(startDownload(warnedTornado));
  expect(app.stateOf(id).status).toBe('saved');
  expect(app.http.requests).toHaveLength(1);
});

describe('a large download', () => {
  const longText = 'Débris 🌪 '.repeat(25_000);

  test('is stored in values of at most 500 kB, and reads back whole', async () => {
    const app = await launch();
    app.http.reply(FIRST_TEXT, product(28, longText));
    await app.dispatch(startDownload(warnedTornado));
    const sizes = [...app.storage.values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(500_000);
    expect((await app.dispatch(openDownload(id))).warnings[0].text).toContain(longText);
  });

  test('that fills the disk halfway says so, and costs no other download', async () => {
    const app = await launch();
    await app.dispatch(startDownload(old));
    const before = app.downloadKeys();
    app.http.reply(FIRST_TEXT, product(28, longText));
    Object.defineProperty(app.storage, 'isFull', { get: () => app.downloadKeys().length > before.length });

    await app.dispatch(startDownload(warnedTornado));
    expect(app.stateOf(id)).toEqual({ status: 'failed', problem: 'notSaved' });
    expect(app.downloadKeys()).toEqual(before);
  });
});

test.each([
  ['switching it off', removeDownload(id)],
  ['clearing the cache', removeAllDownloads()],
])('%s stops a download that is under way', async (_how, stop) => {
  const app = await launch();
  app.http.on(FIRST_TEXT, () => app.dispatch(stop).then(() => ({ status: 404, body: '' })));
  await app.dispatch(startDownload(warnedTornado));
  expect(app.stateOf(id)).toBeUndefined();
  expect(app.downloadKeys()).toEqual([]);
  expect(app.http.requests.join()).not.toContain(SECOND_TEXT);
});

test('what a killed app left half written is cleared away at the next start', async () => {
  const app = await launch(new MemoryStorage({ [`download-part/${id}/0`]: '{"format":1,"da' }));
  expect(app.stateOf(id)).toBeUndefined();
  expect(app.downloadKeys()).toEqual([]);
});

test.each([`download/${id}`, `download-part/${id}/0`])(
  'damage to %s costs only that download, which can be made again',
  async key => {
    const first = await launch();
    await Promise.all([old, warnedTornado].map(event => first.dispatch(startDownload(event))));
    first.storage.values.set(key, '{"format":1,"data":{}}');

    const app = await launch(first.storage);
    expect(await app.dispatch(openDownload(id))).toBeNull();
    expect(app.stateOf(id)?.status).not.toBe('saved');
    expect((await app.dispatch(openDownload(old.id))).event.rating).toBe('F5');

    await app.dispatch(startDownload(warnedTornado));
    expect((await app.dispatch(openDownload(id))).warnings).toHaveLength(2);
  },
);

test('removing a download spares its twin, and clearing removes both', async () => {
  const app = await launch();
  const twin = { ...old, id: `${old.id}-2` };
  await Promise.all([old, twin].map(event => app.dispatch(startDownload(event))));

  await app.dispatch(removeDownload(old.id));
  expect(await app.dispatch(openDownload(old.id))).toBeNull();
  expect(await app.dispatch(openDownload(twin.id))).not.toBeNull();

  await app.dispatch(removeAllDownloads());
  expect(app.downloadKeys()).toEqual([]);
});

test('a download that storage will not give up stays listed', async () => {
  const app = await launch();
  await app.dispatch(startDownload(old));
  app.storage.remove = () => Promise.reject(new Error('database is locked'));
  await app.dispatch(removeDownload(old.id));
  expect(app.stateOf(old.id).status).toBe('saved');
  expect(app.getState().storageProblem).toBe('writeFailed');
});
