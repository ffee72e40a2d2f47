import { dayAndTime } from '../i18n/dayAndTime';
import type { Wording } from '../i18n/wording';
import type { Alert } from './alert';
import type { NearbyWarning, TornadoThreat } from './alertSummary';

export function nearbyTitle({ t, format }: Wording, { distanceKm }: NearbyWarning): string {
  if (distanceKm === null) return t('alerts:nearby.titleUnplaced');
  return t('alerts:nearby.title', { distance: gapText({ t, format }, distanceKm) });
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

/** The first two areas, and a count of the rest. */
export function areasInBrief({ t }: Wording, { areas }: Alert): string {
  const [first = '', second, ...rest] = areas.split('; ');
  if (second === undefined) return first;
  return rest.length === 0
    ? t('alerts:areas.two', { first, second })
    : t('alerts:areas.many', { first, second, count: rest.length });
}
