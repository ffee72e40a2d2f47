import type { Wording } from '../../../utils/i18n/wording';
import type { RunningTotals } from '../../../utils/replay/outbreakProgress';
import type { Timeline } from '../../../utils/replay/timeline';
import { clockFigure } from '../player/clockFigure';
import type { PanelWords } from '../player/PlayerPanel';
import type { Player } from '../player/usePlayer';
import type { OutbreakOnHand } from './useOutbreak';

export function panelWords(
  wording: Wording,
  { outbreak, events, mainEvent }: OutbreakOnHand,
  { timeline, timeMs }: Player,
  { touchdowns }: RunningTotals,
): PanelWords {
  const { t, format } = wording;
  const { timeZone } = mainEvent;
  const endLabel = (atMs: number): string =>
    outbreak.startDate === outbreak.endDate
      ? format.time(atMs, timeZone)
      : format.date(atMs, timeZone, 'monthDay');
  return {
    clock: clockFigure(wording, timeMs, mainEvent),
    progress: {
      note: t('replay:outbreak.touchdowns'),
      value: format.number(touchdowns),
      unit: t('replay:outbreak.ofTotal', { total: format.number(events.length) }),
    },
    ends: [endLabel(timeline.startMs), endLabel(timeline.endMs)],
  };
}

export function outbreakNotes(
  { t }: Wording,
  { outbreak, events }: OutbreakOnHand,
  { spans }: Timeline,
): string[] {
  const untimed = events.filter(({ isTimeKnown }) => !isTimeKnown).length;
  return [
    events.length < outbreak.tornadoCount &&
      t('story:coverage.partialOutbreak', { count: events.length, total: outbreak.tornadoCount }),
    untimed > 0 && t('replay:note.untimed', { count: untimed }),
    spans.length > 1 && t('replay:note.quietSkipped'),
  ].filter(note => note !== false);
}
