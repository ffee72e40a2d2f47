import { joinFacts, type Wording } from '../i18n/wording';
import type { Country } from '../places/place';
import type { DateRange } from '../time/typedDateRange';
import type { ArchiveManifest } from './archiveManifest';
import { FIRST_DAY, FIRST_YEAR, isNotableOnly, lastRecordDay, overlapsCanadianGap } from './recordCoverage';
import type { Outbreak } from './tornado';
import type { TornadoQuery } from './tornadoQuery';

/** What a search asked for, and what the archive could answer it from. */
export interface SearchScope {
  query: TornadoQuery;
  manifest: ArchiveManifest;
  /** Those that the search touches. */
  countries: readonly Country[];
  outbreak: Outbreak | undefined;
}

export interface SearchNote {
  title: string;
  detail: string;
}

/** Each reason why a search's total may be short. */
export function searchNotes(
  { t }: Wording,
  { query, manifest, countries, outbreak }: SearchScope,
): SearchNote[] {
  const notes: SearchNote[] = [];
  if (isNotableOnly(manifest)) {
    const detail = outbreak
      ? t('story:coverage.partialOutbreak', { count: outbreak.eventIds.length, total: outbreak.tornadoCount })
      : t('story:coverage.notableDetail');
    notes.push({ title: t('story:coverage.notableTitle'), detail });
  }
  if (
    countries.includes('CA') &&
    overlapsCanadianGap(outbreak ? { from: outbreak.startDate, to: outbreak.endDate } : query)
  ) {
    notes.push({ title: t('tornadoes:incomplete'), detail: t('story:coverage.canadianGaps') });
  }
  if (countries.includes('US') && (query.from ?? query.to ?? FIRST_DAY) < FIRST_DAY) {
    notes.push({
      title: t('story:coverage.earlyTitle', { year: FIRST_YEAR }),
      detail: t('story:coverage.earlyDetail'),
    });
  }
  if (countries.length === 0 && query.country === undefined) {
    notes.push({ title: t('story:coverage.outsideTitle'), detail: t('story:coverage.outsideDetail') });
  }
  return notes;
}

/** The part of the record that a search runs over. An outbreak leaves both ends open. */
export function searchedSpan({ query: { from, to }, manifest, countries, outbreak }: SearchScope): DateRange {
  if (outbreak) return {};
  const lastDay = countries
    .flatMap(country => lastRecordDay(manifest, country) ?? [])
    .sort()
    .at(-1);
  return {
    from: from && from > FIRST_DAY ? from : FIRST_DAY,
    to: lastDay && to && to < lastDay ? to : lastDay,
  };
}

/** The caption of a total: "Records end Aug 27, 2026". Empty where no record covers the search. */
export function recordsEnd({ t, format }: Wording, { manifest, countries }: SearchScope): string {
  if (isNotableOnly(manifest)) return t('story:coverage.notableTotal');
  const key = countries.length === 1 ? 'story:coverage.recordsEnd' : 'story:coverage.endIn';
  const ends = countries.map(country => {
    const day = lastRecordDay(manifest, country);
    return day && t(key, { date: format.day(day), country: t(`common:country.${country}`) });
  });
  return joinFacts(...ends);
}
