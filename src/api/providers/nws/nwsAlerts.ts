import * as v from 'valibot';
import type { AlertList } from '../../../utils/alerts/alert';
import type { Point } from '../../../utils/geo/point';
import type { Clock } from '../../ports';
import type { Transport } from '../../transport/transport';
import { readEach } from '../wireSchemas';
import { nwsAlertSchema, type NwsAlert } from './nwsAlertSchema';
import { fetchForPoint, NWS_ORIGIN, nwsPoint } from './nwsRequest';

export const NWS_ALERTS_URL = `${NWS_ORIGIN}/alerts/active`;

const REAL_ALERTS = 'status=actual&message_type=alert,update';

function standing(alerts: NwsAlert[]): NwsAlert[] {
  const actual = alerts.filter(alert => alert.isActual);
  const replacedIds = new Set(actual.flatMap(alert => alert.message.replaces));
  return actual.filter(alert => !alert.isEnding && !replacedIds.has(alert.message.id));
}

const replySchema = v.pipe(
  v.object({ features: v.array(v.unknown()) }),
  v.transform(({ features }) => readEach(nwsAlertSchema, features)),
  v.transform(({ items, unreadableCount }) => ({ alerts: standing(items), unreadableCount })),
);

/** The service can go on listing a lapsed message beside a successor that does not name it. */
function isLeftOver({ message, renewByMs }: NwsAlert, listed: NwsAlert[], nowMs: number): boolean {
  const isSuccessor = ({ message: other }: NwsAlert): boolean =>
    other.event === message.event && (other.issuedMs ?? 0) > (message.issuedMs ?? Infinity);
  return nowMs >= (renewByMs ?? Infinity) && listed.some(isSuccessor);
}

export async function fetchNwsAlertsAt(transport: Transport, point: Point, clock: Clock): Promise<AlertList> {
  const url = `${NWS_ALERTS_URL}?point=${nwsPoint(point)}&${REAL_ALERTS}`;
  const { alerts, unreadableCount } = await fetchForPoint(transport, url, replySchema);
  const shown = alerts.filter(alert => !isLeftOver(alert, alerts, clock.nowMs()));
  return { messages: shown.map(alert => alert.message), unreadableCount };
}

/** Every alert in the country with one of these names. The service has no search by distance. */
export async function fetchNwsAlertsNamed(transport: Transport, events: string[]): Promise<AlertList> {
  const url = `${NWS_ALERTS_URL}?${REAL_ALERTS}&event=${events.map(encodeURIComponent).join()}`;
  const { alerts, unreadableCount } = await transport.json(url, replySchema);
  return { messages: alerts.map(alert => alert.message), unreadableCount };
}
