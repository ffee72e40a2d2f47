import { agenciesNear } from '../../utils/alerts/agenciesNear';
import type { AlertList } from '../../utils/alerts/alert';
import { NEARBY_KM } from '../../utils/alerts/alertReadings';
import { distanceToAreaKm } from '../../utils/geo/area';
import type { Point } from '../../utils/geo/point';
import type { Country, Locality } from '../../utils/places/place';
import { fetchEcccAlertsAround } from '../providers/eccc/ecccAlerts';
import { fetchNwsAlertsNamed } from '../providers/nws/nwsAlerts';
import { ALERT_KEY_PREFIX, ALERT_SCHEDULE } from './alertsFeed';
import type { Feed } from './feed';

const SCOPES = {
  nearby: { events: ['Tornado Warning'], radiusKm: NEARBY_KM },
  stormMap: { events: ['Tornado Warning', 'Severe Thunderstorm Warning'], radiusKm: 200 },
};

export type WarningScope = keyof typeof SCOPES;

/** One agency's part in a search, so that its failure cannot hide the other's warnings. */
interface WarningSearch {
  scope: WarningScope;
  agency: Country;
  point: Point;
}

/** One search, or two near the border. */
export function warningSearches(scope: WarningScope, place: Locality): WarningSearch[] {
  return agenciesNear(place, SCOPES[scope].radiusKm).map(agency => ({ scope, agency, point: place }));
}

export const warningsAroundFeed: Feed<WarningSearch, AlertList> = {
  ...ALERT_SCHEDULE,
  key: ({ scope, agency, point }) => `${ALERT_KEY_PREFIX}${scope}/${agency}/${point.lat},${point.lon}`,
  async load({ scope, agency, point }, { transport }) {
    const { events, radiusKm } = SCOPES[scope];
    const { messages, unreadableCount } = await (agency === 'US'
      ? fetchNwsAlertsNamed(transport, events)
      : fetchEcccAlertsAround(transport, point, radiusKm));
    const warnings = messages.filter(({ event }) => events.includes(event));
    const inReach = warnings.filter(({ polygon }) => polygon && distanceToAreaKm(point, polygon) <= radiusKm);
    const unplaced = warnings.filter(({ polygon }) => polygon === null);
    // Without its polygon, a Canadian warning is still known to touch the box. A U.S. one could be anywhere.
    return agency === 'US'
      ? { messages: inReach, unreadableCount: unreadableCount + unplaced.length }
      : { messages: [...inReach, ...unplaced], unreadableCount };
  },
};
