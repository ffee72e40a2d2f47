import Papa from 'papaparse';
import type { Air } from '../../src/utils/potential/environment';

/** A sounding taken near a supercell, from the Sounding Analog Retrieval System. */
export interface Supercell {
  outcome: string;
  /** Those from before 1999 are all significant tornadoes, and flatter any method. */
  isModern: boolean;
  air: Air;
  /** The fixed-layer Significant Tornado Parameter. */
  stp: number;
}

type Row = Record<'mlcape' | 'shear06_ms' | 'srh01' | 'dewpoint_c' | 'stp_fixed', number> &
  Record<'mlcin' | 'sblcl_m', number | null> &
  Record<'era' | 'outcome', string>;

/** The cases that have a cloud base. */
export function readSupercells(csv: string): Supercell[] {
  const { data } = Papa.parse<Row>(csv, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return data.flatMap(row => {
    if (row.sblcl_m === null) return [];
    const air = {
      mlcape: row.mlcape,
      mlcin: row.mlcin ?? 0,
      shear06Ms: row.shear06_ms,
      srh01: row.srh01,
      dewpointC: row.dewpoint_c,
      lclM: row.sblcl_m,
    };
    return { outcome: row.outcome, isModern: row.era === 'modern', air, stp: row.stp_fixed };
  });
}
