import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectShownPlace } from '../../store/places/placeSelectors';
import { showLinkedPoint } from '../../store/places/placeThunks';
import type { Point } from '../../utils/geo/point';
import { DeadEnd } from '../shared/components/DeadEnd';
import { useLoaded } from '../shared/hooks/useLoaded';
import { useWording } from '../shared/hooks/useWording';

/** Holds a screen back until the point in its link is the shown place, so that it never flashes another. */
export function LinkedPlaceGate({ lat, lon, children }: PropsWithChildren<Point>): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const place = useLoaded(useCallback(() => dispatch(showLinkedPoint({ lat, lon })), [dispatch, lat, lon]));
  const hasMovedOn = useAppSelector(state => Boolean(place) && selectShownPlace(state)?.id !== place?.id);

  useEffect(() => {
    if (hasMovedOn) navigation.dispatch(CommonActions.setParams({ lat: undefined, lon: undefined }));
  }, [hasMovedOn, navigation]);

  if (place === null) return <DeadEnd detail={t('common:link.outsideCoverage')} />;
  return place && children;
}
