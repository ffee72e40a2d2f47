import * as v from 'valibot';
import type { Point } from '../../../src/utils/geo/point';
import { HOUR_MS } from '../../../src/utils/time/durations';
import type { Rating } from '../../../src/utils/tornadoes/rating';
import { anyDegrees, lengthKmFrom, pointOrNull, rating, regionOf, widthMFrom } from '../importers/measures';
import { credibleEndMs, dayMs, hasRealDate } from '../importers/times';
import { countyCode } from '../importers/usAtlas';
import { clockMs, coded, count, orUnknown } from '../table/cells';
import { readTable } from '../table/readTable';
import type { SourceFile } from '../table/sourceFile';
import type { Tally } from '../Tally';

/** One tornado's path through one county. */
export interface Segment {
  region: string;
  county: number | null;
  /** Named from October 2006: the county that it entered next or, by mistake, came from. */
  linkedCounty: number | null;
  offsetMs: number;
  startTimeMs: number;
  endTimeMs: number | null;
  start: Point | null;
  end: Point | null;
  rating: Rating;
  lengthKm: number | null;
  widthM: number | null;
  fatalities: number | null;
  injuries: number | null;
  propertyLoss: number | null;
  narrative: string;
  /** Tells of the whole storm episode, and is the same for all its segments. */
  episodeNarrative: string;
}

export const NCEI_TORNADO = { column: 'EVENT_TYPE', value: 'Tornado' };

/** Hours from UTC. "UNK" and "CSC" are from the years when the record was kept in Central Standard Time. */
// prettier-ignore
const ZONES = {
  GMT: 0, AST: -4, EDT: -4, EST: -5, CDT: -5, CST: -6, UNK: -6, CSC: -6,
  MDT: -6, MST: -7, PDT: -7, PST: -8, AKST: -9, HST: -10,
};

const LOSS_UNITS: Record<string, number> = { K: 1e3, M: 1e6, B: 1e9 };

const columns = v.object({
  EVENT_TYPE: v.string(),
  STATE: regionOf('US'),
  CZ_FIPS: count,
  CZ_TIMEZONE: v.pipe(
    v.string(),
    v.transform(zone => zone.replace(/-\d+$/, '')),
    coded(ZONES),
  ),
  BEGIN_YEARMONTH: count,
  BEGIN_DAY: count,
  BEGIN_TIME: clockMs,
  END_YEARMONTH: count,
  END_DAY: count,
  END_TIME: clockMs,
  BEGIN_LAT: anyDegrees,
  BEGIN_LON: anyDegrees,
  END_LAT: anyDegrees,
  END_LON: anyDegrees,
  TOR_F_SCALE: orUnknown(rating),
  TOR_LENGTH: lengthKmFrom.miles,
  TOR_WIDTH: widthMFrom.yards,
  TOR_OTHER_CZ_STATE: v.string(),
  TOR_OTHER_CZ_FIPS: v.string(),
  DEATHS_DIRECT: orUnknown(count),
  INJURIES_DIRECT: orUnknown(count),
  DAMAGE_PROPERTY: v.string(),
  EVENT_NARRATIVE: v.string(),
  EPISODE_NARRATIVE: v.string(),
});

/** "1.60B", "250K" or a bare number. Zero may mean unknown. */
function lossDollars(text: string): number | null {
  return Math.round(parseFloat(text) * (LOSS_UNITS[text.slice(-1)] ?? 1)) || null;
}

function toSegment(row: v.InferOutput<typeof columns>): Segment {
  const isAlaskaTime = row.STATE === 'AK' && row.CZ_TIMEZONE === ZONES.AST;
  const offsetMs = (isAlaskaTime ? ZONES.AKST : row.CZ_TIMEZONE) * HOUR_MS;
  const instantMs = (yearMonth: number, day: number, clock: number): number =>
    dayMs(Math.floor(yearMonth / 100), yearMonth % 100, day) + clock - offsetMs;
  const startTimeMs = instantMs(row.BEGIN_YEARMONTH, row.BEGIN_DAY, row.BEGIN_TIME);
  return {
    region: row.STATE,
    county: countyCode(row.STATE, row.CZ_FIPS),
    linkedCounty: countyCode(row.TOR_OTHER_CZ_STATE, Number(row.TOR_OTHER_CZ_FIPS)),
    offsetMs,
    startTimeMs,
    endTimeMs: credibleEndMs(startTimeMs, instantMs(row.END_YEARMONTH, row.END_DAY, row.END_TIME)),
    start: pointOrNull(row.BEGIN_LAT, row.BEGIN_LON),
    end: pointOrNull(row.END_LAT, row.END_LON),
    rating: row.TOR_F_SCALE ?? 'EFU',
    lengthKm: row.TOR_LENGTH,
    widthM: row.TOR_WIDTH,
    fatalities: row.DEATHS_DIRECT,
    injuries: row.INJURIES_DIRECT,
    propertyLoss: lossDollars(row.DAMAGE_PROPERTY),
    narrative: row.EVENT_NARRATIVE,
    episodeNarrative: row.EPISODE_NARRATIVE,
  };
}

const schema = v.pipe(columns, v.transform(toSegment), hasRealDate());

/** The tornado rows of one year of NCEI's Storm Events details. */
export function readSegments(file: SourceFile, tally: Tally): Segment[] {
  return readTable(file, schema, tally, cells => cells[NCEI_TORNADO.column] === NCEI_TORNADO.value);
}

/** A tornado's segments, in order. */
export type Chain = [Segment, ...Segment[]];

export function lastOf(chain: Chain): Segment {
  return chain.at(-1) ?? chain[0];
}

/** A segment of under a minute has no end time of its own. */
export function lastKnownMs({ startTimeMs, endTimeMs }: Segment): number {
  return endTimeMs ?? startTimeMs;
}
