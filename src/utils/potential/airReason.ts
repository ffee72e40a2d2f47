import { airFactors, type AirFactors, type AirIngredient } from './airIngredients';
import type { Air } from './environment';

/** A factor from here up is not what holds a sub-score down. */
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
  const factors = airFactors(air);
  const weakest = <Name extends Factor>(names: readonly Name[], under: number): Name | null =>
    names.filter(name => factors[name] < under).sort((a, b) => factors[a] - factors[b])[0] ?? null;
  const weakness = weakest(FACTORS[ingredient].own, AMPLE);
  return { weakness, limit: weakest(FACTORS[ingredient].others, weakness ? factors[weakness] : AMPLE) };
}
