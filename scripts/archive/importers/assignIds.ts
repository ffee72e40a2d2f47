import { tornadoId } from '../../../src/utils/tornadoes/tornadoId';
import { groupBy } from '../grouping';
import type { IdentifiedReport, Report } from './report';

function facts({ rating, fatalities, injuries, lengthKm, widthM, start, end, site }: Report): string {
  return JSON.stringify([rating, fatalities, injuries, lengthKm, widthM, start, end, site]);
}

/** Ties are numbered by their facts, since the order of an agency's rows changes between editions. */
export function assignIds(reports: Report[]): IdentifiedReport[] {
  return [...groupBy(reports, tornadoId)].flatMap(([id, ties]) =>
    ties
      .sort((a, b) => Number(facts(a) < facts(b)) - Number(facts(a) > facts(b)))
      .map((report, at) => ({ id: at === 0 ? id : tornadoId(report, at + 1), ...report })),
  );
}
