import type { Translate } from '../../../utils/i18n/createI18n';
import type { HistoricWarning } from '../../../utils/replay/historicWarning';
import { warningLevel, type WarningTags } from '../../../utils/replay/warnings/warningLevel';
import type { MapArea } from '../map/protocol';
import { tokens } from '../theme/theme';

const { severeThunderstorm: severe, tornado, pds, emergency } = tokens.warningPolygon;

export const WARNING_LOOKS = { severe, tornado, pds, emergency };

/** A warning as the map draws it. The two gravest levels carry their name, so that color is not the only sign. */
export function warningArea(
  warning: WarningTags & Pick<HistoricWarning, 'id' | 'polygon'>,
  t: Translate,
): MapArea {
  const level = warningLevel(warning);
  const { badge, onBadge, ...outline } = WARNING_LOOKS[level];
  const isNamed = level === 'pds' || level === 'emergency';
  return {
    id: warning.id,
    area: warning.polygon,
    fill: outline.stroke,
    ...outline,
    badge: isNamed ? { text: t(`warnings:short.${level}`), fill: badge, ink: onBadge } : undefined,
  };
}
