import * as v from 'valibot';
import { COUNTRIES, type Place } from './place';

export const placeSchema: v.GenericSchema<unknown, Place> = v.object({
  id: v.string(),
  name: v.string(),
  region: v.string(),
  country: v.picklist(COUNTRIES),
  lat: v.number(),
  lon: v.number(),
  timeZone: v.string(),
  isCurrent: v.boolean(),
  savedAtMs: v.nullable(v.number()),
  lastSearchedAtMs: v.nullable(v.number()),
});
