import { dayAndTime } from '../i18n/dayAndTime';
import type { Wording } from '../i18n/wording';
import { RISK_CATEGORIES } from '../outlooks/outlook';
import type { PlaceRisk } from '../outlooks/riskAt';
import { assessPotential } from '../potential/assessPotential';
import { bandOf } from '../potential/band';
import type { Situation } from '../potential/potentialSources';
import { lastValue, type ReadingState } from '../time/reading';
import { threatSentence } from './alertsAnswer';
import { joinSentences, placeLink, type Answer, type Asking } from './answer';

/** Before dawn one outlook covers the night and another the day, and the higher risk is the one to say. */
function riskSentence(risks: PlaceRisk[], { place, wording: { t } }: Asking): string {
  const category = RISK_CATEGORIES.filter(level => risks.some(risk => risk.category === level)).at(-1);
  const percent = Math.max(...risks.map(risk => risk.probabilityPct));
  if (category === undefined && percent === 0) return t('glance:outlook.noRisk', { place: place.name });
  return t('glance:outlook.risk', {
    place: place.name,
    category: t(`outlooks:category.${category ?? 'none'}.title`),
    chance: percent === 0 ? t('glance:outlook.veryLow') : t('outlooks:percent', { percent }),
  });
}

function outlookSentences(reading: ReadingState<PlaceRisk[]>, asking: Asking): string {
  const { place, nowMs, wording } = asking;
  const risks = lastValue(reading)?.filter(risk => nowMs < risk.validToMs) ?? [];
  if (risks.length === 0) return wording.t('glance:outlook.failed', { place: place.name });
  const time = reading.status === 'stale' && dayAndTime(wording, reading.fetchedAtMs, nowMs, place.timeZone);
  return joinSentences(riskSentence(risks, asking), time && wording.t('glance:outlook.stale', { time }));
}

function scoreSentences(situation: Situation, wording: Wording): string {
  const { place, sources } = situation;
  const { t, format } = wording;
  const potential = assessPotential(situation, wording);
  if (potential === null) return t('glance:outlook.noScore', { place: place.name });
  const { score, computedAtMs, calibrated, isFloorUnchecked } = potential;
  return joinSentences(
    t(sources.model.status === 'stale' ? 'glance:outlook.scoreAsOf' : 'glance:outlook.score', {
      place: place.name,
      score,
      band: t(`potential:band.${bandOf(score)}`),
      time: format.zonedTime(computedAtMs, place.timeZone),
    }),
    isFloorUnchecked && t('glance:outlook.mayBeLow'),
    t(calibrated ? 'glance:outlook.informational' : 'glance:outlook.uncalibrated'),
  );
}

/** What is official comes first: a tornado watch or warning, then the outlook, and only then our score. */
export function outlookAnswer(situation: Situation, wording: Wording): Answer {
  const { place, sources, alerts, nowMs } = situation;
  const { t } = wording;
  const asking = { place, nowMs, wording };
  const hasFailed = (alerts.failure ?? alerts.nearbyFailure) !== null;
  const unchecked = alerts.failure ? 'glance:alerts.failed' : 'glance:alerts.nearbyFailed';
  const sentence = joinSentences(
    hasFailed && t(unchecked, { place: place.name }),
    alerts.threat && threatSentence(alerts.threat, asking),
    sources.risks ? outlookSentences(sources.risks, asking) : `${t('outlooks:contiguousOnly')}.`,
    scoreSentences(situation, wording),
    hasFailed && t('common:safety.followOfficial'),
  );
  return { sentence, link: placeLink([sources.risks ? 'outlooks' : 'potential'], place) };
}
