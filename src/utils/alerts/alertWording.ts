import { dayAndTime } from '../i18n/dayAndTime';
import { gapDistance } from '../i18n/gapDistance';
import type { Wording } from '../i18n/wording';
import { MINUTE_MS } from '../time/durations';
import type { Alert } from './alert';
import { isTornadoWarning } from './alertKind';
import type { NearbyWarning, TornadoThreat } from './alertSummary';
import { reflow } from './reflow';

export function nearbyTitle(wording: Wording, { distanceKm }: NearbyWarning): string {
  if (distanceKm === null) return wording.t('alerts:nearby.titleUnplaced');
  return wording.t('alerts:nearby.title', { distance: gapDistance(wording, distanceKm).text });
}

export function threatTitle(wording: Wording, threat: TornadoThreat): string {
  if (threat.kind === 'nearby') return nearbyTitle(wording, threat);
  return threat.alert.tags.includes('emergency') ? wording.t('alerts:tag.emergency') : threat.alert.event;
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

/** Up to two areas, else the first and a count of the rest. */
export function areasInBrief({ t }: Wording, { areas }: Alert): string {
  const [first = '', second, ...rest] = areas.split('; ');
  if (second === undefined) return first;
  return rest.length === 0
    ? t('alerts:areas.two', { first, second })
    : t('alerts:areas.many', { first, count: rest.length + 1 });
}
