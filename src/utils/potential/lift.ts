import { ramp } from '../numbers/interpolation';
import type { RiskCategory } from '../outlooks/outlook';
import { airFactors } from './airIngredients';
import type { Environment, StormSigns } from './environment';
import { isKnown } from './isKnown';

// Every value in this file is our own judgment. The storm cases cannot test them.
const CATEGORY_LIFT: Record<RiskCategory, number> = {
  TSTM: 0.1,
  MRGL: 0.2,
  SLGT: 0.35,
  ENH: 0.5,
  MDT: 0.65,
  HIGH: 0.8,
};
const TORNADO_CHANCE_LIFT = [
  { fromPct: 30, sub: 1 },
  { fromPct: 15, sub: 0.85 },
  { fromPct: 10, sub: 0.7 },
  { fromPct: 5, sub: 0.5 },
  { fromPct: 2, sub: 0.3 },
  { fromPct: 0, sub: 0 },
];
const DISCUSSION_LIFT = { severe: 0.6, other: 0 };
const WATCH_LIFT = { severe: 0.6, tornado: 1 };

interface LiftSign {
  source: 'model' | 'watch' | 'discussion' | 'tornadoChance' | 'category';
  sub: number;
}

/** How stormy the model is around the place, from 0 to 1. Null when it does not say. */
export function modelStorms({
  maxReflectivityDbz,
  maxUpdraftHelicity = 0,
  thunderPct,
}: StormSigns): number | null {
  if (isKnown(maxReflectivityDbz)) {
    return 0.6 * ramp(maxReflectivityDbz, 20, 50) + 0.4 * ramp(maxUpdraftHelicity, 25, 100);
  }
  return isKnown(thunderPct) ? 0.6 * ramp(thunderPct, 10, 60) : null;
}

/** Snow and storms above cold air show on a model's radar too, so it counts only as far as there is fuel. */
function modelLift(environment: Environment): number | null {
  const { buoyancy, groundAir } = airFactors(environment);
  const storms = modelStorms(environment);
  return storms && storms * buoyancy * groundAir;
}

/**
 * The strongest sign that storms will form. The signs describe one threat, so they do not add up.
 * Null when no source had anything to say either way.
 */
export function strongestLift(environment: Environment): LiftSign | null {
  const { watch, discussion, outlookCategory, tornadoProbabilityPct: chance } = environment;
  const signs: [LiftSign['source'], number | null | undefined][] = [
    ['watch', watch && WATCH_LIFT[watch]],
    ['discussion', discussion && DISCUSSION_LIFT[discussion]],
    ['tornadoChance', TORNADO_CHANCE_LIFT.find(({ fromPct }) => chance !== null && chance >= fromPct)?.sub],
    ['category', outlookCategory && CATEGORY_LIFT[outlookCategory]],
    ['model', modelLift(environment)],
  ];
  const known = signs.flatMap(([source, sub]) => (isKnown(sub) ? { source, sub } : []));
  return known.sort((a, b) => b.sub - a.sub)[0] ?? null;
}
