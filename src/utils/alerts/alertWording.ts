import { dayAndTime } from '../i18n/dayAndTime';
import { gapDistance } from '../i18n/gapDistance';
import type { Wording } from '../i18n/wording';
import { MINUTE_MS } from '../time/durations';
import type { Alert } from './alert';
import { isTornadoWarning } from './alertKind';
import type { NearbyWarning, TornadoThreat } from './alertSummary';
import { reflow } from './reflow';

/** The service calls a Tornado Emergency a Tornado Warning, and marks it only with a tag. */
export function gravestName({ t }: Wording, { tags, event }: Alert): string {
  return tags.includes('emergency') ? t('alerts:tag.emergency') : event;
}

export function nearbyTitle(wording: Wording, { alert, distanceKm }: NearbyWarning): string {
  const event = gravestName(wording, alert);
  if (distanceKm === null) return wording.t('alerts:nearby.titleUnplaced', { event });
  return wording.t('alerts:nearby.title', { event, distance: gapDistance(wording, distanceKm).text });
}

export function threatTitle(wording: Wording, threat: TornadoThreat): string {
  return threat.kind === 'nearby' ? nearbyTitle(wording, threat) : gravestName(wording, threat.alert);
}

export function untilText(wording: Wording, { expiresMs }: Alert, nowMs: number, timeZone: string): string {
  if (expiresMs === null) return wording.t('alerts:noEnd');
  return wording.t('alerts:until', { time: dayAndTime(wording, expiresMs, nowMs, timeZone) });
}

interface AlertTimes {
  issued: string | null;
  /** Null once the alert has begun. */
  starts: string | null;
  until: string;
}

export function alertTimes(wording: Wording, alert: Alert, nowMs: number, timeZone: string): AlertTimes {
  const phrase = (key: 'issued' | 'starts', timeMs: number | null): string | null =>
    timeMs === null
      ? null
      : wording.t(`alerts:${key}`, { time: dayAndTime(wording, timeMs, nowMs, timeZone) });
  const hasBegun = (alert.onsetMs ?? 0) < nowMs + MINUTE_MS;
  return {
    issued: phrase('issued', alert.issuedMs),
    starts: hasBegun ? null : phrase('starts', alert.onsetMs),
    until: untilText(wording, alert, nowMs, timeZone),
  };
}

/** The agency's safety advice. Canada's is somewhere in its text, and a tornado warning cannot go without. */
export function instructionOf({ t }: Wording, alert: Alert): string[] {
  return reflow(alert.instruction ?? (isTornadoWarning(alert) ? t('alerts:takeCover') : ''));
}

/** The issuing office, else its agency. */
export function senderOf({ t }: Wording, { sender, source }: Alert): string {
  return sender ?? t(`alerts:agency.${source}`);
}

/** Up to two areas, else the first and a count of the rest. */
export function areasInBrief({ t }: Wording, { areas }: Alert): string {
  const [first = '', second, ...rest] = areas.split('; ');
  if (second === undefined) return first;
  return rest.length === 0
    ? t('alerts:areas.two', { first, second })
    : t('alerts:areas.many', { first, count: rest.length + 1 });
}
