import type { TornadoEvent } from '../tornadoes/tornado';
import { passageOf, type Passage } from './passage';
import { fractionAtTime, timelineOf, type Timeline } from './timeline';

export interface OutbreakPassage extends Passage {
  event: TornadoEvent;
}

export interface RunningTotals {
  touchdowns: number;
  onGround: number;
  fatalities: number;
  injuries: number;
}

/** A tornado with no time on record has no place on the clock, so it is added whole at the very end. */
export function outbreakPassages(events: TornadoEvent[]): OutbreakPassage[] {
  const passages = events.map(event => ({ ...passageOf(event), event }));
  const timed = passages.filter(({ event }) => event.isTimeKnown);
  if (timed.length === 0) return passages;
  const { endMs } = timelineOf(timed);
  return passages.map(passage =>
    passage.event.isTimeKnown ? passage : { ...passage, startMs: endMs, endMs },
  );
}

/** The records do not say when along a path people were hurt, so casualties count once their tornado has ended. */
export function runningTotals(passages: OutbreakPassage[], timeMs: number): RunningTotals {
  const touchdowns = passages.filter(({ startMs }) => startMs <= timeMs).length;
  const ended = passages.filter(({ endMs }) => endMs <= timeMs);
  return {
    touchdowns,
    onGround: touchdowns - ended.length,
    fatalities: ended.reduce((sum, { event }) => sum + (event.fatalities ?? 0), 0),
    injuries: ended.reduce((sum, { event }) => sum + (event.injuries ?? 0), 0),
  };
}

/** The number of touchdowns in each of equal parts of the timeline. */
export function touchdownHistogram(passages: Passage[], timeline: Timeline, parts: number): number[] {
  const partOfEach = passages.map(({ startMs }) =>
    Math.min(parts - 1, Math.floor(fractionAtTime(timeline, startMs) * parts)),
  );
  return Array.from({ length: parts }, (_, part) => partOfEach.filter(other => other === part).length);
}
