import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place, RecentSearch } from '../../utils/places/place';
import { placeChosen, placeDeleted } from './placeEvents';

const MAX_RECENT_SEARCHES = 10;

export type LocationProblem = 'denied' | 'unavailable' | 'outside';

export interface PlacesState {
  byId: Record<string, Place>;
  /** Newest first. */
  recents: RecentSearch[];
  /** The point that a link asked for. It is shown instead of the active place, and never stored. */
  linked: Place | null;
  /** Why the last attempt to find the device failed. */
  locationProblem: LocationProblem | null;
}

const initialState: PlacesState = { byId: {}, recents: [], linked: null, locationProblem: null };

/** Adds or updates a place without forgetting that it was saved or searched for. */
function remember({ byId }: PlacesState, place: Place, changes: Partial<Place> = {}): void {
  const { savedAtMs = null, lastSearchedAtMs = null } = byId[place.id] ?? {};
  byId[place.id] = { ...place, savedAtMs, lastSearchedAtMs, ...changes };
}

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    placeSaved(places, { payload }: PayloadAction<{ place: Place; atMs: number }>) {
      remember(places, payload.place, { savedAtMs: payload.atMs });
    },
    placeUnsaved(places, { payload }: PayloadAction<Place>) {
      remember(places, payload, { savedAtMs: null });
    },
    deviceMoved(places, { payload }: PayloadAction<Place>) {
      remember(places, payload);
    },
    locationTried(places, { payload }: PayloadAction<LocationProblem | null>) {
      places.locationProblem = payload;
    },
    recentsCleared(places) {
      places.recents = [];
    },
    linkedPlaceOpened(places, { payload }: PayloadAction<Place>) {
      places.linked = payload;
    },
    linkedPlaceClosed(places) {
      places.linked = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(placeChosen, (places, { payload: { place, search } }) => {
        places.linked = null;
        remember(places, place, search && { lastSearchedAtMs: search.atMs });
        if (search === undefined) return;
        const others = places.recents.filter(recent => recent.placeId !== place.id);
        places.recents = [{ ...search, placeId: place.id }, ...others].slice(0, MAX_RECENT_SEARCHES);
      })
      .addCase(placeDeleted, (places, { payload: { placeId } }) => {
        delete places.byId[placeId];
        places.recents = places.recents.filter(recent => recent.placeId !== placeId);
        if (places.linked?.id === placeId) places.linked = null;
      }),
});

export const {
  placeSaved,
  placeUnsaved,
  deviceMoved,
  locationTried,
  recentsCleared,
  linkedPlaceOpened,
  linkedPlaceClosed,
} = placesSlice.actions;
