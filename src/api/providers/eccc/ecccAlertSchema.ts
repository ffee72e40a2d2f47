import * as v from 'valibot';
import type { AlertMessage, Severity } from '../../../utils/alerts/alert';
import { areaSchema, instantOrNull, orNull, wordsOrNull, wordsSchema } from '../wireSchemas';

/** One area's part of an alert. */
interface EcccAlertPart {
  message: AlertMessage;
  /** An ended part stays listed for hours, with its end times still ahead. */
  hasEnded: boolean;
}

const keyword = orNull(v.pipe(wordsSchema, v.toLowerCase()));

const featureSchema = v.object({
  id: wordsOrNull,
  geometry: orNull(areaSchema),
  properties: v.object({
    id: wordsOrNull,
    alert_name_en: wordsSchema,
    alert_code: wordsOrNull,
    alert_type: keyword,
    alert_text_en: wordsOrNull,
    status_en: keyword,
    risk_colour_en: keyword,
    feature_name_en: wordsOrNull,
    publication_datetime: instantOrNull,
    validity_datetime: instantOrNull,
    event_end_datetime: instantOrNull,
    expiration_datetime: instantOrNull,
  }),
});

type Feature = v.InferOutput<typeof featureSchema>;

const SEVERITY_BY_COLOUR = new Map<string, Severity>([
  ['red', 'extreme'],
  ['orange', 'severe'],
  ['yellow', 'moderate'],
]);

function severityOf({ risk_colour_en: colour, alert_type: type }: Feature['properties']): Severity {
  if (colour === null) return type === 'statement' ? 'minor' : 'unknown';
  return SEVERITY_BY_COLOUR.get(colour) ?? 'unknown';
}

const capitalize = (text: string): string => text.replace(/(^|\s)\S/g, start => start.toUpperCase());

function toPart({ id: featureId, geometry, properties: wire }: Feature): EcccAlertPart {
  const event = wire.alert_code === 'TRW' ? 'Tornado Warning' : capitalize(wire.alert_name_en);
  // What follows the "_" names the area, or is a UUID that changes with every request.
  const id = (featureId ?? wire.id ?? event).replace(/_.*/, '');
  return {
    hasEnded: wire.status_en === 'ended' || wire.status_en === 'cancelled',
    message: {
      id,
      seriesId: id,
      replaces: [],
      source: 'CA',
      sender: null,
      event,
      severity: severityOf(wire),
      tags: [],
      headline: wire.risk_colour_en === null ? event : `${capitalize(wire.risk_colour_en)} ${event}`,
      description: wire.alert_text_en ?? '',
      instruction: null,
      areas: wire.feature_name_en ?? '',
      polygon: geometry,
      issuedMs: wire.publication_datetime,
      onsetMs: wire.validity_datetime,
      expiresMs: wire.event_end_datetime,
      lapsesMs: wire.expiration_datetime,
    },
  };
}

export const ecccAlertSchema = v.pipe(featureSchema, v.transform(toPart));
