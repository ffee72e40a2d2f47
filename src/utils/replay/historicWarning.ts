import type { Polygon } from '../geo/point';

/** One version of a past warning. A follow-up statement that redraws or upgrades it is another. */
export interface HistoricWarning {
  id: string;
  eventId: string;
  kind: 'tornado' | 'severe';
  /** The forecast office's code, such as "PAH". */
  office: string;
  /** The office's count of such warnings that year. All versions of a warning share it. */
  number: number;
  /** The archive's key for this version's text. */
  productId: string | null;
  /** This version is in force from `issuedMs` up to, but not at, `expiresMs`. */
  issuedMs: number;
  expiresMs: number;
  polygon: Polygon[];
  /**
   * The warning's last update, where the archive gives it no duration although the warning ran on.
   * It follows this version, and has the warning's own expiry.
   */
  untimedUpdate?: { expiresMs: number; polygon: Polygon[] };
  pds: boolean;
  emergency: boolean;
  /** Only a download carries it, and not even that where the archive has none. */
  text: string | null;
  archiveUrl: string;
}
