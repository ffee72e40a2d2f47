import type { GenericSchema } from 'valibot';
import type { Storage } from '../../api/ports';
import { placeSchema } from '../../utils/places/placeSchema';
import type { RootState } from '../rootReducer';
import { firstRunSettings } from '../settingsSlice';
import { decodeRecord } from './storedRecord';
import {
  isUserRecordKey,
  PLACE_PREFIX,
  RECENTS_KEY,
  recentsSchema,
  SETTINGS_KEY,
  settingsSchema,
} from './userRecords';

/** Reads whatever is readable. It never rejects, because the app has to start. */
export async function loadUserState(
  storage: Storage,
  region: string,
): Promise<Pick<RootState, 'places' | 'settings' | 'storageProblem'>> {
  const allKeys = await storage.keys().catch(() => null);
  const keys = allKeys?.filter(isUserRecordKey) ?? [];
  let isWhole = allKeys !== null;

  async function read<T>(key: string, schema: GenericSchema<unknown, T>): Promise<T | undefined> {
    if (!keys.includes(key)) return undefined;
    const record = decodeRecord(key, await storage.get(key).catch(() => null), schema);
    if (record === null) isWhole = false;
    return record?.data;
  }

  const [settings = firstRunSettings(region), recents = [], ...stored] = await Promise.all([
    read(SETTINGS_KEY, settingsSchema),
    read(RECENTS_KEY, recentsSchema),
    ...keys.filter(key => key.startsWith(PLACE_PREFIX)).map(key => read(key, placeSchema)),
  ]);
  const places = stored.filter(place => place !== undefined);
  const active =
    places.find(place => place.id === settings.activePlaceId) ??
    places.find(place => place.savedAtMs !== null);

  return {
    settings: { ...settings, activePlaceId: active?.id ?? null },
    places: {
      byId: Object.fromEntries(places.map(place => [place.id, place])),
      recents,
      linked: null,
      locationProblem: null,
    },
    storageProblem: isWhole ? null : 'unreadable',
  };
}
