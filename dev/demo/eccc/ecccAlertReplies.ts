import type { DemoWorld } from '../scenario';
import { demoAlerts, demoAlertsAt, type DemoAlert } from '../weather/demoAlerts';

const POINT_QUERY_MAX_DEG = 0.05;

function features(alert: DemoAlert): object[] {
  const name = alert.event.toLowerCase();
  return alert.areas.map((area, index) => ({
    type: 'Feature',
    id: `demo${alert.serial}_fea1-${index}`,
    geometry: alert.geometry,
    properties: {
      alert_type: name.split(' ').at(-1),
      alert_name_en: name,
      alert_text_en: [alert.instruction, alert.description].filter(Boolean).join('\n\n'),
      publication_datetime: alert.issuedAt,
      validity_datetime: alert.issuedAt,
      event_end_datetime: alert.endsAt,
      expiration_datetime: alert.endsAt,
      risk_colour_en: alert.severity[1],
      feature_name_en: area,
      status_en: 'issued',
    },
  }));
}

export function ecccAlertsReply(bbox: string, world: DemoWorld): object {
  const [west = 0, south = 0, east = 0, north = 0] = bbox.split(',').map(Number);
  const alerts =
    north - south < POINT_QUERY_MAX_DEG
      ? demoAlertsAt({ lat: (south + north) / 2, lon: (west + east) / 2 }, 'CA', world)
      : demoAlerts('CA', world);
  const all = alerts.flatMap(features);
  return { type: 'FeatureCollection', features: all, numberMatched: all.length, numberReturned: all.length };
}
