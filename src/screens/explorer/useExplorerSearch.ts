import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import type { Place } from '../../utils/places/place';
import { SEARCH_RADIUS_KM } from '../../utils/tornadoes/searchRadius';
import { useArchiveSearch, type ArchiveSearch } from '../shared/history/useArchiveSearch';
import { usePlaceAt } from '../shared/hooks/usePlaceAt';
import type { ExplorerParams } from './explorerParams';

interface ExplorerSearch {
  search: ArchiveSearch | undefined;
  hasCentre: boolean;
  isNearby: boolean;
  /** The centre by name. The search does not wait for it, and a point at sea has none. */
  place: Place | undefined;
}

/** Searches around Explorer's own point, else around the shown place, else everywhere. */
export function useExplorerSearch(params: ExplorerParams): ExplorerSearch {
  const shownPlace = useAppSelector(selectShownPlace) ?? undefined;
  const ownPoint = usePlaceAt(params);
  const { lat = shownPlace?.lat, lon = shownPlace?.lon, radius = SEARCH_RADIUS_KM.standard } = params;
  const { from, to, min, max, country, outbreak: outbreakId } = params;
  const hasCentre = lat !== undefined && lon !== undefined;

  const near = useMemo(
    () =>
      hasCentre && radius !== 'all' && outbreakId === undefined
        ? { centre: { lat, lon }, radiusKm: radius }
        : undefined,
    [hasCentre, lat, lon, radius, outbreakId],
  );
  const query = useMemo(
    () => ({ near, from, to, min, max, country, outbreakId }),
    [near, from, to, min, max, country, outbreakId],
  );
  return {
    search: useArchiveSearch(query),
    hasCentre,
    isNearby: near !== undefined,
    place: ownPoint.status === 'none' ? shownPlace : ownPoint.place,
  };
}
