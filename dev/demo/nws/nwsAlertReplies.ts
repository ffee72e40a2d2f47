import type { DemoAlert } from '../weather/demoAlerts';

const VTEC_CODES: Record<string, string> = {
  'Tornado Warning': 'TO.W',
  'Tornado Watch': 'TO.A',
  'Severe Thunderstorm Warning': 'SV.W',
  'Wind Advisory': 'WI.Y',
};

/** "260506T2120Z" */
const vtecTime = (isoTime: string): string => `${isoTime.replace(/[-:]/g, '').slice(2, 13)}Z`;

function feature(alert: DemoAlert): object {
  const { event, serial, issuedAt, endsAt } = alert;
  const number = String(serial).padStart(4, '0');
  return {
    type: 'Feature',
    // The service outlines storm warnings only. Its other alerts go by zone.
    geometry: event.endsWith('Warning') ? alert.geometry : null,
    properties: {
      id: `urn:oid:2.49.0.1.840.0.demo.${number}.1`,
      areaDesc: alert.areas.join('; '),
      references: [],
      sent: issuedAt,
      effective: issuedAt,
      onset: issuedAt,
      expires: endsAt,
      ends: endsAt,
      status: 'Actual',
      messageType: 'Alert',
      severity: alert.severity[0],
      event,
      senderName: 'NWS Demo',
      headline: `${event} issued by NWS Demo`,
      description: alert.description,
      instruction: alert.instruction,
      parameters: {
        ...alert.parameters,
        VTEC: [`/O.NEW.KDEM.${VTEC_CODES[event]}.${number}.${vtecTime(issuedAt)}-${vtecTime(endsAt)}/`],
      },
    },
  };
}

export function nwsAlertsReply(alerts: DemoAlert[]): object {
  return { type: 'FeatureCollection', features: alerts.map(feature) };
}
