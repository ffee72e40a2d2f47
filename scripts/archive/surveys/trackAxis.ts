import { rulerBetween } from '../../../src/utils/geo/distance';
import { toPosition, type Point, type Position } from '../../../src/utils/geo/point';

export interface AxisOffset {
  alongKm: number;
  /** To the right of the direction of travel. */
  acrossKm: number;
}

/** Measures positions along and across the straight line from a tornado's start to its end. */
export interface TrackAxis {
  lengthKm: number;
  offsetOf: (position: Position) => AxisOffset;
  positionAt: (offset: AxisOffset) => Position;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function trackAxis(start: Point, end: Point): TrackAxis {
  const ruler = rulerBetween(start, end);
  const origin = toPosition(start);
  const headingDeg = ruler.bearing(origin, toPosition(end));
  return {
    lengthKm: ruler.distance(origin, toPosition(end)),
    offsetOf: position => {
      const km = ruler.distance(origin, position);
      const angle = (ruler.bearing(origin, position) - headingDeg) * RADIANS_PER_DEGREE;
      return { alongKm: km * Math.cos(angle), acrossKm: km * Math.sin(angle) };
    },
    positionAt: ({ alongKm, acrossKm }) =>
      ruler.destination(ruler.destination(origin, alongKm, headingDeg), acrossKm, headingDeg + 90),
  };
}
