/** The fields that the score reads. A reply holds the same variable on other levels too, and in any order. */
export const GRIB_FIELDS = {
  cape: '7,6 108:9000 108:0',
  cin: '7,7 108:9000 108:0',
  tempK: '0,0 103:2',
  dewpointK: '0,6 103:2',
  helicity1Km: '7,8 103:1000 103:0',
  helicity3Km: '7,8 103:3000 103:0',
  /** In m/s, although the GRIB tables say 1/s. */
  shearU: '2,15 103:0 103:6000',
  shearV: '2,16 103:0 103:6000',
  groundU: '2,2 103:10',
  groundV: '2,3 103:10',
  aloftU: '2,2 100:50000',
  aloftV: '2,3 100:50000',
  reflectivity: '16,196 10:0',
  wmoReflectivity: '16,5 10:0',
  updraftHelicity: '7,199 103:5000 103:2000',
};

export type GribField = keyof typeof GRIB_FIELDS;
