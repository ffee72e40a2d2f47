import { useCallback } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { placeAt } from '../../../store/places/placeThunks';
import type { Point } from '../../../utils/geo/point';
import type { Place } from '../../../utils/places/place';
import { useLoaded } from './useLoaded';

export type PlaceLookup =
  { status: 'none' | 'loading' | 'outside'; place?: undefined } | { status: 'found'; place: Place };

/** Names the point in a route's `lat` and `lon`, if it has them. */
export function usePlaceAt({ lat, lon }: Partial<Point> = {}): PlaceLookup {
  const dispatch = useAppDispatch();
  const hasPoint = lat !== undefined && lon !== undefined;
  const place = useLoaded(
    useCallback(
      async () => (hasPoint ? dispatch(placeAt({ lat, lon })) : null),
      [dispatch, hasPoint, lat, lon],
    ),
  );
  if (!hasPoint) return { status: 'none' };
  if (place === undefined) return { status: 'loading' };
  return place === null ? { status: 'outside' } : { status: 'found', place };
}
