import { alertAt, SEVERITIES, type Alert, type AlertMessage } from './alert';
import { isTornadoWarning, isWarning, isWatch } from './alertKind';

const firstIf = (isFirst: boolean): number => (isFirst ? 0 : 1);

/** Each key only breaks the ties of those before it. */
const SORT_KEYS: ((alert: Alert) => number)[] = [
  alert => firstIf(isTornadoWarning(alert)),
  alert => firstIf(alert.tags.includes('emergency')),
  alert => firstIf(alert.tags.includes('pds')),
  alert => SEVERITIES.indexOf(alert.severity),
  alert => firstIf(isWarning(alert)),
  alert => firstIf(isWatch(alert)),
  alert => alert.expiresMs ?? Number.MAX_SAFE_INTEGER,
];

function byUrgency(a: Alert, b: Alert): number {
  return SORT_KEYS.reduce((order, key) => order || key(a) - key(b), 0);
}

/** The alerts that have not expired, those yet to begin included, most urgent first. */
export function activeAlerts(messages: AlertMessage[], placeId: string, nowMs: number): Alert[] {
  return messages
    .map(message => alertAt(message, placeId, nowMs))
    .filter(alert => alert.status === 'active')
    .sort(byUrgency);
}
