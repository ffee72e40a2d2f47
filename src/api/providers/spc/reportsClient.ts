import { stormDayStartMs } from '../../../utils/outlooks/stormDay';
import type { StormReport } from '../../../utils/outlooks/stormReport';
import { REPORT_LIFE_MINUTES } from '../../../utils/potential/weighReports';
import { DAY_MS, MINUTE_MS } from '../../../utils/time/durations';
import type { Transport } from '../../transport/transport';
import { parseReports } from './parseReports';
import { fetchSpcFile } from './spcSite';

/** This storm day's reports, and those from the end of the last one that still count toward the score. */
export async function fetchStormReports(transport: Transport, nowMs: number): Promise<StormReport[]> {
  const fetchDay = async (name: string, dayStartMs: number): Promise<StormReport[]> =>
    parseReports(await fetchSpcFile(transport, `climo/reports/${name}.csv`), dayStartMs);

  const todayMs = stormDayStartMs(nowMs);
  const sinceMs = Math.min(todayMs, nowMs - REPORT_LIFE_MINUTES * MINUTE_MS);
  const days = await Promise.all([
    fetchDay('today', todayMs),
    sinceMs < todayMs ? fetchDay('yesterday', todayMs - DAY_MS) : [],
  ]);
  return days.flat().filter(({ timeMs }) => timeMs >= sinceMs && timeMs <= nowMs);
}
