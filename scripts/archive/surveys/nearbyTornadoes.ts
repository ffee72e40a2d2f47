import CheapRuler from 'cheap-ruler';
import { toPosition, type Position } from '../../../src/utils/geo/point';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';
import type { Surveyable } from './surveyShape';

/** A survey's clock can be off by a zone and by a day. */
const CLOCK_SLACK_MS = 36 * HOUR_MS;
const SAME_TIME_MS = 30 * MINUTE_MS;
const MS_PER_KM_OF_DOUBT = 10 * MINUTE_MS;
const REACH_BEYOND_PATH_KM = 60;

export type FindTornadoes<Tornado> = (timeMs: number, position: Position) => Tornado[];

/** A quick, generous search for the tornadoes that a shape with this time and vertex could belong to. */
export function indexTornadoes<Tornado extends Surveyable>(tornadoes: Tornado[]): FindTornadoes<Tornado> {
  const dayOf = (timeMs: number): number => Math.floor(timeMs / DAY_MS);
  const byDay: Partial<Record<number, Tornado[]>> = {};
  for (const tornado of tornadoes) (byDay[dayOf(tornado.startTimeMs)] ??= []).push(tornado);

  return (timeMs, position) => {
    const ruler = new CheapRuler(position[1]);
    const isNear = ({ startTimeMs, start, lengthKm }: Tornado): boolean =>
      Math.abs(startTimeMs - timeMs) <= CLOCK_SLACK_MS &&
      ruler.distance(toPosition(start), position) <= (lengthKm ?? 0) + REACH_BEYOND_PATH_KM;
    return [-2, -1, 0, 1, 2].flatMap(offset => byDay[dayOf(timeMs) + offset]?.filter(isNear) ?? []);
  };
}

export function clocksAgree({ startTimeMs }: Surveyable, timeMs: number): boolean {
  return Math.abs(startTimeMs - timeMs) <= SAME_TIME_MS;
}

/** Lower is likelier. The clock counts only up to a point, since one that is hours off is simply wrong. */
export function matchCost({ startTimeMs }: Surveyable, timeMs: number, gapKm: number): number {
  return gapKm + Math.min(Math.abs(startTimeMs - timeMs), SAME_TIME_MS) / MS_PER_KM_OF_DOUBT;
}
