import * as v from 'valibot';
import { HOUR_MS } from '../../../src/utils/time/durations';
import type { Rating } from '../../../src/utils/tornadoes/rating';
import { amount, clockMs, count, orUnknown } from '../table/cells';
import { readTable } from '../table/readTable';
import type { SourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';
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
import { credibleEndMs, dayMs, hasRealDate, parseDayMs } from './times';
import { countyCode } from './usAtlas';

/** Times are Central Standard in every state and season, whatever `tz` says, unless it says GMT. */
export const SPC_OFFSET_MS = -6 * HOUR_MS;
const GMT_CODE = 9;

const EF_SCALE_SINCE_MS = Date.UTC(2007, 1, 1);

/** A tenth of a mile by ten yards was entered when nothing had been measured. */
const PLACEHOLDER = { lengthKm: 0.161, widthM: 9.1 };

/** State segments and lists of further counties repeat a tornado that has a row of its own. */
const REPEAT_CODES = ['2', '-9'];

const columns = v.object({
  yr: count,
  mo: count,
  dy: count,
  time: clockMs,
  tz: count,
  st: regionOf('US'),
  mag: orUnknown(level, -9),
  inj: orUnknown(count),
  fat: orUnknown(count),
  loss: orUnknown(amount),
  slat: latitude,
  slon: longitude,
  elat: anyDegrees,
  elon: anyDegrees,
  len: lengthKmFrom.miles,
  wid: widthMFrom.yards,
  sg: v.string(),
  f1: count,
  fc: count,
  edat: orUnknown(v.pipe(v.string(), v.transform(parseDayMs), v.finite())),
  etime: orUnknown(clockMs),
});

type Row = v.InferOutput<typeof columns>;

function rating({ mag, yr, mo, dy }: Row): Rating {
  const scale = dayMs(yr, mo, dy) < EF_SCALE_SINCE_MS ? 'F' : 'EF';
  return mag === null ? 'EFU' : `${scale}${mag}`;
}

/** Up to 1995 the column holds only a class of loss, and up to 2006 millions of dollars. */
function lossDollars({ yr, loss }: Row): number | null {
  if (yr <= 1995 || !loss) return null;
  return Math.round(yr <= 2006 ? loss * 1e6 : loss);
}

function toReport(row: Row): Report {
  const offsetMs = row.tz === GMT_CODE ? 0 : SPC_OFFSET_MS;
  const startTimeMs = dayMs(row.yr, row.mo, row.dy) + row.time - offsetMs;
  const isMeasured = row.len !== PLACEHOLDER.lengthKm || row.wid !== PLACEHOLDER.widthM;
  return {
    source: 'spc',
    ...PLAIN_REPORT,
    country: 'US',
    // `stf` is sometimes another state's.
    site: { region: row.st, county: countyCode(row.st, row.f1) },
    startTimeMs,
    endTimeMs:
      row.edat === null || row.etime === null
        ? null
        : credibleEndMs(startTimeMs, row.edat + row.etime - offsetMs),
    rating: rating(row),
    isRatingEstimated: row.fc === 1,
    start: pointAt(row.slat, row.slon),
    end: pointOrNull(row.elat, row.elon),
    lengthKm: isMeasured ? row.len : null,
    widthM: isMeasured ? row.wid : null,
    fatalities: row.fat,
    injuries: row.inj,
    propertyLoss: lossDollars(row),
  };
}

const schema = v.pipe(columns, v.transform(toReport), hasRealDate());

/** The Storm Prediction Center's record of U.S. tornadoes, one row to a tornado. */
export function readSpc(file: SourceFile, tally: Tally): Report[] {
  return atLeastOne(
    readTable(file, schema, tally, ({ sg = '' }) => !REPEAT_CODES.includes(sg)),
    file,
  );
}
