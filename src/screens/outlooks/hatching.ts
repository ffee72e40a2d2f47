import type { Intensity } from '../../utils/outlooks/outlook';

export const HATCH_DENSITY = { SIGN: 2, CIG1: 1, CIG2: 2, CIG3: 3 } as const satisfies Record<
  Intensity,
  number
>;
