import type { Alert } from '../../utils/alerts/alert';
import { isTornadoWarning } from '../../utils/alerts/alertKind';
import { untilText } from '../../utils/alerts/alertWording';
import { joinFacts } from '../../utils/i18n/wording';
import { warningLevel, type WarningTags } from '../../utils/replay/warnings/warningLevel';
import { warningArea } from '../shared/warnings/warningLooks';
import type { ItemContext, StormItem } from './stormItem';
import { whereText } from './whereText';

/** A warning in force has to stand out from the radar beneath it. */
const BOLDER = { width: 2.5, fillOpacity: 0.22 };

function tagsOf(alert: Alert): WarningTags {
  return {
    kind: isTornadoWarning(alert) ? 'tornado' : 'severe',
    pds: alert.tags.includes('pds'),
    emergency: alert.tags.includes('emergency'),
  };
}

export function warningItems(alerts: Alert[], { wording, place, nowMs }: ItemContext): StormItem[] {
  return alerts.map(alert => {
    const { id, polygon } = alert;
    const tags = tagsOf(alert);
    return {
      id,
      icon: tags.kind === 'tornado' ? 'weather-tornado' : 'weather-lightning',
      title: wording.t(`warnings:level.${warningLevel(tags)}`),
      facts: joinFacts(whereText(wording, polygon, place), untilText(wording, alert, nowMs, place.timeZone)),
      paragraphs: null,
      area: polygon ? { ...warningArea({ id, polygon, ...tags }, wording.t), ...BOLDER } : undefined,
    };
  });
}
