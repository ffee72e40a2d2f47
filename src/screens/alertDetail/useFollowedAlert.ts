import { useState } from 'react';
import { alertAt, type Alert } from '../../utils/alerts/alert';
import { messagesOf } from '../../utils/alerts/alertReadings';
import type { Place } from '../../utils/places/place';
import { lastValue } from '../../utils/time/reading';
import type { LiveAlerts } from '../shared/alerts/useAlerts';
import { useLastExpiry } from '../shared/alerts/useLastExpiry';
import { useStormWarnings } from '../shared/alerts/useStormWarnings';

interface FollowedAlert {
  alert: Alert;
  /** What has become of the version that was asked for. */
  change: 'updated' | 'expired' | 'withdrawn' | null;
}

function latestVersion(listed: Alert[], id: string, lastSeen: Alert | undefined): Alert | undefined {
  return (
    listed.find(alert => alert.id === id) ??
    listed.find(alert => alert.seriesId === lastSeen?.seriesId) ??
    listed.find(alert => alert.replaces.includes(id))
  );
}

/** Follows an alert through its updates to its end. It may be the place's own, or one from the storm map. */
export function useFollowedAlert(
  id: string,
  place: Place,
  live: LiveAlerts,
): FollowedAlert | 'searching' | 'missing' {
  const [lastSeen, setLastSeen] = useState<Alert>();
  const { own } = live.readings;
  const local = latestVersion([...live.alerts, ...live.nearby.map(({ alert }) => alert)], id, lastSeen);
  const { state: region } = useStormWarnings(place, local === undefined && own.status !== 'loading');
  const listed = local ?? latestVersion(lastValue(region) ?? [], id, lastSeen);
  if (listed && listed !== lastSeen) setLastSeen(listed);

  const unlisted = lastSeen ?? messagesOf(own).find(message => message.id === id);
  const asOfMs = useLastExpiry(unlisted ? [unlisted] : []);

  if (listed) return { alert: listed, change: listed.id === id ? null : 'updated' };
  if (unlisted === undefined)
    return own.status === 'fresh' && region.status !== 'loading' ? 'missing' : 'searching';
  const alert = alertAt(unlisted, place.id, asOfMs);
  if (alert.status === 'expired') return { alert, change: 'expired' };
  const isRuledOut = own.status !== 'loading' && live.failure === null;
  return isRuledOut
    ? { alert: { ...alert, status: 'expired' }, change: 'withdrawn' }
    : { alert, change: null };
}
