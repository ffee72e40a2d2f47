import { isInsideArea } from '../geo/area';
import type { Point } from '../geo/point';
import type { Intensity, Outlook, RiskCategory, ValidPeriod } from './outlook';

export interface PlaceRisk extends ValidPeriod {
  category: RiskCategory | null;
  /** Zero outside the lowest contour. */
  probabilityPct: number;
  intensity: Intensity | null;
}

/** The highest level of each kind whose area holds the point. */
export function riskAt({ areas, validFromMs, validToMs }: Outlook, point: Point): PlaceRisk {
  const over = areas.filter(({ area }) => isInsideArea(point, area)).reverse();
  return {
    category: over.find(level => level.kind === 'category')?.category ?? null,
    probabilityPct: over.find(level => level.kind === 'probability')?.percent ?? 0,
    intensity: over.find(level => level.kind === 'intensity')?.intensity ?? null,
    validFromMs,
    validToMs,
  };
}
