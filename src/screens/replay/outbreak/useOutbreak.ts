import { useCallback } from 'react';
import type { Outbreak, TornadoEvent } from '../../../utils/tornadoes/tornado';
import { useLoaded } from '../../shared/hooks/useLoaded';
import { useServices } from '../../shared/services';

export interface OutbreakOnHand {
  outbreak: Outbreak;
  events: TornadoEvent[];
  /** The deadliest. An outbreak can span time zones, and its clock keeps this one's. */
  mainEvent: TornadoEvent;
}

/** Null unless the id is an outbreak's with a tornado on hand, and undefined until that is known. */
export function useOutbreak(id: string): OutbreakOnHand | null | undefined {
  const { archive } = useServices();
  return useLoaded(
    useCallback(async () => {
      const outbreak = (await archive.outbreaks()).find(known => known.id === id.toLowerCase());
      if (outbreak === undefined) return null;
      const events = await archive.outbreakEvents(outbreak.id);
      const [mainEvent] = [...events].sort((a, b) => (b.fatalities ?? 0) - (a.fatalities ?? 0));
      return mainEvent ? { outbreak, events, mainEvent } : null;
    }, [archive, id]),
  );
}
