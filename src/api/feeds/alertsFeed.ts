import type { AlertList } from '../../utils/alerts/alert';
import { nextCheckMs, ROUTINE_REFRESH_MS } from '../../utils/alerts/alertRefresh';
import type { Locality } from '../../utils/places/place';
import { DAY_MS } from '../../utils/time/durations';
import { fetchEcccAlertsAt } from '../providers/eccc/ecccAlerts';
import { fetchNwsAlertsAt } from '../providers/nws/nwsAlerts';
import type { Feed } from './feed';

export const ALERT_KEY_PREFIX = 'alerts/';

export const ALERT_SCHEDULE: Omit<Feed<never, AlertList>, 'key' | 'load'> = {
  freshMs: ROUTINE_REFRESH_MS,
  // A flood or winter warning can stay in force through days without a connection.
  keepMs: 7 * DAY_MS,
  revalidates: true,
  dueAtMs: ({ value, fetchedAtMs }) => nextCheckMs(value.messages, fetchedAtMs),
};

/** The alerts that a place's own agency lists for it. */
export const alertsFeed: Feed<Locality, AlertList> = {
  ...ALERT_SCHEDULE,
  key: ({ lat, lon }) => `${ALERT_KEY_PREFIX}${lat},${lon}`,
  load: (place, { transport, clock }) =>
    place.country === 'US' ? fetchNwsAlertsAt(transport, place, clock) : fetchEcccAlertsAt(transport, place),
};
