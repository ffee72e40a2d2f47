import { toPoint, toPosition, type Point } from '../../geo/point';
import { simplifyLine } from '../../geo/simplifyLine';
import { HOUR_MS } from '../../time/durations';
import type { TornadoEvent, TornadoRecord } from '../../tornadoes/tornado';
import { tornadoPath } from '../../tornadoes/tornadoPath';
import { groundTimeMs } from '../groundTime';
import type { Span } from '../span';

/** Until then the National Weather Service warned whole counties. */
const FIRST_POLYGONS_MS = Date.UTC(2007, 9, 1);

/** How long before touchdown, and after the end, warnings are looked for. */
export const SEARCH_MARGIN_MS = HOUR_MS;

/** A warning's corners are given only to the nearest kilometre or so. */
const LEG_TOLERANCE_M = 1000;

export interface Leg {
  from: Point;
  to: Point;
}

/** Where this is false, finding no polygon would not mean that there was no warning. */
export function hasPolygonsOnRecord({ country, startTimeMs, isTimeKnown }: TornadoRecord): boolean {
  return country === 'US' && isTimeKnown && startTimeMs >= FIRST_POLYGONS_MS;
}

export function searchSpan(event: TornadoRecord): Span {
  const { startTimeMs } = event;
  return {
    startMs: startTimeMs - SEARCH_MARGIN_MS,
    endMs: startTimeMs + groundTimeMs(event) + SEARCH_MARGIN_MS,
  };
}

/** The few straight legs that follow a path from its recorded touchdown. A bare touchdown is one leg of no length. */
export function searchLegs(event: TornadoEvent): Leg[] {
  const corners = simplifyLine([toPosition(event.start), ...tornadoPath(event)], LEG_TOLERANCE_M).map(
    toPoint,
  );
  return corners.flatMap((from, index) => corners.slice(index + 1, index + 2).map(to => ({ from, to })));
}
