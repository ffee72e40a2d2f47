import type { PageState } from '../stage';

/** The parts of the state that `planGround` reads, and the palette. */
export const GROUND_PARTS = ['look', 'tiles', 'tileStatus', 'hasTerrain'] satisfies (keyof PageState)[];

interface GroundPlan {
  /** What the land and water are drawn from. Bundled shapes stand in until tiles arrive, and when any fail. */
  surface: 'bundled' | 'streets' | 'imagery';
  /** Borders and names, which only plain satellite imagery goes without. */
  isAnnotated: boolean;
}

export function planGround({
  look,
  tiles,
  tileStatus,
  hasTerrain = false,
}: Pick<PageState, (typeof GROUND_PARTS)[number]>): GroundPlan {
  const wanted = look.style === 'standard' ? 'streets' : 'imagery';
  const layer = wanted === 'streets' ? tiles.streets : tiles.imagery[0];
  const surface = layer && tileStatus[layer.address] === 'loaded' ? wanted : 'bundled';
  return { surface, isAnnotated: surface !== 'imagery' || look.style === 'hybrid' || hasTerrain };
}
