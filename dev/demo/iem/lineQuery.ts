import { isInsideArea } from '../../../src/utils/geo/area';
import { toPoint, type Polygon, type Position } from '../../../src/utils/geo/point';
import type { Span } from '../../../src/utils/replay/span';
import type { DemoReply } from '../scenario';
import type { WarningFeature } from './warningFeature';

export const LINE_PATH = '/api/1/nws/sbw_by_line.geojson';
export const TEXT_PATH = '/api/1/nwstext/';

/** An empty list would say that a real tornado had no warning. */
export const NO_RECORD: DemoReply = { status: 501, body: '"The stand-in has no record of this"' };

export interface LineQuery extends Span {
  from: Position;
  to: Position;
}

export function readLineQuery({ searchParams }: URL): LineQuery {
  const number = (name: string): number => Number(searchParams.get(name));
  const time = (name: string): number => Date.parse(String(searchParams.get(name)));
  return {
    from: [number('start_lon'), number('start_lat')],
    to: [number('end_lon'), number('end_lat')],
    startMs: time('begints'),
    endMs: time('endts'),
  };
}

/** Which side of the line from `a` to `b` a position lies on. */
function side(a: Position, b: Position, [lon, lat]: Position): number {
  return Math.sign((b[0] - a[0]) * (lat - a[1]) - (b[1] - a[1]) * (lon - a[0]));
}

function touches({ from, to }: LineQuery, area: Polygon[]): boolean {
  const crosses = (a: Position, b = a): boolean =>
    side(from, to, a) !== side(from, to, b) && side(a, b, from) !== side(a, b, to);
  return (
    isInsideArea(toPoint(from), area) ||
    area.flat().some(ring => ring.some((corner, index) => crosses(corner, ring[index + 1])))
  );
}

/** The rows that touch the line and overlap the time, both ends included. */
export function rowsOnLine(rows: WarningFeature[], query: LineQuery): WarningFeature[] {
  return rows.filter(
    ({ properties, geometry }) =>
      Date.parse(properties.polygon_begin) <= query.endMs &&
      Date.parse(properties.polygon_end) >= query.startMs &&
      touches(query, geometry.coordinates),
  );
}

export function lineReply(features: WarningFeature[]): DemoReply {
  return { status: 200, body: JSON.stringify({ type: 'FeatureCollection', features }) };
}
