import type { Translate } from '../i18n/createI18n';
import type { Country } from '../places/place';
import { localDay } from '../time/zones';
import type { ArchiveManifest } from './archiveManifest';
import { TORNADO_SOURCES, type TornadoRecord, type TornadoSource } from './tornado';
import type { TornadoQuery } from './tornadoQuery';

export const FIRST_YEAR = 1950;
export const FIRST_DAY = `${FIRST_YEAR}-01-01`;

const SOURCES: Record<Country, TornadoSource[]> = { US: ['spc', 'ncei'], CA: ['eccc', 'ntp'] };

const CANADIAN_GAPS = [
  { first: '0000-01-01', last: '1979-12-31' },
  { first: '2010-01-01', last: '2016-12-31' },
];

/** True if the notable-tornado table stands in for any source, so that no total can be trusted. */
export function isNotableOnly({ missing }: ArchiveManifest): boolean {
  return TORNADO_SOURCES.some(source => missing.includes(source));
}

export function overlapsCanadianGap({ from, to }: Pick<TornadoQuery, 'from' | 'to'>): boolean {
  return CANADIAN_GAPS.some(({ first, last }) => (from ?? first) <= last && (to ?? last) >= first);
}

/** The day of the country's last tornado on record. Undefined if none of its sources could be had. */
export function lastRecordDay({ lastDay }: ArchiveManifest, country: Country): string | undefined {
  return SOURCES[country]
    .flatMap(source => lastDay[source] ?? [])
    .sort()
    .at(-1);
}

/** What a reader should know before trusting one record. */
export function recordNotes(t: Translate, record: TornadoRecord): string[] {
  const day = localDay(record.startTimeMs, record.timeZone);
  return [
    record.isPreliminary && t('tornadoes:note.preliminary'),
    record.end === null && record.trackQuality === 'endpoints' && t('tornadoes:note.touchdownOnly'),
    record.isStartEstimated && t('tornadoes:note.estimatedStart'),
    record.isEndEstimated && t('tornadoes:note.estimatedEnd'),
    record.country === 'CA' && overlapsCanadianGap({ from: day, to: day }) && t('tornadoes:incomplete'),
  ].filter(note => note !== false);
}
