import { MemoryStorage } from '../../../test/fakes/MemoryStorage';
import { openTestStore } from '../../../test/fakes/openTestStore';
import storedFormat1 from '../../../test/fixtures/storedFormat1.json';
import { openDownload } from '../downloads/downloadThunks';
import { selectActivePlace, selectRecentPlaces, selectSavedPlaces } from '../places/placeSelectors';

// A snapshot is what a released version left on a device. Never edit one: add a migration.
test.each([[1, storedFormat1]])('what was stored in format %d opens whole', async (_format, snapshot) => {
  const { dispatch, getState } = await openTestStore({ storage: new MemoryStorage(snapshot) });
  const { event, warnings } = await dispatch(openDownload('us-20150506-2130-3530n9750w'));
  const state = getState();

  expect(state.storageProblem).toBeNull();
  expect(state.settings).toMatchObject({
    tempUnit: 'C',
    windUnit: 'mph',
    appearance: 'dark',
    mapStyle: 'hybrid',
  });
  expect(selectActivePlace(state)).toMatchObject({
    name: 'Moore',
    lat: 35.34,
    lon: -97.487,
    timeZone: 'America/Chicago',
  });
  expect(selectSavedPlaces(state).map(place => place.name)).toEqual(['Moore', 'Joplin']);
  expect(selectRecentPlaces(state).map(place => place.name)).toEqual(['Moore', 'Toronto']);
  expect(event).toMatchObject({ rating: 'EF1', trackGeo: { length: 3 }, footprintGeo: [{ level: 1 }] });
  expect(warnings).toMatchObject([{ kind: 'tornado', text: expect.stringContaining('Take cover.') }]);
});
