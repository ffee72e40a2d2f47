import { useState } from 'react';
import { hasPastRadar } from '../../api/providers/radar/pastRadar';
import { SECOND_MS } from '../../utils/time/durations';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { useWording } from '../shared/hooks/useWording';
import { usePastRadar } from '../shared/map/usePastRadar';
import type { Player } from './player/usePlayer';

interface RadarToggle {
  isOffered: boolean;
  isOn: boolean;
  toggle: () => void;
  /** The time of the frame on show, or that it is missing. */
  notes: string[];
  mapProps: Pick<ReturnType<typeof usePastRadar>, 'radar' | 'onTileStatus'>;
}

/** Archived radar under a replay: off until asked for, and offered only where it is on record. */
export function useRadarToggle(
  event: TornadoRecord | null,
  { timeMs, isPlaying, playback }: Player,
): RadarToggle {
  const { t, format } = useWording();
  const [isOn, setIsOn] = useState(false);
  const isOffered = event !== null && hasPastRadar(event);
  const { frameTimeMs, isMissing, ...mapProps } = usePastRadar(
    isOffered && isOn ? timeMs : null,
    isPlaying ? playback.speed * SECOND_MS : 0,
  );
  const time = event && frameTimeMs !== null && format.time(frameTimeMs, event.timeZone);
  return {
    isOffered,
    isOn,
    toggle: () => setIsOn(!isOn),
    notes: time ? [t(isMissing ? 'replay:radar.missing' : 'replay:radar.frame', { time })] : [],
    mapProps,
  };
}
