import { getMoonIllumination, getPosition } from 'suncalc';
import type { Point } from '../geo/point';

/** The apparent height of the sun's centre as its upper edge meets the horizon. */
const SUNSET_ALTITUDE_DEG = -0.27;

/** New, full and the quarters are instants. Each lends its name to about a day on either side. */
const PHASE_ENDS = [
  [0.03, 'new'],
  [0.22, 'waxingCrescent'],
  [0.28, 'firstQuarter'],
  [0.47, 'waxingGibbous'],
  [0.53, 'full'],
  [0.72, 'waningGibbous'],
  [0.78, 'lastQuarter'],
  [0.97, 'waningCrescent'],
] as const;

export interface Moon {
  /** 0 is new, 0.5 is full. */
  phase: number;
  /** The share of the disc that is lit, from 0 to 1. */
  lit: number;
  name: (typeof PHASE_ENDS)[number][1];
}

export function isNightAt({ lat, lon }: Point, timeMs: number): boolean {
  return getPosition(new Date(timeMs), lat, lon).altitude < SUNSET_ALTITUDE_DEG;
}

export function moonAt(timeMs: number): Moon {
  const { phase, fraction } = getMoonIllumination(new Date(timeMs));
  const name = PHASE_ENDS.find(([end]) => phase < end)?.[1] ?? 'new';
  return { phase, lit: fraction, name };
}
