import type { Air } from './environment';

/** The usual share of 0–3 km helicity that lies in the lowest kilometre. */
export const SRH01_PER_SRH03 = 0.62;

/** Espy's rule for the cloud base. */
const LCL_M_PER_DEGREE = 125;

type ModelValues = Omit<Air, 'lclM'> & { tempC: number | null };

/** No weather goes beyond these, on either side of zero. A model's "no data" codes do. */
const LIMITS: [keyof ModelValues, number][] = [
  ['mlcape', 9990],
  ['mlcin', 5000],
  ['shear06Ms', 150],
  ['srh01', 5000],
  ['tempC', 90],
  ['dewpointC', 100],
];

/** Throws on a value that cannot be weather. */
export function airFrom(values: ModelValues): Air {
  for (const [name, limit] of LIMITS) {
    if (!(Math.abs(values[name] ?? 0) <= limit)) throw new RangeError(`${name} is ${values[name]}`);
  }
  const { mlcape, mlcin, shear06Ms, srh01, tempC, dewpointC } = values;
  return {
    // The Canadian models write calm air as CAPE −1 and CIN +1.
    mlcape: mlcape && Math.max(mlcape, 0),
    mlcin: mlcin && -Math.abs(mlcin),
    shear06Ms,
    srh01,
    dewpointC,
    lclM: tempC === null || dewpointC === null ? null : LCL_M_PER_DEGREE * Math.max(tempC - dewpointC, 0),
  };
}
