import { createSelector } from '@reduxjs/toolkit';
import type { Place } from '../../utils/places/place';
import type { RootState } from '../rootReducer';

const selectPlacesById = (state: RootState): Record<string, Place> => state.places.byId;

/** The place that voice and widgets follow. */
export function selectActivePlace({ places, settings }: RootState): Place | null {
  return places.byId[settings.activePlaceId ?? ''] ?? null;
}

/** The place on screen: a link's point while there is one, else the active place. */
export function selectShownPlace(state: RootState): Place | null {
  return state.places.linked ?? selectActivePlace(state);
}

/** In the order they were saved. */
export const selectSavedPlaces = createSelector([selectPlacesById], byId =>
  Object.values(byId)
    .filter(place => place.savedAtMs !== null)
    .sort((a, b) => Number(a.savedAtMs) - Number(b.savedAtMs)),
);

export const selectRecentPlaces = createSelector(
  [selectPlacesById, (state: RootState) => state.places.recents],
  (byId, recents) => recents.flatMap(recent => byId[recent.placeId] ?? []),
);
