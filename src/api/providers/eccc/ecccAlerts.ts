import { SEVERITIES, type AlertList, type AlertMessage } from '../../../utils/alerts/alert';
import { boundsAround } from '../../../utils/geo/bounds';
import type { Bounds, Point } from '../../../utils/geo/point';
import type { Transport } from '../../transport/transport';
import { ecccAlertSchema } from './ecccAlertSchema';
import { ECCC_COLLECTIONS_URL, fetchFeatures } from './ecccCollection';

export const ECCC_ALERTS_URL = `${ECCC_COLLECTIONS_URL}/weather-alerts/items`;

/** In effect a point, but one that forgives a position just off the shore. */
const POINT_MARGIN_DEG = 0.01;

const later = (a: number | null, b: number | null): number | null =>
  a === null || b === null ? (a ?? b) : Math.max(a, b);

/** Areas of one alert can differ in colour and in their end. The whole takes the graver and the later. */
function joinParts(a: AlertMessage, b: AlertMessage): AlertMessage {
  return {
    ...(SEVERITIES.indexOf(b.severity) < SEVERITIES.indexOf(a.severity) ? b : a),
    areas: [...new Set([...a.areas.split('; '), b.areas])].filter(Boolean).join('; '),
    polygon: a.polygon && b.polygon && [...a.polygon, ...b.polygon],
    expiresMs: later(a.expiresMs, b.expiresMs),
    lapsesMs: later(a.lapsesMs, b.lapsesMs),
  };
}

async function fetchAlertsTouching(transport: Transport, box: Bounds): Promise<AlertList> {
  const filter = `bbox=${box.map(degrees => Number(degrees.toFixed(3))).join()}`;
  const { items, unreadableCount } = await fetchFeatures(transport, ECCC_ALERTS_URL, filter, ecccAlertSchema);
  const byId = new Map<string, AlertMessage>();
  for (const { message } of items.filter(part => !part.hasEnded)) {
    const earlier = byId.get(message.id);
    byId.set(message.id, earlier ? joinParts(earlier, message) : message);
  }
  return { messages: [...byId.values()], unreadableCount };
}

export function fetchEcccAlertsAt(transport: Transport, { lat, lon }: Point): Promise<AlertList> {
  const margin = POINT_MARGIN_DEG;
  return fetchAlertsTouching(transport, [lon - margin, lat - margin, lon + margin, lat + margin]);
}

/** Every alert within `radiusKm`, and some beyond: the box is widened to whole tenths of a degree. */
export function fetchEcccAlertsAround(
  transport: Transport,
  point: Point,
  radiusKm: number,
): Promise<AlertList> {
  const [west, south, east, north] = boundsAround(point, radiusKm);
  const down = (degrees: number): number => Math.floor(degrees * 10) / 10;
  const up = (degrees: number): number => Math.ceil(degrees * 10) / 10;
  return fetchAlertsTouching(transport, [down(west), down(south), up(east), up(north)]);
}
