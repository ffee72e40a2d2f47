import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { clamp } from '../../../utils/numbers/interpolation';
import { openingSpeed, playheadAt, type Playback } from '../../../utils/replay/playback';
import { clockStepMs, timeAtFraction, type Timeline } from '../../../utils/replay/timeline';
import { subscribeToAppState } from '../../shared/hooks/useIsForeground';
import { useServices } from '../../shared/services';

const TICK_MS = 250;

interface PlayerState {
  /** Changes only when the user acts or the replay ends. */
  playback: Playback;
  /** Stays true while the playhead is held by a finger, or waits for the map. */
  isPlaying: boolean;
  /** Where the playhead was when the clock last changed. */
  fraction: number;
}

export interface Player extends PlayerState {
  timeline: Timeline;
  speeds: readonly number[];
  timeMs: number;
  play: () => void;
  pause: () => void;
  setSpeed: (speed: number) => void;
  /** Moves the playhead by a share of the timeline, from wherever it is by now. */
  skip: (share: number) => void;
  /** Keeps the playhead at a place until `release`. */
  hold: (fraction: number) => void;
  release: () => void;
}

interface Change {
  isPlaying?: boolean;
  speed?: number;
  move?: (playhead: number) => number;
  isHeld?: boolean;
}

/** Opens paused at `linkedFraction`, or else held at the start, to play on `release`. Pauses when out of sight. */
export function usePlayer(timeline: Timeline, speeds: readonly number[], linkedFraction?: number): Player {
  const { clock } = useServices();
  const navigation = useNavigation();
  const [state, setState] = useState<PlayerState>({
    playback: { fraction: linkedFraction ?? 0, sinceMs: null, speed: openingSpeed(timeline, speeds) },
    isPlaying: linkedFraction === undefined,
    fraction: linkedFraction ?? 0,
  });

  function change(to: Change): void {
    const nowMs = clock.nowMs();
    setState(({ playback, isPlaying: wasPlaying }) => {
      const { isPlaying = wasPlaying, speed = playback.speed } = to;
      const playhead = playheadAt(playback, timeline, nowMs);
      const fraction = clamp(to.move?.(playhead) ?? playhead, 0, 1);
      const sinceMs = isPlaying && !to.isHeld ? nowMs : null;
      return { playback: { fraction, sinceMs, speed }, isPlaying, fraction };
    });
  }
  const pause = (): void => change({ isPlaying: false });

  const tick = useEffectEvent(() => {
    const clockAt = (place: number): number =>
      Math.floor(timeAtFraction(timeline, place) / clockStepMs(timeline));
    const fraction = playheadAt(state.playback, timeline, clock.nowMs());
    if (fraction === 1) pause();
    else if (clockAt(fraction) !== clockAt(state.fraction))
      setState(latest => (latest.playback === state.playback ? { ...latest, fraction } : latest));
  });
  const isRunning = state.playback.sinceMs !== null;
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => tick(), TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  const leaveSight = useEffectEvent(pause);
  useEffect(() => navigation.addListener('blur', () => leaveSight()), [navigation]);
  useEffect(() => subscribeToAppState(() => AppState.currentState === 'background' && leaveSight()), []);

  return {
    ...state,
    timeline,
    speeds,
    timeMs: timeAtFraction(timeline, state.fraction),
    play: () => change({ isPlaying: true, move: playhead => (playhead === 1 ? 0 : playhead) }),
    pause,
    setSpeed: speed => change({ speed }),
    skip: share => change({ move: playhead => playhead + share }),
    hold: fraction => change({ move: () => fraction, isHeld: true }),
    release: () => change({}),
  };
}
