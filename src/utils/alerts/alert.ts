import type { Polygon } from '../geo/point';
import type { Country } from '../places/place';

/** Worst first. */
export const SEVERITIES = ['extreme', 'severe', 'moderate', 'minor', 'unknown'] as const;

export type Severity = (typeof SEVERITIES)[number];

export type AlertTag =
  'emergency' | 'pds' | 'observed' | 'radar' | 'possible' | 'catastrophic' | 'considerable';

/** An alert as its agency sent it. Null and empty text mean that the agency gave no value. */
export interface AlertMessage {
  id: string;
  /** The same through every update of one alert, while `id` may change. */
  seriesId: string;
  /** The ids of the earlier versions. */
  replaces: string[];
  source: Country;
  /** The issuing office. */
  sender: string | null;
  event: string;
  severity: Severity;
  /** Gravest first. */
  tags: AlertTag[];
  headline: string;
  description: string;
  instruction: string | null;
  /** Names, separated by "; ". */
  areas: string;
  polygon: Polygon[] | null;
  issuedMs: number | null;
  onsetMs: number | null;
  /** The end of the hazard. An alert without one is in force for as long as it is listed. */
  expiresMs: number | null;
  /** A Canadian alert that outlives its forecast end stays in force until its message lapses. */
  lapsesMs: number | null;
}

/** An alert for a place, at one moment. */
export interface Alert extends AlertMessage {
  placeId: string;
  status: 'active' | 'expired';
}

/** An agency's reply. While it holds an alert that could not be read, it rules nothing out. */
export interface AlertList {
  messages: AlertMessage[];
  unreadableCount: number;
}

export function expiryAt({ expiresMs, lapsesMs }: AlertMessage, nowMs: number): number | null {
  if (expiresMs === null || lapsesMs === null) return expiresMs ?? lapsesMs;
  return nowMs < expiresMs ? expiresMs : Math.max(expiresMs, lapsesMs);
}

/** Each instant at which it may stop being in force. */
export function possibleEndsMs({ expiresMs, lapsesMs }: AlertMessage): number[] {
  return [expiresMs, lapsesMs].filter(timeMs => timeMs !== null);
}

export function isInForce(message: AlertMessage, nowMs: number): boolean {
  return nowMs < (expiryAt(message, nowMs) ?? Infinity);
}

export function alertAt(message: AlertMessage, placeId: string, nowMs: number): Alert {
  const status = isInForce(message, nowMs) ? 'active' : 'expired';
  return { ...message, placeId, expiresMs: expiryAt(message, nowMs), status };
}
