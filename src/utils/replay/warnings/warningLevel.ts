import type { HistoricWarning } from '../historicWarning';

/** Weakest first. */
export const WARNING_LEVELS = ['severe', 'tornado', 'pds', 'emergency'] as const;

export type WarningLevel = (typeof WARNING_LEVELS)[number];

export type WarningTags = Pick<HistoricWarning, 'kind' | 'pds' | 'emergency'>;

/** No tag lifts a thunderstorm warning above a tornado warning. */
export function warningLevel({ kind, pds, emergency }: WarningTags): WarningLevel {
  if (kind === 'severe') return 'severe';
  if (emergency) return 'emergency';
  return pds ? 'pds' : 'tornado';
}

export function weakestFirst(a: WarningTags, b: WarningTags): number {
  return WARNING_LEVELS.indexOf(warningLevel(a)) - WARNING_LEVELS.indexOf(warningLevel(b));
}
