import type { Alert } from '../alerts/alert';
import { isTornadoWarning } from '../alerts/alertKind';
import type { AlertReadings } from '../alerts/alertReadings';
import {
  summarizeAlerts,
  type AlertSummary,
  type NearbyWarning,
  type TornadoThreat,
} from '../alerts/alertSummary';
import { gravestName } from '../alerts/alertWording';
import { dayAndTime } from '../i18n/dayAndTime';
import { gapDistance } from '../i18n/gapDistance';
import { fetchedOf } from '../time/reading';
import { joinSentences, placeLink, type Answer, type Asking } from './answer';

function endOf({ expiresMs }: Alert, { place, nowMs, wording }: Asking): string {
  return expiresMs === null
    ? wording.t('glance:alerts.noEnd')
    : dayAndTime(wording, expiresMs, nowMs, place.timeZone);
}

function alertSentence(alert: Alert, asking: Asking): string {
  const { place, wording } = asking;
  const event = gravestName(wording, alert);
  return joinSentences(
    wording.t('glance:alerts.here', { event, place: place.name, end: endOf(alert, asking) }),
    isTornadoWarning(alert) && wording.t('glance:alerts.takeCover'),
  );
}

function nearbySentence({ alert, distanceKm }: NearbyWarning, asking: Asking): string {
  const { place, wording } = asking;
  const facts = { event: gravestName(wording, alert), place: place.name, end: endOf(alert, asking) };
  return distanceKm === null
    ? wording.t('glance:alerts.nearbyUnplaced', facts)
    : wording.t('glance:alerts.nearby', { ...facts, distance: gapDistance(wording, distanceKm).spoken });
}

export function threatSentence(threat: TornadoThreat, asking: Asking): string {
  return threat.kind === 'nearby' ? nearbySentence(threat, asking) : alertSentence(threat.alert, asking);
}

function othersSentence(alerts: Alert[], { wording: { t } }: Asking): string | null {
  const names = [...new Set(alerts.map(alert => alert.event))];
  const last = names.pop();
  if (last === undefined) return null;
  const events = names.length === 0 ? last : t('glance:list', { others: names.join(', '), last });
  return t('glance:alerts.others', { events });
}

/** The most urgent alert in full and the rest by name. Only a tornado warning here comes before one nearby. */
function inForceSentences(
  { alerts: [first, ...others], nearby, threat }: AlertSummary,
  asking: Asking,
): string {
  const here = first && joinSentences(alertSentence(first, asking), othersSentence(others, asking));
  const around = joinSentences(...nearby.map(warning => nearbySentence(warning, asking)));
  return threat?.kind === 'nearby' ? joinSentences(around, here) : joinSentences(here, around);
}

/** `readings` must come from a forced check, or an earlier all-clear would be given as the present one. */
export function alertsAnswer(readings: AlertReadings, asking: Asking): Answer {
  const { place, nowMs, wording } = asking;
  const { t } = wording;
  const summary = summarizeAlerts(readings, place, nowMs);
  const { failure, nearbyFailure, isAllClear } = summary;
  const lastCheck = failure && fetchedOf(readings.own);
  const sentence = joinSentences(
    failure && t('glance:alerts.failed', { place: place.name }),
    inForceSentences(summary, asking) || (isAllClear && t('glance:alerts.none', { place: place.name })),
    lastCheck &&
      t('glance:alerts.lastCheck', {
        time: dayAndTime(wording, lastCheck.fetchedAtMs, nowMs, place.timeZone),
      }),
    !failure && nearbyFailure && t('glance:alerts.nearbyFailed', { place: place.name }),
    (failure ?? nearbyFailure) && t('common:safety.followOfficial'),
  );
  return { sentence, link: placeLink(['alerts'], place) };
}
