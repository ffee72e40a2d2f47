import * as v from 'valibot';
import type { Polygon, Position } from '../../utils/geo/point';

const isDegrees = (value: unknown, limit: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= limit;

const isPosition = (value: unknown): boolean =>
  Array.isArray(value) && isDegrees(value[0], 360) && isDegrees(value[1], 90);

/** Checked in place: a schema for each vertex of an outlook would cost a widget megabytes. */
const positions = v.custom<Position[]>(ring => Array.isArray(ring) && ring.every(isPosition));

/** Agencies do not always repeat the first vertex at the end. */
function closeRing(ring: Position[]): Position[] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

const polygon = v.pipe(v.array(v.pipe(positions, v.minLength(3), v.transform(closeRing))), v.minLength(1));

/** A GeoJSON Polygon or MultiPolygon, as a list of polygons. */
export const areaSchema: v.GenericSchema<unknown, Polygon[]> = v.pipe(
  v.variant('type', [
    v.object({ type: v.literal('Polygon'), coordinates: polygon }),
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(polygon) }),
  ]),
  v.transform(shape => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates)),
);

/** An ISO 8601 time as epoch milliseconds. It must carry its offset, or it would be read in the device's zone. */
export const instantSchema: v.GenericSchema<unknown, number> = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/),
  v.transform(text => Date.parse(text)),
  v.finite(),
);

/** Null in place of a value that is missing or odd, so that it does not cost the rest of the reply. */
export function orNull<T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T | null> {
  return v.fallback(v.nullable(schema), null);
}

/** Text that says something. */
export const wordsSchema: v.GenericSchema<unknown, string> = v.pipe(v.string(), v.trim(), v.nonEmpty());

export const wordsOrNull = orNull(wordsSchema);
export const instantOrNull = orNull(instantSchema);

export interface ReadList<T> {
  items: T[];
  unreadableCount: number;
}

/** Reads a list item by item, so that an odd one cannot hide the others. Throws if none can be read. */
export function readEach<T>(
  schema: v.GenericSchema<unknown, T>,
  list: unknown[],
  announcedCount = 0,
): ReadList<T> {
  const items = list
    .map(item => v.safeParse(schema, item))
    .flatMap(read => (read.success ? [read.output] : []));
  const unreadableCount = Math.max(list.length, announcedCount) - items.length;
  if (items.length === 0 && unreadableCount > 0) throw new TypeError('No item of the list could be read');
  return { items, unreadableCount };
}
