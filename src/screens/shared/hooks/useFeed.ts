import { useEffect, useEffectEvent, useMemo } from 'react';
import { lifetimeOf, type Feed } from '../../../api/feeds/feed';
import { checkFeed, selectReading } from '../../../store/checkFeed';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MINUTE_MS } from '../../../utils/time/durations';
import { ageBand, aged, failureOf, fetchedOf, type ReadingState } from '../../../utils/time/reading';
import { useClockSelector } from './useClockSelector';
import { useIsForeground } from './useIsForeground';

export interface LiveReading<Value> {
  state: ReadingState<Value>;
  isChecking: boolean;
  /** Checks the source now, whatever is cached. */
  refresh: () => Promise<void>;
}

/**
 * A feed's value for a subject, aged by the clock and kept up to date while the app is in the
 * foreground. With no subject, or while `isWanted` is false, it makes no request.
 */
export function useFeed<Subject, Value>(
  feed: Feed<Subject, Value>,
  subject: Subject | null,
  isWanted = true,
): LiveReading<Value> {
  const dispatch = useAppDispatch();
  const { state, isChecking, checkedAtMs } = useAppSelector(root => selectReading(root, feed, subject));
  const watchedKey = useIsForeground() && isWanted && subject !== null ? feed.key(subject) : null;

  const fetched = fetchedOf(state);
  const failure = failureOf(state);
  const retryMs = failure?.kind === 'notCovered' ? feed.freshMs : MINUTE_MS;
  const band = useClockSelector(nowMs => fetched && ageBand(fetched, lifetimeOf(feed, fetched), nowMs));
  const hasWaited = useClockSelector(
    nowMs => checkedAtMs === null || Math.abs(nowMs - checkedAtMs) >= retryMs,
  );
  const isDue = !isChecking && (state.status === 'fresh' ? band !== 'current' : hasWaited);

  const check = async (force: boolean): Promise<void> => {
    if (subject !== null) await dispatch(checkFeed(feed, subject, force));
  };
  const checkIfDue = useEffectEvent(() => isDue && check(feed.revalidates ?? false));
  const checkOnOpening = useEffectEvent(
    () => !isDue && (feed.revalidates === true || failure !== null) && check(true),
  );

  useEffect(() => {
    if (watchedKey !== null) void checkIfDue();
  }, [watchedKey, isDue, checkedAtMs]);

  useEffect(() => {
    if (watchedKey !== null) void checkOnOpening();
  }, [watchedKey]);

  return {
    state: useMemo(() => aged(state, band ?? 'current'), [state, band]),
    isChecking,
    refresh: () => check(true),
  };
}
