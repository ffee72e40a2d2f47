import { airFactors, airSubScores, type AirFactors, type AirIngredient } from './airIngredients';
import type { Air } from './environment';

/** A sub-score or a factor from here up needs no excuse. */
const AMPLE = 0.6;

type Factor = keyof AirFactors;

/** What each ingredient measures itself, and what else its sub-score is multiplied by. */
const FACTORS = {
  instability: { own: ['buoyancy', 'updraft'], others: ['openCap', 'deepShear', 'lowSpin'] },
  shear: { own: ['deepShear', 'lowSpin'], others: ['buoyancy', 'groundAir', 'openCap'] },
  moisture: {
    own: ['humidity', 'lowCloud'],
    others: ['buoyancy', 'openCap', 'deepShear', 'lowSpin'],
  },
} as const satisfies Record<AirIngredient, Record<'own' | 'others', Factor[]>>;

interface AirReason {
  /** The ingredient's own weak point, if it has one. */
  weakness: (typeof FACTORS)[AirIngredient]['own'][number] | null;
  /** Another factor that holds it down more than that. */
  limit: (typeof FACTORS)[AirIngredient]['others'][number] | null;
}

/** Why a sub-score is no higher. A large value can sit beside a small sub-score, which needs explaining. */
export function airReason(ingredient: AirIngredient, air: Air): AirReason {
  if ((airSubScores(air)[ingredient] ?? 0) >= AMPLE) return { weakness: null, limit: null };
  const factors = airFactors(air);
  const weakest = <Name extends Factor>(names: readonly Name[]): Name =>
    names.reduce((least, name) => (factors[name] < factors[least] ? name : least));
  const own = weakest(FACTORS[ingredient].own);
  const other = weakest(FACTORS[ingredient].others);
  if (factors[own] <= factors[other]) return { weakness: own, limit: null };
  return { weakness: factors[own] < AMPLE ? own : null, limit: other };
}
