import type { Wording } from '../i18n/wording';
import type { Locality } from '../places/place';
import { KM_PER_MILE, mphToMetresPerSecond } from '../units/units';
import { hasExpired, RISK_CATEGORIES, skipsTonight, type Intensity, type Outlook } from './outlook';
import { riskAt, type PlaceRisk } from './riskAt';

export interface RiskDescription {
  /** "Enhanced risk" */
  title: string;
  /** "Numerous severe storms possible near Moore" */
  meaning: string;
  /** Inside a hatched area: "Up to EF3 possible". */
  intensity?: string;
  /** The risk level: "3", "of 5". */
  figure: { value: string; unit: string } | null;
}

type Hazard = Exclude<Outlook['layer'], 'categorical'>;

const LOWEST_CONTOUR_PCT: Record<Hazard, number> = { tornado: 2, wind: 5, hail: 5, anySevere: 5 };
const REACH_KM = 25 * KM_PER_MILE;
const HURRICANE_FORCE_MPH = 74;

function describeCategory({ category }: PlaceRisk, place: string, { t }: Wording): RiskDescription {
  const level = category === null ? 0 : RISK_CATEGORIES.indexOf(category);
  return {
    title: t(`outlooks:category.${category ?? 'none'}.title`),
    meaning: t(`outlooks:category.${category ?? 'none'}.meaning`, { place }),
    figure: level === 0 ? null : { value: String(level), unit: t('outlooks:ofFive') },
  };
}

function describeChance(
  hazard: Hazard,
  { probabilityPct: percent, intensity }: PlaceRisk,
  place: string,
  wording: Wording,
): RiskDescription {
  const { t, format } = wording;
  const risk = t(`outlooks:hazard.${hazard}.risk`);
  return {
    title:
      percent === 0
        ? t('outlooks:chanceUnder', { percent: LOWEST_CONTOUR_PCT[hazard], risk })
        : t('outlooks:chance', { percent, risk }),
    meaning: t(`outlooks:hazard.${hazard}.meaning`, { place, reach: format.distance(REACH_KM).spoken }),
    ...(intensity && { intensity: describeIntensity(hazard, intensity, wording) }),
    figure: null,
  };
}

export function describeIntensity(hazard: Hazard, intensity: Intensity, { t, format }: Wording): string {
  const gust = format.speed(mphToMetresPerSecond(HURRICANE_FORCE_MPH)).text;
  return t(`outlooks:hazard.${hazard}.${intensity}`, { gust });
}

/** What an outlook means for a place. One that has run out states no risk, high or low. */
export function describeRisk(
  outlook: Outlook,
  place: Locality,
  nowMs: number,
  wording: Wording,
): RiskDescription {
  const { t } = wording;
  if (hasExpired(outlook, nowMs)) {
    const meaning = t('outlooks:expired.meaning', { place: place.name });
    return { title: t('outlooks:expired.title'), meaning, figure: null };
  }
  const risk = riskAt(outlook, place);
  return outlook.layer === 'categorical'
    ? describeCategory(risk, place.name, wording)
    : describeChance(outlook.layer, risk, place.name, wording);
}

/** A line for a map that could be misread without it. */
export function caveatOf(
  outlook: Outlook,
  timeZone: string,
  nowMs: number,
  { t, format }: Wording,
): string | null {
  if (outlook.layer === 'anySevere') return t('outlooks:dayThree');
  if (skipsTonight(outlook, nowMs)) {
    return t('outlooks:startsLater', { time: format.time(outlook.validFromMs, timeZone) });
  }
  return outlook.areas.length === 0 ? t('outlooks:noAreas') : null;
}
