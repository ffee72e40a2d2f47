import { memoize } from '../functions/memoize';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { zoneAbbreviation, zoneRuleAt } from '../time/zones';
import type { ZoneSpan } from '../time/zoneSpans';
import type { Translate } from './createI18n';

const DATE_STYLES = {
  /** Apr 27, 2011 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** April 27, 2011 */
  long: { year: 'numeric', month: 'long', day: 'numeric' },
  /** Apr 27 */
  monthDay: { month: 'short', day: 'numeric' },
  /** April 2011 */
  monthYear: { year: 'numeric', month: 'long' },
  /** April */
  month: { month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES | 'weekday';

/** Every instant is shown in the zone of its place or event, never in the device's. */
export interface TimeFormat {
  /** "2:56 pm" or "14:56", as the device has it. */
  time: (timeMs: number, timeZone: string) => string;
  /** "2:56 pm CDT" */
  zonedTime: (timeMs: number, timeZone: string) => string;
  /** "14:56" on every device. */
  time24: (timeMs: number, timeZone: string) => string;
  /** "2 pm" or "14:00" */
  hour: (timeMs: number, timeZone: string) => string;
  /** "CDT" */
  zone: (timeMs: number, timeZone: string) => string;
  date: (timeMs: number, timeZone: string, style?: DateStyle) => string;
  isSameDay: (timeMs: number, otherMs: number, timeZone: string) => boolean;
  /** A calendar day given as YYYY-MM-DD. */
  day: (isoDay: string, style?: DateStyle) => string;
  /** "39 min", "4 h 18 min" or "2 d 3 h", rounded up to the minute. */
  duration: (durationMs: number) => string;
}

const formatterFor = memoize(
  (style: keyof typeof DATE_STYLES) =>
    new Intl.DateTimeFormat('en-US', { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

function formatDate(wall: Date, style: DateStyle = 'medium'): string {
  // "Wed" is the only date on a card, so it does without `Intl`.
  if (style === 'weekday') return wall.toUTCString().slice(0, 3);
  return formatterFor(style).format(wall);
}

/** Within `zoneSpans` a time is told without `Intl`, whose tables a widget has no memory for. */
export function createTimeFormat(t: Translate, uses24HourClock: boolean, zoneSpans: ZoneSpan[]): TimeFormat {
  const spanAt = (timeMs: number, timeZone: string): ZoneSpan | undefined =>
    zoneSpans.find(span => span.timeZone === timeZone && span.fromMs <= timeMs && timeMs < span.toMs);

  /** A date whose UTC fields read what the clocks in the zone showed at that instant. */
  const wallClock = (timeMs: number, timeZone: string): Date =>
    new Date(timeMs + (spanAt(timeMs, timeZone) ?? zoneRuleAt(timeMs, timeZone)).offsetMs);

  const dayNumber = (timeMs: number, timeZone: string): number =>
    Math.floor(wallClock(timeMs, timeZone).getTime() / DAY_MS);

  const time24: TimeFormat['time24'] = (timeMs, timeZone) =>
    wallClock(timeMs, timeZone).toISOString().slice(11, 16);

  const zone: TimeFormat['zone'] = (timeMs, timeZone) =>
    spanAt(timeMs, timeZone)?.abbreviation ?? zoneAbbreviation(timeMs, timeZone);

  function clock(timeMs: number, timeZone: string, showsMinutes: boolean): string {
    const text = time24(timeMs, timeZone);
    if (uses24HourClock) return showsMinutes ? text : `${text.slice(0, 2)}:00`;
    const hour = Number(text.slice(0, 2));
    const time = `${hour % 12 || 12}${showsMinutes ? text.slice(2) : ''}`;
    return t(hour < 12 ? 'units:clock.am' : 'units:clock.pm', { time });
  }

  return {
    time: (timeMs, timeZone) => clock(timeMs, timeZone, true),
    zonedTime: (timeMs, timeZone) => `${clock(timeMs, timeZone, true)} ${zone(timeMs, timeZone)}`,
    time24,
    hour: (timeMs, timeZone) => clock(timeMs, timeZone, false),
    zone,
    date: (timeMs, timeZone, style) => formatDate(wallClock(timeMs, timeZone), style),
    isSameDay: (timeMs, otherMs, timeZone) => dayNumber(timeMs, timeZone) === dayNumber(otherMs, timeZone),
    day: (isoDay, style) => formatDate(new Date(isoDay), style),
    duration: durationMs => {
      const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours >= 48)
        return t('units:duration.daysHours', { days: Math.floor(hours / 24), hours: hours % 24 });
      if (hours === 0) return t('units:duration.minutes', { minutes });
      return minutes === 0
        ? t('units:duration.hours', { hours })
        : t('units:duration.hoursMinutes', { hours, minutes });
    },
  };
}
