import { useMemo } from 'react';
import { alertsFeed } from '../../../api/feeds/alertsFeed';
import { joinAlertLists, messagesOf, type AlertReadings } from '../../../utils/alerts/alertReadings';
import { refreshIntervalMs } from '../../../utils/alerts/alertRefresh';
import { summarizeAlerts, type AlertSummary } from '../../../utils/alerts/alertSummary';
import type { Place } from '../../../utils/places/place';
import { useFeed } from '../hooks/useFeed';
import { useLastExpiry } from './useLastExpiry';
import { useWarningsAround } from './useWarningsAround';

export interface LiveAlerts extends AlertSummary {
  readings: AlertReadings;
  isChecking: boolean;
  refresh: () => Promise<void>;
}

/** A place's alerts and the tornado warnings near it, kept up to date. Each leaves the moment it expires. */
export function useAlerts(place: Place | null, isWanted = true): LiveAlerts {
  const here = useFeed(alertsFeed, place, isWanted);
  const own = useMemo(() => joinAlertLists([here.state]), [here.state]);
  const around = useWarningsAround('nearby', place, {
    isWanted,
    freshMs: refreshIntervalMs(messagesOf(own)),
  });
  const readings = useMemo(() => ({ own, nearby: around.state }), [own, around.state]);
  const asOfMs = useLastExpiry([own, around.state].flatMap(messagesOf));
  return {
    ...useMemo(
      () => (place ? summarizeAlerts(readings, place, asOfMs) : NOTHING_KNOWN),
      [readings, place, asOfMs],
    ),
    readings,
    isChecking: here.isChecking || around.isChecking,
    refresh: async () => void (await Promise.all([here.refresh(), around.refresh()])),
  };
}

const NOTHING_KNOWN: AlertSummary = {
  alerts: [],
  nearby: [],
  threat: null,
  isAllClear: false,
  failure: null,
  nearbyFailure: null,
};
