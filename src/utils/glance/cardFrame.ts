import type { AlertSummary } from '../alerts/alertSummary';
import { joinFacts, type Wording } from '../i18n/wording';
import { placeLabel } from '../places/place';
import { bandOf } from '../potential/band';
import type { PotentialScore } from '../potential/potentialScore';
import { isNightAt } from '../weather/sunAndMoon';
import type { WeatherSnapshot } from '../weather/weatherSnapshot';
import { noPlaceAnswer, placeLink, type Asking } from './answer';
import { conditionSymbol } from './conditionSymbol';
import { frameAlert } from './frameAlert';
import type { GlanceFrame } from './glanceCard';

/** What may still be shown at a frame's time. */
interface FrameFacts {
  alerts: AlertSummary | null;
  weather: WeatherSnapshot | null;
  potential: PotentialScore | null;
  asOfMs: number;
  isStale: boolean;
}

/** The frame from before a place is chosen. Every other frame fills in its blanks. */
export function noPlaceFrame(from: number, wording: Wording): GlanceFrame {
  const { t } = wording;
  const { sentence, link } = noPlaceAnswer(wording);
  return {
    from,
    place: t('common:appName'),
    alert: null,
    alertDetail: null,
    alertLevel: null,
    temperature: null,
    condition: null,
    symbol: null,
    scoreLabel: t('potential:title'),
    score: null,
    scoreScale: t('potential:outOfTen'),
    band: null,
    bandLevel: null,
    note: t('glance:card.noPlace'),
    badge: null,
    badgeDetail: null,
    summary: t('glance:card.noPlace'),
    accessibilityLabel: sentence,
    link,
  };
}

function weatherFields(
  { tempC, symbol }: WeatherSnapshot,
  { place, nowMs, wording }: Asking,
): Partial<GlanceFrame> {
  return {
    temperature: tempC === null ? null : wording.format.temperature(tempC),
    condition: symbol && wording.t(`weather:condition.${symbol}`),
    symbol: symbol && conditionSymbol(symbol, isNightAt(place, nowMs)),
  };
}

function scoreFields({ score, calibrated }: PotentialScore, { t }: Wording): Partial<GlanceFrame> {
  const bandLevel = bandOf(score);
  const scoreLabel = t(calibrated ? 'potential:title' : 'glance:card.uncalibrated');
  return { scoreLabel, score: String(score), band: t(`potential:band.${bandLevel}`), bandLevel };
}

function ageFields(
  { weather, potential, asOfMs, isStale }: FrameFacts,
  { place, wording }: Asking,
): Pick<GlanceFrame, 'note' | 'badge'> {
  const { t, format } = wording;
  if (weather === null && potential === null) return { note: t('glance:card.noData'), badge: null };
  const time = format.zonedTime(asOfMs, place.timeZone);
  return isStale
    ? { note: t('glance:card.stale', { time }), badge: t('glance:card.badge.stale') }
    : { note: t('glance:card.updated', { time }), badge: null };
}

export function cardFrame(facts: FrameFacts, asking: Asking): GlanceFrame {
  const { place, nowMs, wording } = asking;
  const age = ageFields(facts, asking);
  const frame = {
    ...noPlaceFrame(nowMs, wording),
    ...age,
    ...(facts.weather && weatherFields(facts.weather, asking)),
    ...(facts.potential && scoreFields(facts.potential, wording)),
    ...(facts.alerts && frameAlert(facts.alerts, asking)),
  };
  const { alert, alertDetail, temperature, condition, scoreLabel, score, band, note } = frame;
  const spokenScore = score && band && wording.t('glance:card.spokenScore', { scoreLabel, score, band });
  const spoken = [alert, alertDetail, place.name, temperature, condition, spokenScore, note];
  return {
    ...frame,
    place: placeLabel(place),
    badgeDetail: alert && age.badge,
    summary: alert
      ? joinFacts(alert, age.badge)
      : joinFacts(age.badge, temperature, score && score + frame.scoreScale) || note,
    accessibilityLabel: spoken.filter(Boolean).join('. '),
    link: placeLink([alert === null ? 'home' : 'alerts'], place),
  };
}
