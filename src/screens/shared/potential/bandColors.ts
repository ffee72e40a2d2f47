import { bandOf } from '../../../utils/potential/band';
import { tokens, type Scheme } from '../theme/theme';

/** Bars are bright in both themes, under dark figures. */
export function barColor(score: number): string {
  return tokens.potentialBand[bandOf(score)].onDark;
}

export function bandTextColor(score: number, scheme: Scheme): string {
  return tokens.potentialBand[bandOf(score)][scheme === 'dark' ? 'onDark' : 'onLight'];
}
