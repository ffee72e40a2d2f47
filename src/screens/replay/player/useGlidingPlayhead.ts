import { useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { playheadAt, remainingPlayMs } from '../../../utils/replay/playback';
import { useServices } from '../../shared/services';
import type { Player } from './usePlayer';

/** The playhead as a value that moves every frame without a render. */
export function useGlidingPlayhead({ playback, timeline }: Player): SharedValue<number> {
  const { clock } = useServices();
  const playhead = useSharedValue(playback.fraction);

  useEffect(() => {
    const fraction = playheadAt(playback, timeline, clock.nowMs());
    playhead.set(fraction);
    if (playback.sinceMs === null) return;
    const duration = remainingPlayMs(timeline, fraction, playback.speed);
    // Under "reduce motion" Reanimated would jump to the end, and this tells the time.
    playhead.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [clock, playback, playhead, timeline]);

  return playhead;
}
