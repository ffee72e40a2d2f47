import { useState } from 'react';
import { PAST_RADAR_STEP_MS, pastRadarAddresses } from '../../../api/providers/radar/pastRadar';
import { floorToStep } from '../../../utils/time/durations';
import { useServices } from '../services';
import type { MapRadar, TileStatus } from './protocol';

interface PastRadar {
  /** Hand this and `onTileStatus` to the map. */
  radar: MapRadar | undefined;
  onTileStatus: (status: TileStatus) => void;
  frameTimeMs: number | null;
  /** No product has this frame, or none could be reached. */
  isMissing: boolean;
}

/**
 * The archived radar frame for a moment, with the next one loading behind it. Null shows none.
 * A fast clock, at `msPerSecond` of its own time, skips frames so that each has a second to load.
 */
export function usePastRadar(timeMs: number | null, msPerSecond: number): PastRadar {
  const { pastRadar } = useServices().tiles;
  const [status, onTileStatus] = useState<TileStatus>({});
  if (timeMs === null) return { radar: undefined, onTileStatus, frameTimeMs: null, isMissing: false };

  const isUsable = (address: string): boolean => status[address] !== 'failed';
  // Products that failed stay on the map, unseen, so that the page keeps trying them.
  const triedFor = (frameMs: number): string[] =>
    pastRadarAddresses(pastRadar, frameMs).filter((_, index, all) => !all.slice(0, index).some(isUsable));

  const stepMs = Math.max(1, Math.ceil(msPerSecond / PAST_RADAR_STEP_MS)) * PAST_RADAR_STEP_MS;
  const frameTimeMs = floorToStep(timeMs, stepMs);
  const current = triedFor(frameTimeMs);
  const shown = current.findIndex(isUsable);
  const frames = [...current, ...triedFor(frameTimeMs + stepMs)];
  return { radar: { ...pastRadar, frames, shown }, onTileStatus, frameTimeMs, isMissing: shown === -1 };
}
