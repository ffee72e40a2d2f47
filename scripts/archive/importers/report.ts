import type { TornadoEvent } from '../../../src/utils/tornadoes/tornado';

/** A tornado as its agency reports it, before it has an id, a title and a zone. */
export interface Report extends Omit<
  TornadoEvent,
  'id' | 'name' | 'nearPlace' | 'timeZone' | 'outbreakId' | 'downloaded'
> {
  /** Postal code of the state or province of the touchdown. */
  region: string;
  /** Five-digit FIPS code of the U.S. county of the touchdown. */
  county: number | null;
  /** The agency's own name for the place. */
  place: string | null;
  narrative: string | null;
}

export interface IdentifiedReport extends Report {
  id: string;
}

/** What holds of a report unless its agency says more. */
export const PLAIN_REPORT = {
  isTimeKnown: true,
  endTimeMs: null,
  isRatingEstimated: false,
  isEndEstimated: false,
  propertyLoss: null,
  isPreliminary: false,
  trackQuality: 'endpoints',
  trackGeo: null,
  footprintGeo: null,
  shapeSource: null,
  county: null,
  place: null,
  narrative: null,
} satisfies Partial<Report>;
