import CheapRuler from 'cheap-ruler';
import { toPosition, type Position } from '../../../src/utils/geo/point';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';
import { indexByStartTime } from '../grouping';
import type { Surveyable } from './surveyShape';

/** A survey's clock can be off by a zone and by a day. */
const CLOCK_SLACK_MS = 36 * HOUR_MS;
const SAME_TIME_MS = 30 * MINUTE_MS;
const MS_PER_KM_OF_DOUBT = 10 * MINUTE_MS;
const REACH_BEYOND_PATH_KM = 60;

export type FindTornadoes<Tornado> = (timeMs: number, position: Position) => Tornado[];

/** A quick, generous search for the tornadoes that a shape with this time and vertex could belong to. */
export function indexTornadoes<Tornado extends Surveyable>(tornadoes: Tornado[]): FindTornadoes<Tornado> {
  const startingIn = indexByStartTime(tornadoes);
  return (timeMs, position) => {
    const ruler = new CheapRuler(position[1]);
    return startingIn(timeMs - CLOCK_SLACK_MS, timeMs + CLOCK_SLACK_MS).filter(
      ({ start, lengthKm }) =>
        ruler.distance(toPosition(start), position) <= (lengthKm ?? 0) + REACH_BEYOND_PATH_KM,
    );
  };
}

export function clocksAgree({ startTimeMs }: Surveyable, timeMs: number): boolean {
  return Math.abs(startTimeMs - timeMs) <= SAME_TIME_MS;
}

/** Lower is likelier. The clock counts only up to a point, since one that is hours off is simply wrong. */
export function matchCost({ startTimeMs }: Surveyable, timeMs: number, gapKm: number): number {
  return gapKm + Math.min(Math.abs(startTimeMs - timeMs), SAME_TIME_MS) / MS_PER_KM_OF_DOUBT;
}
