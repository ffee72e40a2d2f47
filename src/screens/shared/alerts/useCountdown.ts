import type { Alert } from '../../../utils/alerts/alert';
import { MINUTE_MS } from '../../../utils/time/durations';
import { useClockSelector } from '../hooks/useClockSelector';
import { useWording } from '../hooks/useWording';

interface Countdown {
  /** "33 min" */
  duration: string;
  /** The share of the alert's life that is left. */
  fraction: number;
}

/** Null for an alert with no end. */
export function useCountdown({ issuedMs, expiresMs }: Alert): Countdown | null {
  const { format } = useWording();
  const leftMs = useClockSelector(
    nowMs => expiresMs && Math.max(Math.ceil((expiresMs - nowMs) / MINUTE_MS), 1) * MINUTE_MS,
  );
  if (leftMs === null || expiresMs === null) return null;
  return {
    duration: format.duration(leftMs),
    fraction: leftMs / Math.max(expiresMs - (issuedMs ?? expiresMs), leftMs),
  };
}
