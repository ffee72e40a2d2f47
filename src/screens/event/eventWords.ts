import type { Share } from '../../api/ports';
import type { Point } from '../../utils/geo/point';
import { appLink } from '../../utils/glance/appLink';
import type { Translate } from '../../utils/i18n/createI18n';
import { joinFacts, type Wording } from '../../utils/i18n/wording';
import { recordedGroundTimeMs } from '../../utils/replay/groundTime';
import type { LeadTime } from '../../utils/replay/warnings/leadTime';
import type { Rating, RatingLevel } from '../../utils/tornadoes/rating';
import type { TornadoRecord } from '../../utils/tornadoes/tornado';
import { tornadoTitle } from '../../utils/tornadoes/tornadoWording';

/** The local clock times of the start and the end, each null unless it is on record. */
export function clockTimes(
  { format }: Wording,
  record: TornadoRecord,
): { start: string | null; end: string | null } {
  const { startTimeMs, isTimeKnown, timeZone } = record;
  const clockAfter = (elapsedMs: number | null): string | null =>
    isTimeKnown && elapsedMs !== null ? format.time(startTimeMs + elapsedMs, timeZone) : null;
  return { start: clockAfter(0), end: clockAfter(recordedGroundTimeMs(record)) };
}

/** "May 20, 2013 · 14:56–15:35 CDT" */
export function dateAndTime(wording: Wording, record: TornadoRecord): string {
  const { t, format } = wording;
  const { startTimeMs, timeZone } = record;
  const { start, end } = clockTimes(wording, record);
  const span = end === null ? start : `${start}–${end}`;
  return joinFacts(
    format.date(startTimeMs, timeZone),
    span === null ? t('event:timeUnknown') : `${span} ${format.zone(startTimeMs, timeZone)}`,
  );
}

export function endNames(t: Translate, record: TornadoRecord): { start: string; end: string } {
  return {
    start: t(record.isStartEstimated ? 'event:estimatedStart' : 'event:start'),
    end: t(record.isEndEstimated ? 'tornadoes:note.estimatedEnd' : 'event:end'),
  };
}

/** "35.284° N, 97.628° W" */
export function coordinates({ t, format }: Wording, { lat, lon }: Point): string {
  return [
    t(lat < 0 ? 'event:hemisphere.south' : 'event:hemisphere.north', {
      degrees: format.number(Math.abs(lat), 3),
    }),
    t(lon < 0 ? 'event:hemisphere.west' : 'event:hemisphere.east', {
      degrees: format.number(Math.abs(lon), 3),
    }),
  ].join(', ');
}

export function leadText(t: Translate, lead: LeadTime, form: 'headline' | 'town'): string {
  return lead.status === 'unwarned'
    ? t(`event:lead.${form}.unwarned`)
    : t(`event:lead.${form}.${lead.status}`, { minutes: lead.minutes });
}

export function shareContent({ t, format }: Wording, record: TornadoRecord): Parameters<Share['share']>[0] {
  const title = tornadoTitle(t, record);
  const date = format.date(record.startTimeMs, record.timeZone, 'long');
  return {
    title,
    message: t('event:shareMessage', { title, rating: record.rating, date }),
    url: appLink(['event', record.id]),
  };
}

/** A band's rating, on the scale that its tornado was rated on. */
export function bandRating({ rating }: TornadoRecord, level: RatingLevel | null): Rating {
  return level === null ? 'EFU' : `${rating.startsWith('F') ? 'F' : 'EF'}${level}`;
}
