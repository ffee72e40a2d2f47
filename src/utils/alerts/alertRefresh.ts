import { MINUTE_MS } from '../time/durations';
import { expiryAt, isInForce, type AlertMessage } from './alert';
import { isTornadoAlert } from './alertKind';

export const ROUTINE_REFRESH_MS = 5 * MINUTE_MS;
const TORNADO_REFRESH_MS = MINUTE_MS;

export function refreshIntervalMs(messages: AlertMessage[]): number {
  return messages.some(isTornadoAlert) ? TORNADO_REFRESH_MS : ROUTINE_REFRESH_MS;
}

/** A list is also out of date the moment one of its alerts expires, since a successor may be out. */
export function nextCheckMs(messages: AlertMessage[], checkedAtMs: number): number {
  const inForce = messages.filter(message => isInForce(message, checkedAtMs));
  return Math.min(
    checkedAtMs + refreshIntervalMs(inForce),
    ...inForce.map(message => expiryAt(message, checkedAtMs) ?? Infinity),
  );
}
