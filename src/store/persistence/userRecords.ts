import * as v from 'valibot';
import type { RecentSearch } from '../../utils/places/place';
import { TEMP_UNITS, WIND_UNITS } from '../../utils/units/units';
import { selectActivePlace, selectRecentPlaces, selectSavedPlaces } from '../places/placeSelectors';
import type { RootState } from '../rootReducer';
import { APPEARANCES, MAP_STYLES, type Settings } from '../settingsSlice';

export const SETTINGS_KEY = 'settings';
export const RECENTS_KEY = 'recents';
/** Each place has its own key, so that one damaged record costs one place. */
export const PLACE_PREFIX = 'place/';

export const settingsSchema: v.GenericSchema<unknown, Settings> = v.object({
  tempUnit: v.picklist(TEMP_UNITS),
  windUnit: v.picklist(WIND_UNITS),
  appearance: v.picklist(APPEARANCES),
  mapStyle: v.picklist(MAP_STYLES),
  activePlaceId: v.nullable(v.string()),
});

export const recentsSchema: v.GenericSchema<unknown, RecentSearch[]> = v.array(
  v.object({ query: v.string(), placeId: v.string(), atMs: v.number() }),
);

export function isUserRecordKey(key: string): boolean {
  return key === SETTINGS_KEY || key === RECENTS_KEY || key.startsWith(PLACE_PREFIX);
}

/** What belongs in storage, in the order to write it: a place before anything that refers to it. */
export function userRecordsOf(state: RootState): Map<string, unknown> {
  const places = [...selectSavedPlaces(state), ...selectRecentPlaces(state), selectActivePlace(state)];
  return new Map<string, unknown>([
    ...places.filter(place => place !== null).map(place => [PLACE_PREFIX + place.id, place] as const),
    [RECENTS_KEY, state.places.recents],
    [SETTINGS_KEY, state.settings],
  ]);
}
