import { v5 as uuidFromName } from 'uuid';
import type { Locality, Place } from './place';

/** The id of the place that follows the device, and the namespace of all other place ids. */
const CURRENT_PLACE_ID = '6f1f4c1e-8a0b-4f57-9d0e-5b7a3c2e9a41';

/** The id comes from the position, so that choosing a city twice gives one place. */
export function createPlace(
  { name, region, country, lat, lon, timeZone }: Locality,
  isCurrent = false,
): Place {
  const id = isCurrent ? CURRENT_PLACE_ID : uuidFromName(`${lat},${lon}`, CURRENT_PLACE_ID);
  return {
    id,
    name,
    region,
    country,
    lat,
    lon,
    timeZone,
    isCurrent,
    savedAtMs: null,
    lastSearchedAtMs: null,
  };
}
