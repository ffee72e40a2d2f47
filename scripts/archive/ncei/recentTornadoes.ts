import { PLAIN_REPORT, type Report } from '../importers/report';
import { credibleEndMs } from '../importers/times';
import type { Tally } from '../Tally';
import { sumOfKnown, topRating } from '../totals';
import { chainSegments } from './chainSegments';
import { countyTrack } from './countyTrack';
import { narrative } from './narrative';
import { lastKnownMs, lastOf, type Chain, type Segment } from './segment';

function toReport(chain: Chain): Report | null {
  const [{ region, county, startTimeMs, start }] = chain;
  if (start === null) return null;
  const total = (field: 'lengthKm' | 'fatalities' | 'injuries' | 'propertyLoss'): number | null =>
    sumOfKnown(chain.map(segment => segment[field]));
  const report: Report = {
    source: 'ncei',
    ...PLAIN_REPORT,
    isPreliminary: true,
    country: 'US',
    site: { region, county },
    startTimeMs,
    endTimeMs: credibleEndMs(startTimeMs, lastKnownMs(lastOf(chain))),
    rating: topRating(chain),
    start,
    end: lastOf(chain).end,
    lengthKm: total('lengthKm'),
    widthM: Math.max(...chain.map(segment => segment.widthM ?? 0)) || null,
    fatalities: total('fatalities'),
    injuries: total('injuries'),
    propertyLoss: total('propertyLoss'),
  };
  return { ...report, ...countyTrack(report, chain), narrative: narrative(report, chain) };
}

/** The tornadoes of the months that SPC has not published yet. */
export function recentTornadoes(segments: Segment[], tally: Tally): Report[] {
  const chains = chainSegments(segments);
  const reports = chains.flatMap(chain => toReport(chain) ?? []);
  tally.add('NCEI tornadoes left out for want of a position', chains.length - reports.length);
  return reports;
}
