import { decodePath, encodePath } from '../../geo/pathCodec';
import { toPoint } from '../../geo/point';
import { DAY_MS, MINUTE_MS } from '../../time/durations';
import { zoneRuleAt } from '../../time/zones';
import type { TornadoEvent } from '../tornado';
import { ordinalOf, tornadoId } from '../tornadoId';
import { tornadoPath } from '../tornadoPath';
import { SEPARATOR } from './layout';

/** All that a shard holds of a tornado. */
export type TrackedTornado = Omit<TornadoEvent, 'footprintGeo'>;

type Reworked = 'id' | 'startTimeMs' | 'endTimeMs' | 'start' | 'end' | 'trackGeo';

/** Times are local, so that filters and charts need no zone rules. */
interface Storable extends Omit<TrackedTornado, Reworked> {
  idOrdinal: number;
  /** Null where the id follows from the touchdown and the ordinal, as nearly all do. */
  irregularId: string | null;
  /** Days since 1970 on the local calendar. */
  day: number;
  minuteOfDay: number;
  zoneOffsetMs: number;
  durationMinutes: number | null;
}

/** The layout of a row. `fromRow` does not compile until a new field of a tornado is listed here. */
export const COLUMNS = [
  'irregularId',
  'country',
  'name',
  'nearPlace',
  'timeZone',
  'zoneOffsetMs',
  'day',
  'minuteOfDay',
  'isTimeKnown',
  'durationMinutes',
  'rating',
  'isRatingEstimated',
  'isEndEstimated',
  'lengthKm',
  'widthM',
  'fatalities',
  'injuries',
  'propertyLoss',
  'source',
  'isPreliminary',
  'trackQuality',
  'shapeSource',
  'outbreakId',
  'isStartEstimated',
  'idOrdinal',
] as const;

export type Cells = Pick<Storable, (typeof COLUMNS)[number]>;

export interface Row {
  cells: Cells;
  /** A polyline of the recorded ends, then one of the track if there is one. */
  lines: string;
}

export function toRow(tornado: TrackedTornado): Row {
  const { id, startTimeMs, endTimeMs, start, end, trackGeo, ...facts } = tornado;
  const zoneOffsetMs = zoneRuleAt(startTimeMs, facts.timeZone).offsetMs;
  const day = Math.floor((startTimeMs + zoneOffsetMs) / DAY_MS);
  const ends = tornadoPath({ start, end, trackGeo: null });
  const idOrdinal = ordinalOf(id);
  return {
    cells: {
      idOrdinal,
      irregularId: id === tornadoId(tornado, idOrdinal) ? null : id,
      day,
      minuteOfDay: (startTimeMs + zoneOffsetMs - day * DAY_MS) / MINUTE_MS,
      zoneOffsetMs,
      durationMinutes: endTimeMs === null ? null : (endTimeMs - startTimeMs) / MINUTE_MS,
      ...facts,
    },
    lines: (trackGeo === null ? [ends] : [ends, trackGeo]).map(encodePath).join(SEPARATOR.track),
  };
}

export function fromRow({ cells, lines }: Row): TrackedTornado {
  const { idOrdinal, irregularId, day, minuteOfDay, zoneOffsetMs, durationMinutes, ...facts } = cells;
  const [ends = [], trackGeo = null] = lines.split(SEPARATOR.track).map(decodePath);
  const [start, end = null] = ends.map(toPoint);
  if (start === undefined) throw new Error('A row of the catalogue has no touchdown');
  const startTimeMs = day * DAY_MS + minuteOfDay * MINUTE_MS - zoneOffsetMs;
  return {
    id: irregularId ?? tornadoId({ country: facts.country, startTimeMs, start }, idOrdinal),
    startTimeMs,
    endTimeMs: durationMinutes === null ? null : startTimeMs + durationMinutes * MINUTE_MS,
    start,
    end,
    trackGeo,
    downloaded: false,
    ...facts,
  };
}
