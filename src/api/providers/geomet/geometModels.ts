import { SRH01_PER_SRH03 } from '../../../utils/potential/airFrom';

export type GeometModelName = 'rdps' | 'gdps';

export type GeometInput = 'cape' | 'cin' | 'windAloft' | 'lowWinds' | 'dewpoint' | 'temp' | 'thunder';

interface GeometModel {
  layers: Record<GeometInput, string>;
  /** How long after a run's time the next run is normally out. */
  replacedAfterHours: number;
  /** Estimates 0–1 km helicity from the `lowWinds` layer. */
  srh01: (lowWinds: number) => number;
}

/** Neither model publishes usable shear, so it is estimated from the wind speed at 500 mb. */
export const SHEAR06_PER_WIND_ALOFT = 1.09;

export const GEOMET_MODELS: Record<GeometModelName, GeometModel> = {
  rdps: {
    layers: {
      cape: 'RDPS_10km_ML-CAPE',
      cin: 'RDPS_10km_ML-CIN',
      windAloft: 'RDPS_10km_WindSpeed_500mb',
      lowWinds: 'RDPS_10km_StormRelativeHelicity',
      dewpoint: 'RDPS_10km_DewPoint_2m',
      temp: 'RDPS_10km_AirTemp_2m',
      thunder: 'RDPS-WEonG_10km_Thunderstorm-Prob',
    },
    replacedAfterHours: 9,
    srh01: helicity => SRH01_PER_SRH03 * helicity,
  },
  gdps: {
    layers: {
      cape: 'GDPS_15km_ML-CAPE',
      cin: 'GDPS_15km_ML-CIN',
      windAloft: 'GDPS_15km_WindSpeed_500mb',
      lowWinds: 'GDPS_15km_WindSpeed_850mb',
      dewpoint: 'GDPS_15km_DewPoint_2m',
      temp: 'GDPS_15km_AirTemp_2m',
      thunder: 'GDPS-WEonG_15km_Thunderstorm-Prob',
    },
    replacedAfterHours: 17,
    srh01: speedMs => Math.max(14 * speedMs - 40, 0),
  },
};
