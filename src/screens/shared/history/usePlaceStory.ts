import { useMemo } from 'react';
import { localDay } from '../../../utils/time/zones';
import { placeStory, type PlaceStory } from '../../../utils/tornadoes/placeStory';
import { useClockSelector } from '../hooks/useClockSelector';
import type { ArchiveSearch } from './useArchiveSearch';

/** Null for a search with no centre or no match. "On this day" turns over at the place's midnight. */
export function usePlaceStory(
  { matches, query: { near } }: ArchiveSearch,
  timeZone: string,
): PlaceStory | null {
  const today = useClockSelector(nowMs => localDay(nowMs, timeZone));
  return useMemo(() => (near ? placeStory(matches, near, today) : null), [matches, near, today]);
}
