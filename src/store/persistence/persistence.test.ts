import * as v from 'valibot';
import { MemoryStorage } from '../../../test/fakes/MemoryStorage';
import { openTestStore } from '../../../test/fakes/openTestStore';
import { joplin, moore, toronto } from '../../../test/fixtures/places';
import { selectActivePlace, selectRecentPlaces, selectSavedPlaces } from '../places/placeSelectors';
import { recentsCleared } from '../places/placesSlice';
import { chooseSearchedPlace, savePlace } from '../places/placeThunks';
import { settingsChanged } from '../settingsSlice';
import { decodeRecord, encodeRecord } from './storedRecord';

const savedNames = ({ getState }) => selectSavedPlaces(getState()).map(place => place.name);

async function usedStorage() {
  const { dispatch, storage, saved } = await openTestStore();
  [moore, joplin].forEach(place => dispatch(savePlace(place)));
  [toronto, moore].forEach(place => dispatch(chooseSearchedPlace(place, place.name)));
  dispatch(settingsChanged({ tempUnit: 'C' }));
  await saved();
  return storage;
}

test('first-run units follow the region of the device', async () => {
  const { getState } = await openTestStore({ region: 'CA' });
  expect(getState().settings).toMatchObject({ tempUnit: 'C', windUnit: 'kmh' });
});

test('places, recent searches and settings survive a restart', async () => {
  const app = await openTestStore({ storage: await usedStorage() });
  expect(savedNames(app)).toEqual(['Moore', 'Joplin']);
  expect(selectRecentPlaces(app.getState()).map(place => place.name)).toEqual(['Moore', 'Toronto']);
  expect(app.getState().settings).toMatchObject({ tempUnit: 'C', activePlaceId: moore.id });
});

test('a cleared search leaves no trace in storage', async () => {
  const { dispatch, storage, saved } = await openTestStore({ storage: await usedStorage() });
  dispatch(recentsCleared());
  await saved();
  expect([...storage.values.values()].join()).not.toContain('Toronto');
});

test.each([
  ['cut off mid-write', text => text.slice(0, 40)],
  ['empty', () => ''],
  ['of another shape', () => encodeRecord({ lat: 'north' })],
])('a place that is %s costs only that place, and is never overwritten', async (_damage, damage) => {
  const storage = await usedStorage();
  const damaged = damage(await storage.get(`place/${moore.id}`));
  await storage.set(`place/${moore.id}`, damaged);

  const app = await openTestStore({ storage });
  expect([savedNames(app), selectActivePlace(app.getState()).name]).toEqual([['Joplin'], 'Joplin']);
  expect(app.getState().storageProblem).toBe('unreadable');

  app.dispatch(savePlace(moore));
  await app.saved();
  expect([...storage.values.values()]).toContain(damaged);
  expect(savedNames(await openTestStore({ storage }))).toContain('Moore');
});

test('reads what it can of a newer version’s record, and keeps the original', async () => {
  const storage = await usedStorage();
  const { data } = JSON.parse(await storage.get('settings'));
  const newer = JSON.stringify({ format: 99, data: { ...data, language: 'fr' } });
  await storage.set('settings', newer);

  const { dispatch, getState, saved } = await openTestStore({ storage });
  dispatch(settingsChanged({ appearance: 'dark' }));
  await saved();

  expect(getState().settings.tempUnit).toBe('C');
  expect([...storage.values.values()]).toContain(newer);
});

test('says when the disk is full, and saves the change once there is room', async () => {
  const { dispatch, getState, storage, saved } = await openTestStore({ storage: await usedStorage() });
  storage.isFull = true;
  dispatch(savePlace(toronto));
  await saved();
  expect(getState().storageProblem).toBe('writeFailed');

  storage.isFull = false;
  dispatch(settingsChanged({ appearance: 'dark' }));
  await saved();
  expect(savedNames(await openTestStore({ storage }))).toEqual(['Moore', 'Joplin', 'Toronto']);
});

test('starts, and writes over nothing, when storage cannot be read', async () => {
  const before = Object.fromEntries((await usedStorage()).values);
  const storage = Object.assign(new MemoryStorage(before), {
    get: () => Promise.reject(new Error('locked')),
  });

  const { dispatch, saved } = await openTestStore({ storage });
  dispatch(chooseSearchedPlace(joplin, 'joplin'));
  await saved();

  expect(Object.fromEntries(storage.values)).toEqual(before);
});

test('a record passes through each migration after its own format', () => {
  const migrations = [(_key, data) => `${data}, second`, (_key, data) => `${data}, third`];
  const read = format =>
    decodeRecord('note', JSON.stringify({ format, data: 'kept' }), v.string(), migrations).data;
  expect([1, 2, 3].map(read)).toEqual(['kept, second, third', 'kept, third', 'kept']);
});
