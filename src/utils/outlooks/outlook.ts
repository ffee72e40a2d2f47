import type { Polygon } from '../geo/point';
import { stormDayStartMs } from './stormDay';

export const OUTLOOK_DAYS = [1, 2, 3] as const;
export const OUTLOOK_LAYERS = ['categorical', 'tornado', 'wind', 'hail'] as const;

/** Ordinary thunderstorms, then risk levels 1 to 5: a category's index is its level. */
export const RISK_CATEGORIES = ['TSTM', 'MRGL', 'SLGT', 'ENH', 'MDT', 'HIGH'] as const;

/** How strong the hazard could be if it happens. `SIGN` was the only level before March 2026. */
export const INTENSITIES = ['SIGN', 'CIG1', 'CIG2', 'CIG3'] as const;

export type Intensity = (typeof INTENSITIES)[number];
export type OutlookDay = (typeof OUTLOOK_DAYS)[number];
export type OutlookLayer = (typeof OUTLOOK_LAYERS)[number];
export type RiskCategory = (typeof RISK_CATEGORIES)[number];

export type OutlookLevel =
  | { kind: 'category'; category: RiskCategory }
  /** The chance within 25 miles of a point. */
  | { kind: 'probability'; percent: number }
  | { kind: 'intensity'; intensity: Intensity };

export type OutlookArea = OutlookLevel & { area: Polygon[]; fill: string; stroke: string };

/** One of the maps that the Storm Prediction Center issues. */
export interface OutlookProduct {
  day: OutlookDay;
  layer: OutlookLayer | 'anySevere';
}

export interface ValidPeriod {
  validFromMs: number;
  validToMs: number;
}

export interface Outlook extends OutlookProduct, ValidPeriod {
  issuedAtMs: number;
  /** Lowest level first, intensity areas last. Empty where no area reaches the lowest level. */
  areas: OutlookArea[];
}

export const hasExpired = ({ validToMs }: ValidPeriod, nowMs: number): boolean => nowMs >= validToMs;

/** From about 06 UTC, Day 1 describes the day that starts at 12. */
export function skipsTonight({ day, validFromMs }: Outlook, nowMs: number): boolean {
  return day === 1 && stormDayStartMs(validFromMs) > nowMs;
}

/** Day 3 has no map for each hazard, only one for all of them together. */
export function productFor(day: OutlookDay, layer: OutlookLayer): OutlookProduct {
  return { day, layer: day === 3 && layer !== 'categorical' ? 'anySevere' : layer };
}
