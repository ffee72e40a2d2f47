import type { Air } from './environment';

/** The usual share of 0–3 km helicity that lies in the lowest kilometre. */
export const SRH01_PER_SRH03 = 0.62;

/** Espy's rule for the cloud base. */
const LCL_M_PER_DEGREE = 125;

type ModelValues = Omit<Air, 'lclM'> & { tempC: number };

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
    if (!(Math.abs(values[name]) <= limit)) throw new RangeError(`${name} is ${values[name]}`);
  }
  return {
    // The Canadian models write calm air as CAPE −1 and CIN +1.
    mlcape: Math.max(values.mlcape, 0),
    mlcin: -Math.abs(values.mlcin),
    shear06Ms: values.shear06Ms,
    srh01: values.srh01,
    dewpointC: values.dewpointC,
    lclM: LCL_M_PER_DEGREE * Math.max(values.tempC - values.dewpointC, 0),
  };
}
