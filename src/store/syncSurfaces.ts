import { createSelector } from '@reduxjs/toolkit';
import { shareReading } from '../api/glance/shareReading';
import { writeSharedContext } from '../api/glance/sharedContext';
import { selectActivePlace, selectSavedPlaces } from './places/placeSelectors';
import type { RootState } from './rootReducer';
import type { ThunkServices, WatchedStore } from './thunk';

const selectChoices = createSelector(
  [
    selectActivePlace,
    selectSavedPlaces,
    (state: RootState) => state.settings.tempUnit,
    (state: RootState) => state.settings.windUnit,
  ],
  (activePlace, savedPlaces, tempUnit, windUnit) => ({
    activePlace,
    savedPlaces,
    units: { tempUnit, windUnit },
  }),
);

/**
 * Passes the user's choices and the app's latest readings to the widgets, the watch and Siri. Their
 * failure is never the app's: what could not be passed on is tried again with the next change.
 */
export function syncSurfaces(store: WatchedStore, { surfaces, locale, clock }: ThunkServices): void {
  let sharedChoices: unknown;
  let sharedReadings: RootState['readings'] = {};
  let queue = Promise.resolve();

  async function sync(): Promise<void> {
    const { readings } = store.getState();
    const choices = selectChoices(store.getState());
    const news = await Promise.all(
      Object.entries(readings).flatMap(([key, { state }]) =>
        state.status === 'fresh' && state !== sharedReadings[key]?.state
          ? [shareReading(surfaces, key, state)]
          : [],
      ),
    );
    sharedReadings = readings;
    const hasChosen = choices !== sharedChoices;
    if (hasChosen)
      await writeSharedContext(
        surfaces,
        { ...choices, uses24HourClock: locale.uses24HourClock },
        clock.nowMs(),
      );
    if (hasChosen || news.includes(true)) surfaces.reload();
    sharedChoices = choices;
  }

  function enqueue(): void {
    queue = queue.then(sync).catch(() => undefined);
  }

  enqueue();
  store.subscribe(enqueue);
}
