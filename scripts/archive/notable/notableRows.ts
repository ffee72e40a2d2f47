import * as v from 'valibot';
import { COUNTRIES } from '../../../src/utils/places/place';
import { SHAPE_SOURCES, TORNADO_SOURCES, TRACK_QUALITIES } from '../../../src/utils/tornadoes/tornado';
import { anyDegrees, latitude, level, longitude, rating } from '../importers/measures';
import { amount, count, orUnknown } from '../table/cells';

const text = v.pipe(v.string(), v.nonEmpty());
const day = v.pipe(v.string(), v.isoDate());
const instant = v.pipe(v.string(), v.endsWith('Z'), v.transform(Date.parse), v.finite());
const path = v.array(v.tuple([v.number(), v.number()]));

function words<Word>(word: v.GenericSchema<unknown, Word>): v.GenericSchema<string, Word[]> {
  return v.pipe(
    v.string(),
    v.transform((cell): unknown[] => cell.split(' ').filter(Boolean)),
    v.array(word),
  );
}

export const CAVEATS = [
  'time-unknown',
  'rating-estimated',
  'start-estimated',
  'end-estimated',
  'preliminary',
] as const;

export const tornadoRow = v.object({
  id: text,
  name: orUnknown(text),
  near: text,
  country: v.picklist(COUNTRIES),
  zone: text,
  start: instant,
  end: orUnknown(instant),
  rating,
  startLat: latitude,
  startLon: longitude,
  endLat: anyDegrees,
  endLon: anyDegrees,
  lengthKm: orUnknown(amount),
  widthM: orUnknown(amount),
  deaths: orUnknown(count),
  injuries: orUnknown(count),
  lossDollars: orUnknown(count),
  source: v.picklist(TORNADO_SOURCES),
  outbreak: orUnknown(text),
  caveats: words(v.picklist(CAVEATS)),
});

/** A showcase has a row for its track, and one for each band of its footprint. */
export const shapeRow = v.object({
  id: text,
  quality: v.picklist(TRACK_QUALITIES),
  source: v.picklist(SHAPE_SOURCES),
  level: orUnknown(level),
  track: orUnknown(v.pipe(v.string(), v.parseJson(), path)),
  band: orUnknown(v.pipe(v.string(), v.parseJson(), v.array(v.array(path)))),
});

export const outbreakRow = v.object({
  id: text,
  name: text,
  from: instant,
  to: instant,
  regions: words(v.string()),
  firstDay: day,
  lastDay: day,
  countries: words(v.picklist(COUNTRIES)),
  tornadoes: count,
  deaths: count,
  injuries: count,
  topRating: rating,
});
