import { find as findZones } from 'geo-tz/all';
import moment from 'moment-timezone';
import * as v from 'valibot';
import { distanceKm } from '../../../src/utils/geo/distance';
import { amount, clockMs, count, orUnknown } from '../table/cells';
import { readTable } from '../table/readTable';
import type { SourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';
import { canadianPlace } from './canadianPlace';
import {
  anyDegrees,
  latitude,
  lengthKmFrom,
  level,
  longitude,
  pointAt,
  pointOrNull,
  regionOf,
  widthMFrom,
} from './measures';
import { atLeastOne, PLAIN_REPORT, type Report } from './report';
import { dayMs, hasRealDate, NOON_MS, parseDayMs } from './times';

const UNKNOWN = -999;

const columns = v.object({
  YYYY_LOCAL: count,
  MM_LOCAL: count,
  DD_LOCAL: count,
  HHMM_LOCAL: clockMs,
  YYYYMMDDHH: v.string(),
  NEAR_CMMTY: v.string(),
  PROVINCE: regionOf('CA'),
  FUJITA: level,
  START_LAT_: latitude,
  START_LON_: longitude,
  END_LAT_N: anyDegrees,
  END_LON_W: anyDegrees,
  LENGTH_M: lengthKmFrom.metres,
  WIDTH_MAX_: widthMFrom.metres,
  HUMAN_FATA: orUnknown(count, UNKNOWN),
  HUMAN_INJ: orUnknown(count, UNKNOWN),
  DMG_THOUS: orUnknown(amount, UNKNOWN),
});

type Row = v.InferOutput<typeof columns>;

/**
 * The UTC column is often wrong, so it only fills in a missing day and tells midnight from an unknown
 * time, both of which the local clock gives as 0.
 */
function timing(row: Row): Pick<Report, 'startTimeMs' | 'isTimeKnown'> {
  const localDayMs =
    row.MM_LOCAL === 0 ? parseDayMs(row.YYYYMMDDHH) : dayMs(row.YYYY_LOCAL, row.MM_LOCAL, row.DD_LOCAL);
  const isTimeKnown = row.HHMM_LOCAL > 0 || /^\d{8} ?\d{4}$/.test(row.YYYYMMDDHH);
  const wallClock = moment.utc(localDayMs + (isTimeKnown ? row.HHMM_LOCAL : NOON_MS));
  const [zone = 'UTC'] = findZones(row.START_LAT_, row.START_LON_);
  return { startTimeMs: wallClock.tz(zone, true).valueOf(), isTimeKnown };
}

function toReport(row: Row): Report {
  const start = pointAt(row.START_LAT_, row.START_LON_);
  const end = pointOrNull(row.END_LAT_N, row.END_LON_W);
  // The ends were mapped and the length typed, so a length that has lost a digit is the one to doubt.
  const isTooShort = end !== null && (row.LENGTH_M ?? 0) < distanceKm(start, end) / 2;
  return {
    source: 'eccc',
    ...PLAIN_REPORT,
    ...timing(row),
    country: 'CA',
    site: { region: row.PROVINCE, name: canadianPlace(row.NEAR_CMMTY) },
    rating: `F${row.FUJITA}`,
    start,
    end,
    lengthKm: isTooShort ? null : row.LENGTH_M,
    widthM: row.WIDTH_MAX_,
    fatalities: row.HUMAN_FATA,
    injuries: row.HUMAN_INJ,
    propertyLoss: row.DMG_THOUS ? Math.round(row.DMG_THOUS * 1000) : null,
  };
}

const schema = v.pipe(columns, v.transform(toReport), hasRealDate());

/** Environment and Climate Change Canada's national tornado database, 1980 to 2009. */
export function readEccc(file: SourceFile, tally: Tally): Report[] {
  return atLeastOne(readTable(file, schema, tally), file);
}
