import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { radarFeed, radarServicesFor, type RadarLoop } from '../../api/feeds/radarFeed';
import { liveRadarAddress } from '../../api/providers/radar/liveRadar';
import type { Place } from '../../utils/places/place';
import { lastValue } from '../../utils/time/reading';
import { useFeed, type LiveReading } from '../shared/hooks/useFeed';
import { useReducedMotion } from '../shared/hooks/useReducedMotion';
import type { MapRadar, TileStatus } from '../shared/map/protocol';
import { useServices } from '../shared/services';
import { useRadarFrame } from './useRadarFrame';

export interface LiveRadar {
  reading: LiveReading<RadarLoop>;
  /** Hand this and `onTileStatus` to the map. */
  layer: MapRadar | undefined;
  onTileStatus: (status: TileStatus) => void;
  shown: number;
  frameStatus: TileStatus[string];
  isPlaying: boolean;
  togglePlaying: () => void;
}

export function useLiveRadar(place: Place): LiveRadar {
  const { liveRadar } = useServices().tiles;
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [isPlaying = !isMotionReduced, setIsPlaying] = useState<boolean>();
  const [status, setStatus] = useState<TileStatus>({});
  // NOAA can list its frames and still refuse their tiles to the map page.
  const [isMrmsRefused, setIsMrmsRefused] = useState(false);

  const services = radarServicesFor(place).filter(service => service !== 'mrms' || !isMrmsRefused);
  const reading = useFeed(radarFeed, services, isFocused);
  const loop = lastValue(reading.state);
  const frames = loop?.timesMs.map(timeMs => liveRadarAddress(liveRadar[loop.service], timeMs)) ?? [];
  const hasPicture = frames.some(frame => status[frame] === 'loaded');
  const shown = useRadarFrame(frames.length, isPlaying && isFocused && hasPicture);

  return {
    reading,
    layer: loop && { ...liveRadar[loop.service], frames, shown },
    onTileStatus(next) {
      setStatus(next);
      if (loop?.service === 'mrms' && frames.every(frame => next[frame] === 'failed')) setIsMrmsRefused(true);
    },
    shown,
    frameStatus: status[frames[shown] ?? ''],
    isPlaying,
    togglePlaying: () => setIsPlaying(!isPlaying),
  };
}
