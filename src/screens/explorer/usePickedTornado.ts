import { useState } from 'react';
import type { Matches } from '../../utils/tornadoes/catalogue/matches';
import { tappedMatch } from '../../utils/tornadoes/tappedMatch';
import type { MapPress } from '../shared/map/protocol';

/** The index of the match under the last tap on the map. A tap on none, or a new search, drops it. */
export function usePickedTornado(matches?: Matches): [number | undefined, (press: MapPress) => void] {
  const [picked, setPicked] = useState<{ among?: Matches; index?: number }>({});

  function pick({ point: centre, reachKm: radiusKm }: MapPress): void {
    setPicked({ among: matches, index: matches && tappedMatch(matches, { centre, radiusKm }) });
  }

  return [picked.among === matches ? picked.index : undefined, pick];
}
