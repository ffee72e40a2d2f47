import { distanceKm } from '../../utils/geo/distance';
import { dayAndTime } from '../../utils/i18n/dayAndTime';
import { joinFacts, type Wording } from '../../utils/i18n/wording';
import type { ReportKind, StormReport } from '../../utils/outlooks/stormReport';
import { mphToMetresPerSecond } from '../../utils/units/units';
import type { IconName } from '../shared/components/Icon';
import { tokens } from '../shared/theme/theme';
import type { ItemContext, StormItem } from './stormItem';
import { awayText } from './whereText';

const CM_PER_INCH = 2.54;

const LOOKS: Record<ReportKind, { icon: IconName; color: string }> = {
  tornado: { icon: 'weather-tornado', color: tokens.color.dark.danger },
  hail: { icon: 'weather-hail', color: tokens.color.dark.text },
  wind: { icon: 'weather-windy', color: tokens.alertSeverity.minor.textOnDark },
};

function sizeText({ windMph, hailInches }: StormReport, { t, format }: Wording): string | null {
  if (windMph !== null) return format.speed(mphToMetresPerSecond(windMph)).text;
  if (hailInches === null) return null;
  return format.isMetric
    ? t('stormMap:reports.centimeters', { size: format.number(hailInches * CM_PER_INCH, 1) })
    : t('stormMap:reports.inches', { size: format.number(hailInches, 2) });
}

function reportItem(report: StormReport, context: ItemContext): StormItem {
  const { id, kind, point, location, timeMs, comment } = report;
  const { wording, place, nowMs } = context;
  const { t } = wording;
  const { icon, color } = LOOKS[kind];
  return {
    id,
    icon,
    title: joinFacts(t(`stormMap:reports.kind.${kind}`), sizeText(report, wording)),
    facts: joinFacts(
      dayAndTime(wording, timeMs, nowMs, place.timeZone),
      location,
      awayText(wording, distanceKm(place, point)),
    ),
    paragraphs: [comment, t('stormMap:reports.preliminary')].filter(Boolean),
    marker: { id, point, look: 'report', color, letter: t(`stormMap:reports.letter.${kind}`) },
  };
}

/** Newest first. */
export function reportItems(reports: StormReport[], context: ItemContext): StormItem[] {
  return [...reports].sort((a, b) => b.timeMs - a.timeMs).map(report => reportItem(report, context));
}
