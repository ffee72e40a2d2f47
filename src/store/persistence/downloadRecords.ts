import * as v from 'valibot';
import { COUNTRIES } from '../../utils/places/place';
import type { HistoricWarning } from '../../utils/replay/historicWarning';
import { RATING_LEVELS, ratingsAt } from '../../utils/tornadoes/rating';
import {
  SHAPE_SOURCES,
  TORNADO_SOURCES,
  TRACK_QUALITIES,
  type TornadoEvent,
  type TornadoRecord,
} from '../../utils/tornadoes/tornado';

/** All there is on one tornado. It needs neither a connection nor the bundled archive. */
export interface Download {
  event: TornadoEvent;
  narrative: string | null;
  /** With their texts. Null where polygons are not on record. */
  warnings: HistoricWarning[] | null;
  savedAtMs: number;
}

/** Enough to list a download without reading it. */
export interface DownloadSummary {
  record: TornadoRecord;
  sizeBytes: number;
  partCount: number;
}

const figure = v.nullable(v.number());
const words = v.nullable(v.string());
const point = v.object({ lat: v.number(), lon: v.number() });
const path = v.array(v.tuple([v.number(), v.number()]));
const area = v.array(v.array(path));

const recordSchema = v.object({
  id: v.string(),
  country: v.picklist(COUNTRIES),
  name: words,
  nearPlace: v.string(),
  timeZone: v.string(),
  startTimeMs: v.number(),
  isTimeKnown: v.boolean(),
  endTimeMs: figure,
  rating: v.picklist([...RATING_LEVELS, null].flatMap(ratingsAt)),
  isRatingEstimated: v.boolean(),
  start: point,
  isStartEstimated: v.optional(v.boolean(), false),
  end: v.nullable(point),
  isEndEstimated: v.boolean(),
  lengthKm: figure,
  widthM: figure,
  fatalities: figure,
  injuries: figure,
  propertyLoss: figure,
  source: v.picklist(TORNADO_SOURCES),
  isPreliminary: v.boolean(),
  trackQuality: v.picklist(TRACK_QUALITIES),
  outbreakId: words,
});

const warningSchema = v.object({
  id: v.string(),
  eventId: v.string(),
  kind: v.picklist(['tornado', 'severe']),
  office: v.string(),
  number: v.number(),
  productId: words,
  issuedMs: v.number(),
  expiresMs: v.number(),
  polygon: area,
  untimedUpdate: v.optional(v.object({ expiresMs: v.number(), polygon: area })),
  pds: v.boolean(),
  emergency: v.boolean(),
  text: words,
  archiveUrl: v.string(),
});

export const downloadSchema: v.GenericSchema<unknown, Download> = v.object({
  event: v.object({
    ...recordSchema.entries,
    trackGeo: v.nullable(path),
    footprintGeo: v.nullable(v.array(v.object({ level: v.nullable(v.picklist(RATING_LEVELS)), area }))),
    shapeSource: v.nullable(v.picklist(SHAPE_SOURCES)),
    downloaded: v.boolean(),
  }),
  narrative: words,
  warnings: v.nullable(v.array(warningSchema)),
  savedAtMs: v.number(),
});

export const summarySchema: v.GenericSchema<unknown, DownloadSummary> = v.object({
  record: recordSchema,
  sizeBytes: v.number(),
  partCount: v.number(),
});

/** The facts of a tornado without its shapes. */
export function recordOf(event: TornadoEvent): TornadoRecord {
  return v.parse(recordSchema, event);
}
