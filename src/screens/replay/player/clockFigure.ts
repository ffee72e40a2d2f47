import type { Wording } from '../../../utils/i18n/wording';
import type { TornadoRecord } from '../../../utils/tornadoes/tornado';
import type { Figure } from './Readouts';

export const NO_FIGURE = '–';

/** A moment by the local clock of a tornado. One with no time on record shows only its day. */
export function clockFigure({ t, format }: Wording, timeMs: number, event: TornadoRecord): Figure {
  const { isTimeKnown, startTimeMs, timeZone } = event;
  const note = format.date(isTimeKnown ? timeMs : startTimeMs, timeZone, 'monthDay');
  if (!isTimeKnown) return { note, value: NO_FIGURE, unit: t('event:timeUnknown') };
  const [value = '', ...rest] = format.zonedTime(timeMs, timeZone).split(/\s/);
  return { note, value, unit: rest.join(' ') };
}
