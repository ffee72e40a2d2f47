import { ramp } from '../numbers/interpolation';

/** El Reno 2013, the widest on record. */
const WIDEST_M = 4200;
/** Drawn where no width is on record. */
const TYPICAL_WIDTH_M = 150;

/** The illustrated funnel. Lengths are in funnel heights, and all the proportions are our own choice. */
export interface Funnel {
  /** The ground that one funnel height stands for. The camera keeps further back from a wide tornado. */
  scaleM: number;
  footRadius: number;
  /** How much wider it is at the cloud. */
  flare: number;
  /** How far down from the cloud it has come, from 0 to 1. */
  reach: number;
  /** How far its axis wanders. */
  sway: number;
  /** 1 at its height, and less as it forms and dies. */
  vigour: number;
}

function ease(from: number, to: number, life: number): number {
  const share = ramp(life, from, to);
  return share * share * (3 - 2 * share);
}

/** `life` runs from 0 at touchdown to 1 at the end: it descends, grows to its recorded width and ropes out. */
export function funnelAt(recordedWidthM: number | null, life: number): Funnel {
  const widthM = Math.min(recordedWidthM ?? TYPICAL_WIDTH_M, WIDEST_M);
  const roping = ease(0.82, 1, life);
  const vigour = (0.2 + 0.8 * ease(0, 0.16, life)) * (1 - roping);
  const bulk = (widthM / WIDEST_M) * vigour;
  return {
    scaleM: 2400 + widthM,
    footRadius: 0.008 + 0.008 * vigour + 0.36 * bulk ** 1.3,
    flare: 0.09 + 0.4 * Math.sqrt(bulk),
    reach: 0.45 + 0.55 * ease(0, 0.05, life),
    sway: 0.02 + 0.08 * (1 - bulk) ** 3 + 0.1 * roping,
    vigour,
  };
}
