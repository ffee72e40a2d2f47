import { dayAndTime } from '../../utils/i18n/dayAndTime';
import { joinFacts } from '../../utils/i18n/wording';
import type { MesoscaleDiscussion } from '../../utils/outlooks/mesoscaleDiscussion';
import { tokens } from '../shared/theme/theme';
import type { ItemContext, StormItem } from './stormItem';
import { whereText } from './whereText';

function discussionItem(
  { number, area, expiresAtMs, text }: MesoscaleDiscussion,
  { wording, place, nowMs }: ItemContext,
): StormItem {
  const { t } = wording;
  const id = `discussion-${number}`;
  const { fill, onFill: ink, textOnDark: stroke } = tokens.alertSeverity.minor;
  const badge = { text: t('stormMap:discussions.badge', { number }), fill, ink };
  return {
    id,
    icon: 'text-box-outline',
    title: t('stormMap:discussions.one', { number }),
    facts: joinFacts(
      whereText(wording, area, place),
      t('alerts:until', { time: dayAndTime(wording, expiresAtMs, nowMs, place.timeZone) }),
    ),
    paragraphs: [text ?? t('stormMap:discussions.noText')],
    area: { id, area, fill, fillOpacity: 0.05, stroke, width: 1.25, badge },
  };
}

export function discussionItems(discussions: MesoscaleDiscussion[], context: ItemContext): StormItem[] {
  return discussions
    .filter(({ expiresAtMs }) => expiresAtMs > context.nowMs)
    .map(discussion => discussionItem(discussion, context));
}
