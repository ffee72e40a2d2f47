import { useEffect, useState } from 'react';

const FRAME_MS = 600;
const NEWEST_FRAME_MS = 2400;

/** Which frame of a loop to show. It starts on the newest, lingers there, and rests there when not playing. */
export function useRadarFrame(frameCount: number, isPlaying: boolean): number {
  const [steps, setSteps] = useState(0);
  const newest = frameCount - 1;
  const shown = isPlaying && frameCount > 0 ? (newest + steps) % frameCount : newest;

  useEffect(() => {
    if (!isPlaying || newest < 1) return undefined;
    const timer = setTimeout(
      () => setSteps(count => count + 1),
      shown === newest ? NEWEST_FRAME_MS : FRAME_MS,
    );
    return () => clearTimeout(timer);
  }, [isPlaying, shown, newest]);

  return shown;
}
