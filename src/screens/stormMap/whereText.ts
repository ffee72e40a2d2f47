import { distanceToAreaKm } from '../../utils/geo/area';
import type { Polygon } from '../../utils/geo/point';
import { gapDistance } from '../../utils/i18n/gapDistance';
import type { Wording } from '../../utils/i18n/wording';
import type { Place } from '../../utils/places/place';

export function awayText(wording: Wording, km: number): string {
  return wording.t('stormMap:away', { distance: gapDistance(wording, km).text });
}

/** "Over Moore" or "14 mi away": what the map shows, for someone who cannot see it. */
export function whereText(wording: Wording, area: Polygon[] | null, place: Place): string {
  if (area === null) return wording.t('stormMap:unmapped');
  const km = distanceToAreaKm(place, area);
  return km === 0 ? wording.t('stormMap:overPlace', { place: place.name }) : awayText(wording, km);
}
