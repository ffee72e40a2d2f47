import * as v from 'valibot';
import { SEVERITIES, type AlertMessage, type AlertTag } from '../../../utils/alerts/alert';
import { areaSchema, instantOrNull, orNull, wordsOrNull, wordsSchema } from '../wireSchemas';

/** A message, and what decides whether it is shown. */
export interface NwsAlert {
  message: AlertMessage;
  /** False for a test or an exercise. A status that cannot be read counts as actual. */
  isActual: boolean;
  /** It says that the alert is over, though it still bears the alert's name and severity. */
  isEnding: boolean;
  /** When the service meant to have replaced this message. The hazard may last longer. */
  renewByMs: number | null;
}

const keyword = v.pipe(v.string(), v.toLowerCase());
const parameter = v.fallback(v.array(v.string()), []);

const featureSchema = v.object({
  geometry: orNull(areaSchema),
  properties: v.object({
    id: wordsOrNull,
    event: wordsSchema,
    status: v.fallback(
      v.pipe(keyword, v.picklist(['actual', 'exercise', 'system', 'test', 'draft'])),
      'actual',
    ),
    messageType: v.fallback(keyword, 'alert'),
    severity: v.fallback(v.pipe(keyword, v.picklist(SEVERITIES)), 'unknown'),
    senderName: wordsOrNull,
    headline: wordsOrNull,
    description: wordsOrNull,
    instruction: wordsOrNull,
    areaDesc: wordsOrNull,
    sent: instantOrNull,
    effective: instantOrNull,
    onset: instantOrNull,
    expires: instantOrNull,
    ends: instantOrNull,
    references: v.fallback(v.array(v.object({ identifier: v.string() })), []),
    parameters: orNull(
      v.object({ VTEC: parameter, tornadoDamageThreat: parameter, tornadoDetection: parameter }),
    ),
  }),
});

/** Each tag under the word that the service uses for it, gravest first. */
const TAGS: [AlertTag, string][] = [
  ['emergency', 'CATASTROPHIC'],
  ['pds', 'CONSIDERABLE'],
  ['observed', 'OBSERVED'],
  ['radar', 'RADAR INDICATED'],
  ['possible', 'POSSIBLE'],
  ['catastrophic', 'CATASTROPHIC'],
  ['considerable', 'CONSIDERABLE'],
];

// A VTEC code reads "/O.CON.KMFL.TO.W.0003.…/": the action, then what names the alert through its updates.
const VTEC_ENDING = /^\/\w\.(CAN|EXP|UPG)\./;
const VTEC_SERIES = /\w{4}\.\w\w\.\w\.\d{4}/;

function toAlert({ geometry, properties: wire }: v.InferOutput<typeof featureSchema>): NwsAlert {
  const { VTEC = [], tornadoDamageThreat = [], tornadoDetection = [] } = wire.parameters ?? {};
  const tagWords = [...tornadoDamageThreat, ...tornadoDetection].map(word => word.toUpperCase());
  const liveCode = VTEC.find(code => !VTEC_ENDING.test(code));
  const id = wire.id ?? [wire.event, wire.sent].join('-');
  return {
    isActual: wire.status === 'actual',
    isEnding: wire.messageType === 'cancel' || (VTEC.length > 0 && liveCode === undefined),
    renewByMs: wire.expires,
    message: {
      id,
      seriesId: liveCode?.match(VTEC_SERIES)?.[0] ?? id,
      replaces: wire.references.map(({ identifier }) => identifier).filter(other => other !== id),
      source: 'US',
      sender: wire.senderName,
      event: wire.event,
      severity: wire.severity,
      tags: TAGS.filter(([, word]) => tagWords.includes(word)).map(([tag]) => tag),
      headline: wire.headline ?? wire.event,
      description: wire.description ?? '',
      instruction: wire.instruction,
      areas: wire.areaDesc ?? '',
      polygon: geometry?.length ? geometry : null,
      issuedMs: wire.sent ?? wire.effective,
      onsetMs: wire.onset ?? wire.effective,
      expiresMs: wire.ends ?? wire.expires,
      lapsesMs: null,
    },
  };
}

export const nwsAlertSchema = v.pipe(featureSchema, v.transform(toAlert));
