import type { RiskCategory } from '../outlooks/outlook';
import type { ReportKind } from '../outlooks/stormReport';

/** The state of the air, in the same terms whichever model it came from. Null is unknown. */
export interface Air {
  /** Mixed-layer convective available potential energy, J/kg. */
  mlcape: number | null;
  /** Mixed-layer convective inhibition, J/kg: zero or less. */
  mlcin: number | null;
  /** Bulk shear from the ground to 6 km, m/s. */
  shear06Ms: number | null;
  /** Storm-relative helicity from the ground to 1 km, m²/s². */
  srh01: number | null;
  dewpointC: number | null;
  /** Cloud base (lifting condensation level) above the ground. */
  lclM: number | null;
}

/** A model's own sign of storms near the place. Each model gives some of these. */
export interface StormSigns {
  maxReflectivityDbz?: number;
  /** From 2 to 5 km, m²/s². */
  maxUpdraftHelicity?: number;
  thunderPct?: number | null;
}

export type ModelEnvironment = Air & StormSigns;

/** What forecasters have issued for the place and the hour. */
export interface OfficialSigns {
  outlookCategory: RiskCategory | null;
  /** Null where there is no outlook to read, as opposed to one with no area here. */
  tornadoProbabilityPct: number | null;
  discussion: 'severe' | 'other' | null;
  watch: 'tornado' | 'severe' | null;
}

export interface NearbyReport {
  kind: ReportKind;
  km: number;
  minutesAgo: number;
}

export interface Environment extends ModelEnvironment, OfficialSigns {
  /** Null where there is no source of reports, as opposed to no report. */
  reports: NearbyReport[] | null;
}
