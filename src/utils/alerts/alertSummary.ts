import { distanceToAreaKm } from '../geo/area';
import type { Point } from '../geo/point';
import { failureOf, type SourceFailure } from '../time/reading';
import { activeAlerts } from './activeAlerts';
import { isInForce, type Alert, type AlertMessage } from './alert';
import { isTornadoWarning, isTornadoWatch } from './alertKind';
import { messagesOf, NEARBY_KM, type AlertReading, type AlertReadings } from './alertReadings';

export interface NearbyWarning {
  alert: Alert;
  /** To the edge of its polygon. Null when it came without one. */
  distanceKm: number | null;
}

export type TornadoThreat =
  { kind: 'warning' | 'watch'; alert: Alert } | ({ kind: 'nearby' } & NearbyWarning);

/** What every screen, card and spoken answer says about a place's alerts. */
export interface AlertSummary {
  /** In force at the place, most urgent first. After a failed check, those last seen. */
  alerts: Alert[];
  /** Tornado warnings close by that miss the place itself, nearest first. */
  nearby: NearbyWarning[];
  /** A tornado warning here, else one nearby, else a tornado watch. */
  threat: TornadoThreat | null;
  /**
   * The only ground for saying that the place has no alerts: a current, whole reply that lists none.
   * It also waits for the nearby search to end, which may yet bring a warning that covers the place.
   */
  isAllClear: boolean;
  failure: SourceFailure | null;
  nearbyFailure: SourceFailure | null;
}

const isSameAlert = (a: AlertMessage, b: AlertMessage): boolean => a.seriesId === b.seriesId;
const isUpdateOf = (a: AlertMessage, b: AlertMessage): boolean =>
  isSameAlert(a, b) && (a.issuedMs ?? 0) > (b.issuedMs ?? 0);

/** The wider query may be the first, or the only one, to bring a warning that covers the place. */
function withCovering(own: Alert[], covering: Alert[]): Alert[] {
  const kept = own.filter(alert => !covering.some(warning => isUpdateOf(warning, alert)));
  return [...kept, ...covering.filter(warning => !kept.some(alert => isSameAlert(alert, warning)))];
}

function threatOf(alerts: Alert[], [nearest]: NearbyWarning[]): TornadoThreat | null {
  const warning = alerts.find(isTornadoWarning);
  if (warning) return { kind: 'warning', alert: warning };
  if (nearest) return { kind: 'nearby', ...nearest };
  const watch = alerts.find(isTornadoWatch);
  return watch ? { kind: 'watch', alert: watch } : null;
}

/** A list is out of date once an alert in it has expired since it was asked for: a successor may be out. */
function isCurrent(reading: AlertReading, nowMs: number): boolean {
  return (
    reading.status === 'fresh' &&
    reading.value.every(message => isInForce(message, nowMs) || !isInForce(message, reading.fetchedAtMs))
  );
}

export function summarizeAlerts(
  readings: AlertReadings,
  place: Point & { id: string },
  nowMs: number,
): AlertSummary {
  const active = (messages: AlertMessage[]): Alert[] => activeAlerts(messages, place.id, nowMs);
  const around = active(messagesOf(readings.nearby)).map(alert => ({
    alert,
    distanceKm: alert.polygon && distanceToAreaKm(place, alert.polygon),
  }));
  const covering = around.filter(({ distanceKm }) => distanceKm === 0).map(({ alert }) => alert);
  const alerts = active(withCovering(active(messagesOf(readings.own)), covering));
  const nearby = around
    .filter(warning => !alerts.some(alert => isSameAlert(alert, warning.alert)))
    .sort((a, b) => (a.distanceKm ?? NEARBY_KM) - (b.distanceKm ?? NEARBY_KM));
  const nearbyFailure = failureOf(readings.nearby);
  const hasLookedAround = nearbyFailure !== null || isCurrent(readings.nearby, nowMs);

  return {
    alerts,
    nearby,
    threat: threatOf(alerts, nearby),
    isAllClear: alerts.length === 0 && isCurrent(readings.own, nowMs) && hasLookedAround,
    failure: failureOf(readings.own),
    nearbyFailure,
  };
}
