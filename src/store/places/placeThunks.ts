import type { Point } from '../../utils/geo/point';
import { createPlace } from '../../utils/places/createPlace';
import type { Place } from '../../utils/places/place';
import { placeChosen, placeDeleted } from './placeEvents';
import { selectActivePlace, selectSavedPlaces } from './placeSelectors';
import type { AppThunk } from '../thunk';
import { linkedPlaceClosed, linkedPlaceOpened, placeSaved } from './placesSlice';

export const chooseSearchedPlace =
  (place: Place, query: string): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(placeChosen({ place, search: { query, atMs: clock.nowMs() } }));
  };

export const savePlace =
  (place: Place): AppThunk =>
  (dispatch, _getState, { clock }) => {
    dispatch(placeSaved({ place, atMs: clock.nowMs() }));
  };

export const deletePlace =
  (placeId: string): AppThunk =>
  (dispatch, getState) => {
    const fallback = selectSavedPlaces(getState()).find(place => place.id !== placeId);
    dispatch(placeDeleted({ placeId, fallbackId: fallback?.id ?? null }));
  };

/** The user's own place at a point, else a new one named after the nearest town. Null outside both countries. */
export const placeAt =
  (point: Point): AppThunk<Promise<Place | null>> =>
  async (_dispatch, getState, { cities }) => {
    const state = getState();
    const own = [selectActivePlace(state), ...selectSavedPlaces(state)].find(
      place => place?.lat === point.lat && place.lon === point.lon,
    );
    if (own) return own;
    const locality = await cities.locate(point);
    return locality && createPlace(locality);
  };

/** Shows a link's point without changing the active place. Null outside both countries. */
export const showLinkedPoint =
  (point: Point): AppThunk<Promise<Place | null>> =>
  async (dispatch, getState) => {
    const place = await dispatch(placeAt(point));
    const isElsewhere = place !== null && place.id !== selectActivePlace(getState())?.id;
    dispatch(isElsewhere ? linkedPlaceOpened(place) : linkedPlaceClosed());
    return place;
  };
