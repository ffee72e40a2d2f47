import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, type Dispatch } from 'react';
import { SECOND_MS } from '../../../utils/time/durations';
import { useIsForeground } from '../hooks/useIsForeground';
import { FIRST_RUN, nextPageLife, type PageEvent, type PageLife } from './pageLife';

/** What comes of staying in a phase for so long. */
const TIMERS: Partial<Record<PageLife['phase'], { afterMs: number; event: PageEvent }>> = {
  starting: { afterMs: 45 * SECOND_MS, event: 'timedOut' },
  drawn: { afterMs: 30 * SECOND_MS, event: 'lasted' },
  lost: { afterMs: 0, event: 'restarted' },
};

/** A lost page starts again only when it is in view, since the system ended it to free memory. */
export function usePageLife(): [PageLife, Dispatch<PageEvent>] {
  const [life, dispatch] = useReducer(nextPageLife, FIRST_RUN);
  const isFocused = useIsFocused();
  const isInView = useIsForeground() && isFocused;

  useEffect(() => {
    const timer = TIMERS[life.phase];
    if (!timer || !isInView) return undefined;
    const timeout = setTimeout(() => dispatch(timer.event), timer.afterMs);
    return () => clearTimeout(timeout);
  }, [life.phase, isInView]);

  return [life, dispatch];
}
