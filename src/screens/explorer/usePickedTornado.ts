import { useState } from 'react';
import type { Matches } from '../../utils/tornadoes/catalogue/matches';
import { closestMatch, type ClosestMatch } from '../../utils/tornadoes/closestMatch';
import type { MapPress } from '../shared/map/protocol';

/** The track under the last tap on the map. A tap on none, or a new search, drops it. */
export function usePickedTornado(matches?: Matches): [ClosestMatch | null, (press: MapPress) => void] {
  const [picked, setPicked] = useState<{ among: Matches; match: ClosestMatch | null }>();

  function pick({ point, reachKm }: MapPress): void {
    if (matches)
      setPicked({ among: matches, match: closestMatch(matches, { centre: point, radiusKm: reachKm }) });
  }

  return [picked && picked.among === matches ? picked.match : null, pick];
}
