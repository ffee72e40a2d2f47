import { HOUR_MS } from '../../../src/utils/time/durations';
import { hasImpossibleEnd } from '../importers/mendPositions';
import type { IdentifiedReport, Report } from '../importers/report';
import { credibleEndMs } from '../importers/times';
import type { Tally } from '../Tally';
import { sumOfKnown, topRating } from '../totals';
import { countyTrack } from './countyTrack';
import { narrative } from './narrative';
import { lastOf, type Chain, type Segment } from './segment';
import { clockCorrectionMs, traceTornadoes } from './traceTornadoes';

/** Segments that cover less of the path than this end before the tornado did. */
const MIN_SHARE_OF_PATH = 0.8;
const MAX_SPEED_KMH = 160;

const tracedKm = (chain: Chain): number | null => sumOfKnown(chain.map(segment => segment.lengthKm));

function startTime(report: Report, [first]: Chain): Partial<Report> {
  const correctionMs = clockCorrectionMs(report, first);
  return correctionMs === 0 ? {} : { startTimeMs: report.startTimeMs + correctionMs };
}

/** SPC lost the ratings of January 2007. Later, unrated is a finding of its own. */
function lostRating(report: Report, chain: Chain): Partial<Report> {
  return report.rating === 'EFU' && topRating(chain).startsWith('F') ? { rating: topRating(chain) } : {};
}

function shortLength(report: Report, chain: Chain): Partial<Report> {
  const lengthKm = tracedKm(chain);
  return hasImpossibleEnd(report) && !hasImpossibleEnd({ ...report, lengthKm }) ? { lengthKm } : {};
}

function endTime(report: Report, chain: Chain): Partial<Report> {
  const pathKm = report.lengthKm ?? 0;
  if (report.endTimeMs !== null || (tracedKm(chain) ?? 0) < MIN_SHARE_OF_PATH * pathKm) return {};
  const endTimeMs = credibleEndMs(report.startTimeMs, lastOf(chain).endTimeMs ?? NaN);
  if (endTimeMs === null) return {};
  return pathKm / ((endTimeMs - report.startTimeMs) / HOUR_MS) <= MAX_SPEED_KMH ? { endTimeMs } : {};
}

/** In order, since each sees what the earlier ones have mended. */
const MENDS = Object.entries({
  'SPC times of 1993–95 corrected from NCEI': startTime,
  'SPC ratings restored from NCEI': lostRating,
  'SPC lengths corrected from NCEI': shortLength,
  'End times added from NCEI': endTime,
  'Tracks bent through NCEI county crossings': countyTrack,
});

/** Adds what only NCEI knows to SPC's tornadoes. Otherwise SPC stands, also where NCEI was revised later. */
export function enrichFromNcei(
  reports: IdentifiedReport[],
  segments: Segment[],
  tally: Tally,
): IdentifiedReport[] {
  const chains = traceTornadoes(reports, segments);
  return reports.map(report => {
    const chain = chains.get(report);
    if (chain === undefined) return report;
    const mended = { ...report };
    for (const [note, mend] of MENDS) {
      const change = mend(mended, chain);
      if (Object.keys(change).length > 0) tally.add(note);
      Object.assign(mended, change);
    }
    mended.narrative = narrative(mended, chain);
    return mended;
  });
}
