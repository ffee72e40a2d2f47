import { possibleEndsMs, type AlertMessage } from '../../../utils/alerts/alert';
import { useClockSelector } from '../hooks/useClockSelector';

/**
 * The latest end of any of these alerts that has passed, or 0. They stand now as they stood then,
 * so it serves as a clock that ticks only when one of them expires.
 */
export function useLastExpiry(messages: AlertMessage[]): number {
  const endsMs = messages.flatMap(possibleEndsMs);
  return useClockSelector(nowMs => Math.max(0, ...endsMs.filter(endMs => endMs <= nowMs)));
}
