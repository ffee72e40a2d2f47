import type { Point } from '../geo/point';

export type ReportKind = 'tornado' | 'wind' | 'hail';

/** A preliminary report. One tornado can have several. */
export interface StormReport {
  id: string;
  kind: ReportKind;
  timeMs: number;
  point: Point;
  /** "2 ENE Clinton, MO" */
  location: string;
  windMph: number | null;
  hailInches: number | null;
  comment: string;
}
