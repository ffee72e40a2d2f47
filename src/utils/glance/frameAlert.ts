import type { AlertSummary } from '../alerts/alertSummary';
import { threatTitle, untilText } from '../alerts/alertWording';
import { joinFacts } from '../i18n/wording';
import type { Asking } from './answer';
import type { GlanceFrame } from './glanceCard';

type FrameAlert = Pick<GlanceFrame, 'alert' | 'alertDetail' | 'alertLevel' | 'badge'>;

/** The strip at the top of a card. With nothing to report there is none, since a card never gives an all-clear. */
export function frameAlert(
  { threat, failure, nearbyFailure }: AlertSummary,
  { place, nowMs, wording }: Asking,
): FrameAlert | null {
  const { t } = wording;
  const cause = failure ?? nearbyFailure;
  const unchecked = t(failure ? 'alerts:notChecked' : 'alerts:nearby.notChecked');
  if (threat === null) {
    if (cause === null) return null;
    const alertDetail = t(`common:failure.${cause.kind}`);
    return {
      alert: unchecked,
      alertDetail,
      alertLevel: 'unchecked',
      badge: t('glance:card.badge.unchecked'),
    };
  }
  const isWatch = threat.kind === 'watch';
  const until = untilText(wording, threat.alert, nowMs, place.timeZone);
  return {
    alert: threatTitle(wording, threat),
    // Under a watch, that a warning may have been missed matters more than when the watch ends.
    alertDetail: isWatch && cause ? unchecked : joinFacts(until, cause && unchecked),
    alertLevel: isWatch ? 'watch' : 'warning',
    badge: t(`glance:card.badge.${threat.kind}`),
  };
}
