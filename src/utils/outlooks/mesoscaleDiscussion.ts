import type { Polygon } from '../geo/point';

/** A forecaster's note on the next few hours in one area. */
export interface MesoscaleDiscussion {
  number: number;
  issuedAtMs: number;
  expiresAtMs: number;
  area: Polygon[];
  /** "Severe potential...Watch likely". Null, like `text`, when the text could not be had. */
  concerning: string | null;
  text: string | null;
}

/** Discussions are also written about snow and ice. */
export function concernsSevereStorms({ concerning }: MesoscaleDiscussion): boolean {
  return /severe|tornado|outlook upgrade/i.test(concerning ?? '');
}
