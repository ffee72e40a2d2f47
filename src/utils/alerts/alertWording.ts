import { dayAndTime } from '../i18n/dayAndTime';
import type { Wording } from '../i18n/wording';
import { MINUTE_MS } from '../time/durations';
import type { Alert } from './alert';
import { isTornadoWarning } from './alertKind';
import type { NearbyWarning, TornadoThreat } from './alertSummary';
import { reflow } from './reflow';

export function nearbyTitle(wording: Wording, { distanceKm }: NearbyWarning): string {
  if (distanceKm === null) return wording.t('alerts:nearby.titleUnplaced');
  return wording.t('alerts:nearby.title', { distance: gapText(wording, distanceKm) });
}

/** A short gap keeps a decimal, and is never rounded to nothing. */
export function gapText({ format }: Wording, distanceKm: number): string {
  return format.distance(Math.max(distanceKm, 0.1), distanceKm < 2 ? 1 : 0).text;
}

export function threatTitle(wording: Wording, threat: TornadoThreat): string {
  if (threat.kind === 'nearby') return nearbyTitle(wording, threat);
  return threat.alert.tags.includes('emergency') ? wording.t('alerts:tag.emergency') : threat.alert.event;
}

export function untilText(wording: Wording, { expiresMs }: Alert, nowMs: number, timeZone: string): string {
  if (expiresMs === null) return wording.t('alerts:noEnd');
  return wording.t('alerts:until', { time: dayAndTime(wording, expiresMs, nowMs, timeZone) });
}

/** Null once the alert has begun. */
export function startsText(
  wording: Wording,
  { onsetMs }: Alert,
  nowMs: number,
  timeZone: string,
): string | null {
  if (onsetMs === null || onsetMs < nowMs + MINUTE_MS) return null;
  return wording.t('alerts:starts', { time: dayAndTime(wording, onsetMs, nowMs, timeZone) });
}

export function issuedText(
  wording: Wording,
  { issuedMs }: Alert,
  nowMs: number,
  timeZone: string,
): string | null {
  return issuedMs === null
    ? null
    : wording.t('alerts:issued', { time: dayAndTime(wording, issuedMs, nowMs, timeZone) });
}

/** The agency's safety advice. Canada's is somewhere in its text, and a tornado warning cannot go without. */
export function instructionOf({ t }: Wording, alert: Alert): string[] {
  return reflow(alert.instruction ?? (isTornadoWarning(alert) ? t('alerts:takeCover') : ''));
}

/** Up to two areas, else the first and a count of the rest. */
export function areasInBrief({ t }: Wording, { areas }: Alert): string {
  const [first = '', second, ...rest] = areas.split('; ');
  if (second === undefined) return first;
  return rest.length === 0
    ? t('alerts:areas.two', { first, second })
    : t('alerts:areas.many', { first, count: rest.length + 1 });
}
