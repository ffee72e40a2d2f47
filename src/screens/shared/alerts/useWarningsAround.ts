import { useMemo } from 'react';
import {
  warningsAroundFeed,
  warningSearches,
  type WarningScope,
} from '../../../api/feeds/warningsAroundFeed';
import type { AlertMessage } from '../../../utils/alerts/alert';
import { joinAlertLists } from '../../../utils/alerts/alertReadings';
import type { Place } from '../../../utils/places/place';
import { useFeed, type LiveReading } from '../hooks/useFeed';

/** The warnings around a place, from both agencies near the border, as one reading. */
export function useWarningsAround(
  scope: WarningScope,
  place: Place | null,
  { isWanted = true, freshMs = warningsAroundFeed.freshMs } = {},
): LiveReading<AlertMessage[]> {
  const searches = useMemo(() => (place ? warningSearches(scope, place) : []), [scope, place]);
  const feed = { ...warningsAroundFeed, freshMs };
  const first = useFeed(feed, searches[0] ?? null, isWanted);
  const second = useFeed(feed, searches[1] ?? null, isWanted);
  return {
    state: useMemo(
      () => joinAlertLists([first.state, second.state].slice(0, searches.length)),
      [first.state, second.state, searches],
    ),
    isChecking: first.isChecking || second.isChecking,
    refresh: async () => void (await Promise.all([first.refresh(), second.refresh()])),
  };
}
