import { distanceKm } from '../utils/geo/distance';
import { roundPoint, type Point } from '../utils/geo/point';
import { createPlace } from '../utils/places/createPlace';
import type { Place } from '../utils/places/place';
import { placeChosen, placeDeleted } from './placeEvents';
import { selectActivePlace, selectSavedPlaces } from './placeSelectors';
import { deviceMoved, linkedPlaceClosed, linkedPlaceOpened, placeSaved } from './placesSlice';
import type { AppThunk } from './thunk';

/** About 100 m, as in the city table. A warning's corners are given to 1 km. */
const FIX_DECIMALS = 3;
/** Less than this is the jitter of a location fix. */
const SAME_SPOT_KM = 0.2;

export type LocationProblem = 'denied' | 'unavailable' | 'outside';

const isSameSpot = (a: Point, b: Point): boolean => distanceKm(a, b) < SAME_SPOT_KM;

const findDevice: AppThunk<Promise<Place | LocationProblem>> = async (
  _dispatch,
  _getState,
  { location, cities },
) => {
  const fix = await location.current();
  if (fix.status !== 'found') return fix.status;
  const locality = await cities.locate(roundPoint(fix.point, FIX_DECIMALS));
  return locality === null ? 'outside' : createPlace(locality, true);
};

/** Makes the device's location the active place, or says why it could not. */
export const chooseCurrentLocation = (): AppThunk<Promise<LocationProblem | null>> => async dispatch => {
  const found = await dispatch(findDevice);
  if (typeof found === 'string') return found;
  dispatch(placeChosen({ place: found }));
  return null;
};

/** Moves the current-location place to where the device is now, or says why it could not. */
export const followDevice = (): AppThunk<Promise<LocationProblem | null>> => async (dispatch, getState) => {
  const found = await dispatch(findDevice);
  if (typeof found === 'string') return found;
  const before = getState().places.byId[found.id];
  if (before === undefined || !isSameSpot(before, found)) dispatch(deviceMoved(found));
  return null;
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
