import { ramp } from '../numbers/interpolation';
import type { Air } from './environment';
import { isKnown } from './isKnown';

/** At or under this many J/kg, no storm can grow. */
export const NO_STORM_CAPE = 25;

/**
 * The conditions that a tornado needs, each from 0 (absent) to 1 (ample). They follow the terms of the
 * Significant Tornado Parameter (Thompson et al. 2003, 2012). The cloud-base limits are that
 * parameter's; the rest are our own round numbers, which ask less CAPE so that winter nights count.
 */
export interface AirFactors {
  /** There is enough energy for a storm at all. */
  buoyancy: number;
  /** Air at the ground is mild and damp enough to feed it, so the storm is not riding over cold air. */
  groundAir: number;
  /** The warm layer that caps storms can break. */
  openCap: number;
  /** Updraft speed, which grows with the square root of CAPE. */
  updraft: number;
  /** Deep shear can organize a supercell. */
  deepShear: number;
  /** Winds near the ground can make it rotate low down. A supercell has some spin without them. */
  lowSpin: number;
  humidity: number;
  lowCloud: number;
}

/** A condition that is not known holds nothing back, so that a gap in the data never reads as calm. */
const factor = (value: number | null, zeroAt: number, oneAt: number): number =>
  isKnown(value) ? ramp(value, zeroAt, oneAt) : 1;

export function airFactors(air: Air): AirFactors {
  return {
    buoyancy: factor(air.mlcape, NO_STORM_CAPE, 250),
    groundAir: factor(air.dewpointC, 2, 10),
    openCap: factor(air.mlcin, -250, -100),
    updraft: Math.sqrt(factor(air.mlcape, 0, 3000)),
    deepShear: factor(air.shear06Ms, 10, 18),
    lowSpin: 0.25 + 0.75 * factor(air.srh01, 0, 250),
    humidity: factor(air.dewpointC, 8, 18),
    lowCloud: factor(air.lclM, 2000, 1000),
  };
}

export type AirIngredient = 'instability' | 'shear' | 'moisture';

/**
 * The score adds its ingredients, but a tornado needs them all at once. So each sub-score is
 * multiplied by the factors that it is useless without, or any muggy afternoon would rate 6.
 * An ingredient is null when one of its own values is unknown.
 */
export function airSubScores(air: Air): Record<AirIngredient, number | null> {
  const { buoyancy, groundAir, openCap, updraft, deepShear, lowSpin, humidity, lowCloud } = airFactors(air);
  const storms = buoyancy * groundAir * openCap;
  const spin = deepShear * lowSpin;
  const rotatingShare = 0.2 + 0.8 * spin;
  const has = (...names: (keyof Air)[]): boolean => names.every(name => isKnown(air[name]));
  return {
    instability: has('mlcape') ? updraft * openCap * rotatingShare : null,
    shear: has('shear06Ms', 'srh01') ? spin * storms : null,
    moisture: has('dewpointC', 'lclM') ? humidity * lowCloud * storms * rotatingShare : null,
  };
}

export function hasAllIngredients(air: Air): boolean {
  return Object.values(airSubScores(air)).every(isKnown);
}
