import type { Point } from '../../../utils/geo/point';
import { SRH01_PER_SRH03 } from '../../../utils/potential/airFrom';
import type { Air } from '../../../utils/potential/environment';
import type { GribField } from './gribFields';
import { isInHrrrDomain } from './hrrrDomain';

export type NomadsModelName = 'hrrr' | 'gfs';

export interface NomadsModel {
  address: string;
  runEveryHours: number;
  /** How long after its time a run is normally out. */
  delayHours: number;
  covers: (point: Point) => boolean;
  /** For a run on a day (YYYYMMDD) at an hour (HH). */
  path: (day: string, hour: string, leadHours: string) => { dir: string; file: string };
  variables: string[];
  levels: string[];
  /** Half the height and width of the box around a place, in degrees. */
  reach: Point;
  hasUpdraftHelicity: boolean;
  winds: (cell: (field: GribField) => number) => Pick<Air, 'shear06Ms' | 'srh01'>;
}

/** The 500 mb level is a little under 6 km up. */
const SHEAR06_PER_SHEAR_TO_500MB = 1.06;

export const NOMADS_MODELS: Record<NomadsModelName, NomadsModel> = {
  hrrr: {
    address: 'https://nomads.ncep.noaa.gov/cgi-bin/filter_hrrr_2d.pl',
    runEveryHours: 1,
    delayHours: 2,
    covers: isInHrrrDomain,
    path: (day, hour, lead) => ({
      dir: `/hrrr.${day}/conus`,
      file: `hrrr.t${hour}z.wrfsfcf${lead.padStart(2, '0')}.grib2`,
    }),
    variables: ['CAPE', 'CIN', 'HLCY', 'VUCSH', 'VVCSH', 'TMP', 'DPT', 'REFC', 'MXUPHL'],
    levels: [
      '90-0_mb_above_ground',
      '1000-0_m_above_ground',
      '0-6000_m_above_ground',
      '2_m_above_ground',
      'entire_atmosphere',
      '5000-2000_m_above_ground',
    ],
    reach: { lat: 0.25, lon: 0.35 },
    hasUpdraftHelicity: true,
    winds: cell => ({ shear06Ms: Math.hypot(cell('shearU'), cell('shearV')), srh01: cell('helicity1Km') }),
  },
  gfs: {
    address: 'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl',
    runEveryHours: 6,
    delayHours: 4,
    covers: () => true,
    path: (day, hour, lead) => ({
      dir: `/gfs.${day}/${hour}/atmos`,
      file: `gfs.t${hour}z.pgrb2.0p25.f${lead.padStart(3, '0')}`,
    }),
    variables: ['CAPE', 'CIN', 'HLCY', 'UGRD', 'VGRD', 'TMP', 'DPT', 'REFC'],
    levels: [
      '90-0_mb_above_ground',
      '3000-0_m_above_ground',
      '500_mb',
      '10_m_above_ground',
      '2_m_above_ground',
      'entire_atmosphere',
    ],
    reach: { lat: 0.4, lon: 0.4 },
    hasUpdraftHelicity: false,
    winds: cell => ({
      shear06Ms:
        SHEAR06_PER_SHEAR_TO_500MB *
        Math.hypot(cell('aloftU') - cell('groundU'), cell('aloftV') - cell('groundV')),
      srh01: SRH01_PER_SRH03 * cell('helicity3Km'),
    }),
  },
};
