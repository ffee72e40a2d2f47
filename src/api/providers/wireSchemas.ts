import * as v from 'valibot';
import type { Polygon, Position } from '../../utils/geo/point';

const degrees = (limit: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

const position = v.tuple([degrees(360), degrees(90)]);

/** Agencies do not always repeat the first vertex at the end. */
function closeRing(ring: Position[]): Position[] {
  return String(ring[0]) === String(ring.at(-1)) ? ring : [...ring, ...ring.slice(0, 1)];
}

const polygon = v.pipe(
  v.array(v.pipe(v.array(position), v.minLength(3), v.transform(closeRing))),
  v.minLength(1),
);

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
