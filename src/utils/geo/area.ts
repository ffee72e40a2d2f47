import pointInPolygon from 'point-in-polygon-hao';
import { distanceToPathKm } from './distance';
import { toPosition, type Point, type Polygon } from './point';

/** A point on the edge counts as inside. */
export function isInsideArea(point: Point, area: Polygon[]): boolean {
  const position = toPosition(point);
  return area.some(polygon => pointInPolygon(position, polygon) !== false);
}

/** Zero inside the area, else the distance to its nearest edge. */
export function distanceToAreaKm(point: Point, area: Polygon[]): number {
  return isInsideArea(point, area) ? 0 : Math.min(...area.flat().map(ring => distanceToPathKm(point, ring)));
}
