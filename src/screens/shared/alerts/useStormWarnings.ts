import { useMemo } from 'react';
import { activeAlerts } from '../../../utils/alerts/activeAlerts';
import type { Alert } from '../../../utils/alerts/alert';
import { messagesOf } from '../../../utils/alerts/alertReadings';
import type { Place } from '../../../utils/places/place';
import { mapValue } from '../../../utils/time/reading';
import type { LiveReading } from '../hooks/useFeed';
import { useLastExpiry } from './useLastExpiry';
import { useWarningsAround } from './useWarningsAround';

/** The tornado and severe thunderstorm warnings in force in a place's region, most urgent first. */
export function useStormWarnings(place: Place, isWanted = true): LiveReading<Alert[]> {
  const { state, ...controls } = useWarningsAround('stormMap', place, { isWanted });
  const asOfMs = useLastExpiry(messagesOf(state));
  return {
    ...controls,
    state: useMemo(
      () => mapValue(state, messages => activeAlerts(messages, place.id, asOfMs)),
      [state, place.id, asOfMs],
    ),
  };
}
