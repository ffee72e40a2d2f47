import { playheadAt } from '../../../../../utils/replay/playback';
import { timeAtFraction, type Timeline } from '../../../../../utils/replay/timeline';
import type { Playback, ReplayScene } from '../../replayProtocol';

/** All that one frame is drawn from. Nothing carries over from the frame before, so scrubbing leaves no trace. */
export interface Moment extends ReplayScene {
  timeline: Timeline;
  fraction: number;
  timeMs: number;
  /** How long it takes to play this far. Turning the funnel by it keeps its pace the same at every speed. */
  watchedMs: number;
}

/** One thing that a replay draws. It is shown a moment before every frame. */
export type ReplayPart = (moment: Moment) => void;

export function currentMoment(scene: ReplayScene, timeline: Timeline, playback: Playback): Moment {
  const fraction = playheadAt(playback, timeline, Date.now());
  const watchedMs = (fraction * timeline.playMs) / playback.speed;
  return { ...scene, timeline, fraction, timeMs: timeAtFraction(timeline, fraction), watchedMs };
}
