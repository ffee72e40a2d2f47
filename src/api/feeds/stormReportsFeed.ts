import { distanceKm } from '../../utils/geo/distance';
import type { Point } from '../../utils/geo/point';
import type { StormReport } from '../../utils/outlooks/stormReport';
import { HOUR_MS, MINUTE_MS } from '../../utils/time/durations';
import { fetchStormReports } from '../providers/spc/reportsClient';
import type { Feed } from './feed';
import { VICINITY_KM, vicinityKey } from './vicinity';

/** Today's reports around a place. */
export const stormReportsFeed: Feed<Point, StormReport[]> = {
  freshMs: 5 * MINUTE_MS,
  // An older list would pass for "nothing reported lately".
  keepMs: HOUR_MS,
  key: point => `reports/${vicinityKey(point)}`,
  async load(point, { transport, clock }) {
    const reports = await fetchStormReports(transport, clock.nowMs());
    return reports.filter(report => distanceKm(point, report.point) <= VICINITY_KM);
  },
};
