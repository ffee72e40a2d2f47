import { useSyncExternalStore } from 'react';
import { floorToStep, SECOND_MS } from '../../../utils/time/durations';
import { useServices } from '../services';
import { subscribeToAppState } from './useIsForeground';

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  // Timers stop in the background, and the first frame after a night there must already be right.
  const stopWatchingAppState = subscribeToAppState(listener);
  return () => {
    clearInterval(timer);
    stopWatchingAppState();
  };
}

/** Works something out from the time every second, and renders again only when the answer changes. */
export function useClockSelector<T extends string | number | boolean | null>(
  select: (nowMs: number) => T,
): T {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.nowMs()));
}

/** The time, rounded down to a step. */
export function useNow(stepMs: number): number {
  return useClockSelector(nowMs => floorToStep(nowMs, stepMs));
}
