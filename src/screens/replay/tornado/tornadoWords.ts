import type { Wording } from '../../../utils/i18n/wording';
import { ASSUMED_SPEED_KMH, recordedGroundTimeMs } from '../../../utils/replay/groundTime';
import { clockStepMs, type Timeline } from '../../../utils/replay/timeline';
import { SECOND_MS } from '../../../utils/time/durations';
import type { TornadoEvent } from '../../../utils/tornadoes/tornado';
import { tornadoPath } from '../../../utils/tornadoes/tornadoPath';
import { kmhToMetresPerSecond } from '../../../utils/units/units';
import { clockFigure, NO_FIGURE } from '../player/clockFigure';
import type { PanelWords } from '../player/PlayerPanel';

export function panelWords(
  wording: Wording,
  event: TornadoEvent,
  timeline: Timeline,
  timeMs: number,
): PanelWords {
  const { t, format } = wording;
  const { startMs, endMs, activeMs } = timeline;
  const stepMs = clockStepMs(timeline);
  const marked = (value: string): string =>
    recordedGroundTimeMs(event) === null ? t('replay:elapsed.estimate', { value }) : value;

  const note = t(`event:quality.${event.trackQuality}`);
  const total = marked(format.number(Math.floor(activeMs / stepMs)));
  const progress =
    activeMs === 0
      ? { note, value: NO_FIGURE, unit: t('replay:elapsed.unknown') }
      : {
          note,
          value: format.number(Math.floor((timeMs - startMs) / stepMs)),
          unit: t(stepMs === SECOND_MS ? 'replay:elapsed.seconds' : 'replay:elapsed.minutes', { total }),
        };

  return {
    clock: clockFigure(wording, timeMs, event),
    progress,
    ends: event.isTimeKnown
      ? [format.time(startMs, event.timeZone), marked(format.time(endMs, event.timeZone))]
      : [t('event:start'), t('event:end')],
  };
}

/** What the replay shows that the record does not hold. */
export function recordGaps({ t, format }: Wording, event: TornadoEvent): string[] {
  const hasPath = tornadoPath(event).length > 1;
  const speed = format.speed(kmhToMetresPerSecond(ASSUMED_SPEED_KMH)).text;
  return [
    !hasPath && t('replay:note.touchdownOnly'),
    event.isStartEstimated && t('replay:note.estimatedStart'),
    event.isEndEstimated && t('replay:note.estimatedEnd'),
    hasPath && recordedGroundTimeMs(event) === null && t('replay:note.assumedSpeed', { speed }),
  ].filter(note => note !== false);
}
