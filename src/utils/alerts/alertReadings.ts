import { failureOf, fetchedOf, lastValue, type ReadingState, type SourceFailure } from '../time/reading';
import type { AlertList, AlertMessage } from './alert';

export type AlertReading = ReadingState<AlertMessage[]>;

/** Checked apart, so that the failure of one never hides the other. */
export interface AlertReadings {
  own: AlertReading;
  /** The tornado warnings within `NEARBY_KM`. */
  nearby: AlertReading;
}

export const NEARBY_KM = 25;

export const PARTLY_UNREADABLE: SourceFailure = { kind: 'malformed', detail: 'An alert could not be read' };

/** Joins the agencies' lists. It keeps every alert on hand, and is fresh only if each list is fresh and whole. */
export function joinAlertLists(states: ReadingState<AlertList>[]): AlertReading {
  const lists = states.flatMap(state => fetchedOf(state) ?? []);
  const failure =
    states.map(failureOf).find(Boolean) ??
    (lists.some(list => list.value.unreadableCount > 0) ? PARTLY_UNREADABLE : null);
  if (lists.length === 0) return failure ? { status: 'failed', failure } : { status: 'loading' };

  const fetched = {
    value: lists.flatMap(list => list.value.messages),
    fetchedAtMs: Math.min(...lists.map(list => list.fetchedAtMs)),
  };
  if (failure) return { status: 'stale', failure, ...fetched };
  return { status: states.every(state => state.status === 'fresh') ? 'fresh' : 'unconfirmed', ...fetched };
}

export function messagesOf(reading: AlertReading): AlertMessage[] {
  return lastValue(reading) ?? [];
}
