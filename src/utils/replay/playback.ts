import { clamp } from '../numbers/interpolation';
import { MINUTE_MS } from '../time/durations';
import type { Timeline } from './timeline';

/** Multiples of real time, slowest first. */
export const SPEEDS = {
  tornado: [1, 2, 5, 10, 30],
  outbreak: [100, 300, 1000, 3000],
} as const;

const LONGEST_OPENING_MS = 2 * MINUTE_MS;

/** Enough for the screen and the map page each to work out the playhead, with no message while it runs. */
export interface Playback {
  /** Where the playhead was at `sinceMs`. */
  fraction: number;
  /** By the device's clock. Null while the playhead stands still. */
  sinceMs: number | null;
  speed: number;
}

export function openingSpeed({ playMs }: Timeline, speeds: readonly number[]): number {
  return speeds.find(speed => playMs / speed <= LONGEST_OPENING_MS) ?? Math.max(...speeds);
}

export function playheadAt(
  { fraction, sinceMs, speed }: Playback,
  { playMs }: Timeline,
  nowMs: number,
): number {
  return sinceMs === null ? fraction : clamp(fraction + ((nowMs - sinceMs) * speed) / playMs, 0, 1);
}

/** How long playing on from a place takes to reach the end. */
export function remainingPlayMs({ playMs }: Timeline, fraction: number, speed: number): number {
  return ((1 - fraction) * playMs) / speed;
}
