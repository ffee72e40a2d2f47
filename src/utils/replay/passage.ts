import { distanceKm } from '../geo/distance';
import { toPoint, toPosition, type Point, type Position } from '../geo/point';
import { lerp, ramp } from '../numbers/interpolation';
import type { TornadoEvent } from '../tornadoes/tornado';
import { tornadoPath } from '../tornadoes/tornadoPath';
import { groundTimeMs } from './groundTime';
import { progressAt, type Span } from './span';

/** A vertex of a path, and how far along the path it lies. */
export interface Waypoint extends Point {
  km: number;
}

/** One tornado's way over the ground, at a steady speed. Plain data, so it can cross to the map page. */
export interface Passage extends Span {
  /** A touchdown with no path on record has just the one. */
  waypoints: [Waypoint, ...Waypoint[]];
  /** Of the drawn path, which can differ from the recorded length. */
  lengthKm: number;
}

export function passageOf(event: TornadoEvent): Passage {
  const [first = event.start, ...rest] = tornadoPath(event).map(toPoint);
  let last = { ...first, km: 0 };
  const waypoints: Passage['waypoints'] = [last];
  for (const point of rest) {
    last = { ...point, km: last.km + distanceKm(last, point) };
    waypoints.push(last);
  }
  const startMs = event.startTimeMs;
  return { startMs, endMs: startMs + groundTimeMs(event), waypoints, lengthKm: last.km };
}

/** A distance beyond either end gives that end. */
export function pointAtKm({ waypoints }: Passage, km: number): Point {
  let [from] = waypoints;
  for (const to of waypoints) {
    if (to.km > Math.max(km, 0)) {
      const share = ramp(km, from.km, to.km);
      return { lat: lerp(from.lat, to.lat, share), lon: lerp(from.lon, to.lon, share) };
    }
    from = to;
  }
  return { lat: from.lat, lon: from.lon };
}

export function kmAtTime(passage: Passage, timeMs: number): number {
  return passage.lengthKm * progressAt(passage, timeMs);
}

export function pointAtTime(passage: Passage, timeMs: number): Point {
  return pointAtKm(passage, kmAtTime(passage, timeMs));
}

export function timeAtKm({ startMs, endMs, lengthKm }: Passage, km: number): number {
  return lengthKm === 0 ? startMs : lerp(startMs, endMs, ramp(km, 0, lengthKm));
}

/** From the touchdown to where the tornado is at a time. */
export function travelledPath(passage: Passage, timeMs: number): Position[] {
  const reachedKm = kmAtTime(passage, timeMs);
  return [...passage.waypoints.filter(({ km }) => km < reachedKm), pointAtKm(passage, reachedKm)].map(
    toPosition,
  );
}
