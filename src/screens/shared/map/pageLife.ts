const MAX_LOSSES_IN_A_ROW = 3;

export interface PageLife {
  /** A `stalled` page may yet draw, a `lost` one is about to restart, and a `failed` one waits for the user. */
  phase: 'starting' | 'stalled' | 'drawn' | 'lost' | 'failed' | 'noWebGl';
  /** Each run gets a new host, since Android cannot reuse a WebView whose process has gone. */
  run: number;
  lossesInARow: number;
}

export const FIRST_RUN: PageLife = { phase: 'starting', run: 0, lossesInARow: 0 };

const CHANGES = {
  drawn: () => ({ phase: 'drawn' }),
  lasted: () => ({ lossesInARow: 0 }),
  noWebGl: () => ({ phase: 'noWebGl' }),
  timedOut: () => ({ phase: 'stalled' }),
  lost: ({ lossesInARow }) => ({
    phase: lossesInARow + 1 < MAX_LOSSES_IN_A_ROW ? 'lost' : 'failed',
    lossesInARow: lossesInARow + 1,
  }),
  restarted: ({ run }) => ({ phase: 'starting', run: run + 1 }),
} satisfies Record<string, (life: PageLife) => Partial<PageLife>>;

export type PageEvent = keyof typeof CHANGES;

export function nextPageLife(life: PageLife, event: PageEvent): PageLife {
  return { ...life, ...CHANGES[event](life) };
}

export function isRunning(phase: PageLife['phase']): boolean {
  return phase === 'starting' || phase === 'stalled' || phase === 'drawn';
}
