import type { TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import type { SourceFile } from '../table/sourceFile';

/** Where the agency says that the touchdown was. */
export interface Site {
  /** Postal code of the state or province. */
  region: string;
  /** Five-digit FIPS code of a U.S. county. */
  county?: number | null;
  name?: string;
}

/** A tornado as its agency reports it, before it has an id, a title and a zone. */
export interface Report extends Omit<
  TornadoEvent,
  'id' | 'name' | 'nearPlace' | 'timeZone' | 'outbreakId' | 'downloaded'
> {
  site: Site;
  narrative: string | null;
}

export interface IdentifiedReport extends Report {
  id: string;
}

/**
 * What holds of a report unless its agency says more. Spread it after another key: V8 builds an object
 * that starts with a spread and then grows about twenty times more slowly.
 */
export const PLAIN_REPORT = {
  isTimeKnown: true,
  endTimeMs: null,
  isRatingEstimated: false,
  isStartEstimated: false,
  isEndEstimated: false,
  propertyLoss: null,
  isPreliminary: false,
  trackQuality: 'endpoints',
  trackGeo: null,
  footprintGeo: null,
  shapeSource: null,
  narrative: null,
} satisfies Partial<Report>;

/** A catalogue with no tornado would pass for a country that had none. */
export function atLeastOne(reports: Report[], file: SourceFile): Report[] {
  if (reports.length === 0) throw new Error(`${file.name}: it holds no tornado`);
  return reports;
}
