import { GRIB_FIELDS } from '../../../src/api/providers/nomads/gribFields';
import { SRH01_PER_SRH03 } from '../../../src/utils/potential/airFrom';
import { HOUR_MS } from '../../../src/utils/time/durations';
import type { DemoReply, DemoWorld } from '../scenario';
import { demoAir, type DemoAir } from './demoAir';
import { writeGrib2 } from './writeGrib2';

const SIDE = 3;
const PATH = /^\/(hrrr|gfs)\.(\d{4})(\d\d)(\d\d)\/.*\.t(\d\d)z\..*f(\d+)/;

const sharedFields = (air: DemoAir): Record<string, number> => ({
  [GRIB_FIELDS.reflectivity]: 70 * air.storminess - 10,
  [GRIB_FIELDS.tempK]: air.tempC + 273.15,
  [GRIB_FIELDS.dewpointK]: air.dewpointC + 273.15,
  [GRIB_FIELDS.cape]: air.cape,
  [GRIB_FIELDS.cin]: air.cin,
});

const hrrrFields = (air: DemoAir): Record<string, number> => ({
  [GRIB_FIELDS.updraftHelicity]: 140 * air.storminess ** 2,
  [GRIB_FIELDS.helicity1Km]: air.srh01,
  [GRIB_FIELDS.shearU]: 0.8 * air.shearMs,
  [GRIB_FIELDS.shearV]: 0.6 * air.shearMs,
});

const gfsFields = (air: DemoAir): Record<string, number> => ({
  [GRIB_FIELDS.helicity3Km]: air.srh01 / SRH01_PER_SRH03,
  [GRIB_FIELDS.groundU]: 0,
  [GRIB_FIELDS.groundV]: 6,
  [GRIB_FIELDS.aloftU]: 0.95 * air.shearMs,
  [GRIB_FIELDS.aloftV]: 6,
});

export function nomadsReply(query: URLSearchParams, world: DemoWorld): DemoReply {
  const [, model, year, month, day, hour, lead] = PATH.exec(`${query.get('dir')}/${query.get('file')}`) ?? [];
  const runMs = Date.parse(`${year}-${month}-${day}T${hour}:00Z`);
  const leadHours = Number(lead);
  if (!(runMs < world.nowMs))
    return { status: 404, body: '<html><title>data file is not present</title></html>' };

  const air = demoAir(world, runMs + leadHours * HOUR_MS);
  const values = { ...(model === 'hrrr' ? hrrrFields(air) : gfsFields(air)), ...sharedFields(air) };
  const fields = Object.fromEntries(
    Object.entries(values).map(([field, value]) => [field, Array<number>(SIDE ** 2).fill(value)]),
  );
  const southwest = { lat: Number(query.get('bottomlat')), lon: Number(query.get('leftlon')) };
  return {
    status: 200,
    body: writeGrib2({ runMs, leadHours, grid: { southwest, side: SIDE, stepDeg: 0.25 }, fields }),
  };
}
