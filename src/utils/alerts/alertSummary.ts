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
  /** The only ground for saying that the place has no alerts: a current, whole reply that lists none. */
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

/** A list that has emptied since it was asked for does not count: a successor may be out. */
function listsNone(own: AlertReading): boolean {
  return own.status === 'fresh' && !own.value.some(message => isInForce(message, own.fetchedAtMs));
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

  return {
    alerts,
    nearby,
    threat: threatOf(alerts, nearby),
    isAllClear: listsNone(readings.own) && alerts.length === 0,
    failure: failureOf(readings.own),
    nearbyFailure: failureOf(readings.nearby),
  };
}
