import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../utils/time/durations';

const LONGEST_WAIT_MS = 2 * SECOND_MS;

/** True while something is pending, but not for long. */
export function useBriefWait(isPending: boolean): boolean {
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), LONGEST_WAIT_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isPending]);
  return isPending && !isOverdue;
}
