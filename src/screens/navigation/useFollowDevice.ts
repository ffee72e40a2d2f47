import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { followDevice } from '../../store/places/locationThunks';
import { selectActivePlace } from '../../store/places/placeSelectors';
import { MINUTE_MS } from '../../utils/time/durations';
import { useIsForeground } from '../shared/hooks/useIsForeground';

/** While "Current location" is the active place, moves it on opening and every minute: a car crosses a warning in ten. */
export function useFollowDevice(): void {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector(state => selectActivePlace(state)?.isCurrent ?? false);
  const isFollowing = useIsForeground() && isCurrent;

  useEffect(() => {
    if (!isFollowing) return undefined;
    const follow = (): void => void dispatch(followDevice());
    follow();
    const timer = setInterval(follow, MINUTE_MS);
    return () => clearInterval(timer);
  }, [dispatch, isFollowing]);
}
