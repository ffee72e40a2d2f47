import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { chooseCurrentLocation } from '../../../store/places/locationThunks';
import type { LocationProblem } from '../../../store/places/placesSlice';
import { useServices } from '../services';

interface CurrentLocation {
  isLocating: boolean;
  problem: LocationProblem | null;
  choose: () => void;
}

/** Behind a "use my location" control. Once it has said that location is off, it opens the system's settings. */
export function useCurrentLocation(onChosen?: () => void): CurrentLocation {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const [phase, setPhase] = useState<'untried' | 'locating' | 'tried'>('untried');
  const problem = useAppSelector(state => (phase === 'tried' ? state.places.locationProblem : null));

  async function choose(): Promise<void> {
    setPhase('locating');
    // Try even when it was off, since the user may have just turned it on.
    const isChosen = await dispatch(chooseCurrentLocation());
    setPhase('tried');
    if (isChosen) onChosen?.();
    else if (problem === 'denied') location.openSettings();
  }

  return { isLocating: phase === 'locating', problem, choose: () => void choose() };
}
