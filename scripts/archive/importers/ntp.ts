import CheapRuler from 'cheap-ruler';
import * as v from 'valibot';
import type { Point } from '../../../src/utils/geo/point';
import { DAY_MS, HOUR_MS } from '../../../src/utils/time/durations';
import { clockMs, coded, count, decimal, orUnknown } from '../table/cells';
import { readTable } from '../table/readTable';
import type { SourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';
import { canadianPlace } from './canadianPlace';
import { latitude, lengthKmFrom, level, longitude, pointAt, regionOf, widthMFrom } from './measures';
import { atLeastOne, PLAIN_REPORT, type Report } from './report';
import { dayMs, hasRealDate, NOON_MS } from './times';

/** The other types, downbursts among them, may carry an EF rating too. */
export const NTP_TORNADO_TYPES = ['tornado_over_land', 'tornado_over_water'];

// prettier-ignore
const HOURS_BEHIND_UTC = {
  NDT: 2.5, NST: 3.5, ADT: 3, AST: 4, EDT: 4, EST: 5, CDT: 5, CST: 6, MDT: 6, MST: 7, PDT: 7, PST: 8,
};

const columns = v.object({
  'Event Type': v.string(),
  'Event Name': v.string(),
  Province: regionOf('CA'),
  Year: count,
  Month: count,
  Day: count,
  'Time (Local)': orUnknown(clockMs),
  'Time (UTC)': orUnknown(clockMs),
  'Local Time Zone': coded(HOURS_BEHIND_UTC),
  // "default_ef0" left nothing to rate, and the project counts it as EF0.
  Damage: orUnknown(
    v.pipe(
      v.string(),
      v.transform(text => text.replace(/^(default_)?ef/i, '')),
      level,
    ),
  ),
  'Track Length (km)': lengthKmFrom.km,
  'Maximum Path Width (m)': widthMFrom.metres,
  'Mean Motion (from)': orUnknown(decimal),
  Fatalities: orUnknown(count, 'unknown'),
  Injuries: orUnknown(count, 'unknown'),
  x: longitude,
  y: latitude,
});

type Row = v.InferOutput<typeof columns>;

export type NtpColumn = keyof Row;

function estimatedEnd({ x, y, 'Track Length (km)': km, 'Mean Motion (from)': fromDeg }: Row): Point | null {
  if (km === null || fromDeg === null) return null;
  const [lon, lat] = new CheapRuler(y).destination([x, y], km, fromDeg + 180);
  return pointAt(lat, lon);
}

/** The date is local, so the UTC clock serves only as a check. */
function startTimeMs(row: Row, tally: Tally): number {
  const { 'Time (Local)': localMs, 'Time (UTC)': utcMs, 'Local Time Zone': hoursBehind } = row;
  const timeMs = dayMs(row.Year, row.Month, row.Day) + (localMs ?? NOON_MS) + hoursBehind * HOUR_MS;
  if (utcMs !== null && timeMs % DAY_MS !== utcMs) tally.add('NTP local times kept against the UTC column');
  return timeMs;
}

function toReport(row: Row, tally: Tally): Report {
  const end = estimatedEnd(row);
  return {
    source: 'ntp',
    ...PLAIN_REPORT,
    country: 'CA',
    site: { region: row.Province, name: canadianPlace(row['Event Name']) },
    startTimeMs: startTimeMs(row, tally),
    isTimeKnown: row['Time (Local)'] !== null,
    rating: `EF${row.Damage ?? 'U'}`,
    start: pointAt(row.y, row.x),
    end,
    isEndEstimated: end !== null,
    lengthKm: row['Track Length (km)'],
    widthM: row['Maximum Path Width (m)'],
    fatalities: row.Fatalities,
    injuries: row.Injuries,
  };
}

/** The Northern Tornadoes Project's event summaries, from 2017. */
export function readNtp(file: SourceFile, tally: Tally): Report[] {
  const schema = v.pipe(
    columns,
    v.transform(row => toReport(row, tally)),
    hasRealDate(),
  );
  return atLeastOne(
    readTable(file, schema, tally, cells => NTP_TORNADO_TYPES.includes(cells['Event Type'] ?? '')),
    file,
  );
}
