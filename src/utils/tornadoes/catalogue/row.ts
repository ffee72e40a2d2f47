import { decodePath, encodePath } from '../../geo/pathCodec';
import { toPoint } from '../../geo/point';
import { DAY_MS, MINUTE_MS } from '../../time/durations';
import { zoneRuleAt } from '../../time/zones';
import type { TornadoEvent } from '../tornado';
import { tornadoId } from '../tornadoId';
import { tornadoPath } from '../tornadoPath';
import { SEPARATOR } from './layout';

/** All that a shard holds of a tornado. */
export type TrackedTornado = Omit<TornadoEvent, 'footprintGeo'>;

type Reworked = 'id' | 'startTimeMs' | 'endTimeMs' | 'start' | 'end' | 'trackGeo';

/** A tornado's value in each column. Times are local, so that filters and charts need no zone rules. */
export interface Cells extends Omit<TrackedTornado, Reworked> {
  /** Null where the id follows from the touchdown, as nearly all do. */
  irregularId: string | null;
  /** Days since 1970 on the local calendar. */
  day: number;
  minuteOfDay: number;
  zoneOffsetMs: number;
  durationMinutes: number | null;
}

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
  return {
    cells: {
      ...facts,
      irregularId: id === tornadoId(tornado) ? null : id,
      day,
      minuteOfDay: (startTimeMs + zoneOffsetMs - day * DAY_MS) / MINUTE_MS,
      zoneOffsetMs,
      durationMinutes: endTimeMs === null ? null : (endTimeMs - startTimeMs) / MINUTE_MS,
    },
    lines: (trackGeo === null ? [ends] : [ends, trackGeo]).map(encodePath).join(SEPARATOR.track),
  };
}

export function fromRow({ cells, lines }: Row): TrackedTornado {
  const { irregularId, day, minuteOfDay, zoneOffsetMs, durationMinutes, ...facts } = cells;
  const [ends = [], trackGeo = null] = lines.split(SEPARATOR.track).map(decodePath);
  const [start, end = null] = ends.map(toPoint);
  if (start === undefined) throw new Error('A row of the catalogue has no touchdown');
  const startTimeMs = day * DAY_MS + minuteOfDay * MINUTE_MS - zoneOffsetMs;
  return {
    ...facts,
    id: irregularId ?? tornadoId({ country: facts.country, startTimeMs, start }),
    startTimeMs,
    endTimeMs: durationMinutes === null ? null : startTimeMs + durationMinutes * MINUTE_MS,
    start,
    end,
    trackGeo,
  };
}
