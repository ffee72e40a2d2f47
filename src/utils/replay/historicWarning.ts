import type { Polygon } from '../geo/point';

/** One version of a past warning. A follow-up statement that redraws or upgrades it is another. */
export interface HistoricWarning {
  id: string;
  eventId: string;
  kind: 'tornado' | 'severe';
  /** This version is in force from `issuedMs` up to, but not at, `expiresMs`. */
  issuedMs: number;
  expiresMs: number;
  polygon: Polygon[];
  pds: boolean;
  emergency: boolean;
  /** Null until it is fetched, and where the archive has none. */
  text: string | null;
  archiveUrl: string;
}
