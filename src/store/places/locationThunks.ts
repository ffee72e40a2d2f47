import { alertsFeed } from '../../api/feeds/alertsFeed';
import { readAlerts } from '../../api/feeds/readAlerts';
import { isInForce } from '../../utils/alerts/alert';
import { isTornadoWarning } from '../../utils/alerts/alertKind';
import { isInsideArea } from '../../utils/geo/area';
import { distanceKm } from '../../utils/geo/distance';
import { roundPoint } from '../../utils/geo/point';
import { createPlace } from '../../utils/places/createPlace';
import type { Place } from '../../utils/places/place';
import type { AppThunk } from '../thunk';
import { placeChosen } from './placeEvents';
import { deviceMoved, locationTried } from './placesSlice';

/** About 100 m, as in the city table. A warning's corners are given to 1 km. */
const FIX_DECIMALS = 3;
/** Less than this is the jitter of a location fix. */
const SAME_SPOT_KM = 0.2;
const SHORT_MOVE_KM = 5;

/** Null when the device cannot be placed, with the reason left in the store. */
const findDevice =
  (options: { mayAsk: boolean }): AppThunk<Promise<Place | null>> =>
  async (dispatch, _getState, { location, cities }) => {
    const fix = await location.current(options);
    if (fix.status !== 'found') {
      dispatch(locationTried(fix.status));
      return null;
    }
    const locality = await cities.locate(roundPoint(fix.point, FIX_DECIMALS));
    dispatch(locationTried(locality === null ? 'outside' : null));
    return locality && createPlace(locality, true);
  };

/** Makes the device's location the active place. Resolves to whether it did. */
export const chooseCurrentLocation = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const { activePlaceId } = getState().settings;
  const place = await dispatch(findDevice({ mayAsk: true }));
  // A fix can take seconds. A city chosen in the meantime stands.
  if (place === null || getState().settings.activePlaceId !== activePlaceId) return false;
  dispatch(placeChosen({ place }));
  return true;
};

/** True if the alerts of one spot still matter at the next: it is close, or under the same tornado warning. */
const sharesAlerts =
  (before: Place, next: Place): AppThunk<Promise<boolean>> =>
  async (_dispatch, _getState, { feeds, clock }) => {
    if (distanceKm(before, next) < SHORT_MOVE_KM) return true;
    const messages = (await feeds.peek(alertsFeed, before))?.value.messages ?? [];
    return messages
      .filter(message => isTornadoWarning(message) && isInForce(message, clock.nowMs()))
      .some(({ polygon }) => polygon !== null && isInsideArea(next, polygon));
  };

/** Moves the current-location place to where the device is now. */
export const followDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { feeds }) => {
    const place = await dispatch(findDevice({ mayAsk: false }));
    if (place === null) return;
    const before = getState().places.byId[place.id];
    if (before && distanceKm(before, place) < SAME_SPOT_KM) return;
    // A run to a shelter with no signal must not take the warning off the screen.
    const mustCheckFirst = before && (await dispatch(sharesAlerts(before, place)));
    if (mustCheckFirst && (await readAlerts(feeds, place)).own.status !== 'fresh') return;
    dispatch(deviceMoved(place));
  };
