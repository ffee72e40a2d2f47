import { ramp } from '../numbers/interpolation';
import type { ReportKind } from '../outlooks/stormReport';
import type { NearbyReport } from './environment';

// Our own judgment: a report counts in full within 40 km and an hour, and fades to nothing at these.
export const REPORT_REACH_KM = 150;
export const REPORT_LIFE_MINUTES = 180;

const KIND_WEIGHT: Record<ReportKind, number> = { tornado: 1, hail: 0.4, wind: 0.3 };

type WeighedReport = NearbyReport & { sub: number };

/** The reports that still count, weightiest first. Only that one is scored, so duplicates do no harm. */
export function weighReports(reports: NearbyReport[]): WeighedReport[] {
  return reports
    .map(report => {
      const nearness = ramp(report.km, REPORT_REACH_KM, 40);
      const recency = ramp(report.minutesAgo, REPORT_LIFE_MINUTES, 60);
      return { ...report, sub: KIND_WEIGHT[report.kind] * nearness * recency };
    })
    .filter(({ sub }) => sub > 0)
    .sort((a, b) => b.sub - a.sub);
}
