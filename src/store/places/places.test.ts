import { openTestStore } from '../../../test/fakes/openTestStore';
import { boxEastOf, collection, NWS_POINT, nwsAlert } from '../../../test/fixtures/alerts';
import { joplin, moore, toronto } from '../../../test/fixtures/places';
import { alertsFeed } from '../../api/feeds/alertsFeed';
import { createPlace } from '../../utils/places/createPlace';
import { chooseCurrentLocation, followDevice } from './locationThunks';
import { selectActivePlace, selectRecentPlaces, selectSavedPlaces, selectShownPlace } from './placeSelectors';
import { chooseSearchedPlace, deletePlace, savePlace, showLinkedPoint } from './placeThunks';

const names = places => places.map(place => place.name);
const fixAt = ({ lat, lon }) => ({ status: 'found', point: { lat, lon } });

test('remembers the last ten searches, newest first and each once', async () => {
  const { dispatch, getState } = await openTestStore();
  const towns = [...'abcdefghijkl'].map((name, index) => createPlace({ ...moore, name, lat: 30 + index }));
  for (const town of [...towns, towns[5]]) dispatch(chooseSearchedPlace(town, town.name));
  expect(names(selectRecentPlaces(getState())).join('')).toBe('flkjihgedc');
});

test('searching again for a saved place leaves it saved', async () => {
  const { dispatch, getState } = await openTestStore();
  dispatch(savePlace(moore));
  dispatch(chooseSearchedPlace(moore, 'moo'));
  expect(names(selectSavedPlaces(getState()))).toEqual(['Moore']);
});

test('deleting the active place falls back to another saved one, then to none', async () => {
  const { dispatch, getState } = await openTestStore();
  [moore, joplin].forEach(place => dispatch(savePlace(place)));
  dispatch(chooseSearchedPlace(moore, 'moore'));

  dispatch(deletePlace(moore.id));
  expect(selectActivePlace(getState()).name).toBe('Joplin');

  dispatch(deletePlace(joplin.id));
  expect(selectActivePlace(getState())).toBeNull();
});

test('a link shows its point without changing or storing anything', async () => {
  const { dispatch, getState, storage, saved } = await openTestStore();
  dispatch(chooseSearchedPlace(moore, 'moore'));
  await saved();
  const before = new Map(storage.values);

  await dispatch(showLinkedPoint(joplin));
  await saved();

  expect(names([selectShownPlace(getState()), selectActivePlace(getState())])).toEqual(['Joplin', 'Moore']);
  expect(storage.values).toEqual(before);
});

test('the current location follows the user across the border, and says when it no longer can', async () => {
  const location = { current: jest.fn(async () => fixAt(moore)) };
  const { dispatch, getState } = await openTestStore({ location });
  await dispatch(chooseCurrentLocation());

  location.current.mockResolvedValue(fixAt(toronto));
  await dispatch(followDevice());
  expect(selectActivePlace(getState())).toMatchObject({
    isCurrent: true,
    country: 'CA',
    timeZone: 'America/Toronto',
  });

  location.current.mockResolvedValue(fixAt({ lat: 51.5, lon: -0.1 }));
  await dispatch(followDevice());
  expect([getState().places.locationProblem, selectActivePlace(getState()).country]).toEqual([
    'outside',
    'CA',
  ]);
});

test('a slow location fix does not replace a city chosen in the meantime', async () => {
  const { dispatch, getState } = await openTestStore({ location: { current: async () => fixAt(moore) } });
  const locating = dispatch(chooseCurrentLocation());
  dispatch(chooseSearchedPlace(joplin, 'joplin'));
  expect([await locating, selectActivePlace(getState()).name]).toEqual([false, 'Joplin']);
});

test('a short move keeps the old spot, and so its alerts, until the new one can be checked', async () => {
  const location = { current: jest.fn(async () => fixAt(moore)) };
  const { dispatch, getState, http } = await openTestStore({ location });
  await dispatch(chooseCurrentLocation());
  location.current.mockResolvedValue(fixAt({ ...moore, lat: 35.35 }));

  await dispatch(followDevice());
  expect(selectActivePlace(getState()).lat).toBe(moore.lat);

  http.reply('/alerts/active', { features: [] });
  await dispatch(followDevice());
  expect(selectActivePlace(getState()).lat).toBe(35.35);
});

test('a drive with no signal keeps a tornado warning until it leaves the warned area', async () => {
  const location = { current: jest.fn(async () => fixAt(moore)) };
  const { dispatch, getState, http, feeds } = await openTestStore({ location });
  await dispatch(chooseCurrentLocation());
  http.reply(NWS_POINT, collection(nwsAlert({ geometry: boxEastOf(moore, -10) })));
  await feeds.read(alertsFeed, selectActivePlace(getState()));
  http.isOffline = true;

  async function driveTo(lat) {
    location.current.mockResolvedValue(fixAt({ ...moore, lat }));
    await dispatch(followDevice());
    return selectActivePlace(getState()).lat;
  }

  expect([await driveTo(35.6), await driveTo(36.2)]).toEqual([moore.lat, 36.2]);
});
