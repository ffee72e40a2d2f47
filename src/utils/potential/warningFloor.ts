import type { Alert } from '../alerts/alert';
import { isTornadoWarning } from '../alerts/alertKind';
import type { AlertSummary, NearbyWarning } from '../alerts/alertSummary';

export const FLOOR_SCORE = 8;

/** The nearest tornado warning that is still in force at an instant. Its distance is 0 when it covers the place. */
export function warningFloor({ alerts, nearby }: AlertSummary, timeMs: number): NearbyWarning | null {
  const overhead = alerts.filter(isTornadoWarning).map(alert => ({ alert, distanceKm: 0 }));
  return [...overhead, ...nearby].find(({ alert }) => lastsUntil(alert, timeMs)) ?? null;
}

/** By the end that the alert shows now. A Canadian one may yet run on past it, but that is no forecast. */
export function lastsUntil({ expiresMs }: Alert, timeMs: number): boolean {
  return timeMs < (expiresMs ?? Infinity);
}
