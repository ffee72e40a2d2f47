import { SRH01_PER_SRH03 } from '../../../src/utils/potential/airFrom';
import { floorToHours } from '../../../src/utils/potential/modelHour';
import { HOUR_MS } from '../../../src/utils/time/durations';
import type { DemoReply, DemoWorld } from '../scenario';
import { demoAir, type DemoAir } from './demoAir';

const LAYERS: Partial<Record<string, (air: DemoAir) => number>> = {
  'ML-CAPE': air => air.cape || -1,
  'ML-CIN': air => air.cin || 1,
  WindSpeed_500mb: air => 0.92 * air.shearMs,
  WindSpeed_850mb: air => 3 + air.srh01 / 14,
  StormRelativeHelicity: air => air.srh01 / SRH01_PER_SRH03,
  DewPoint_2m: air => air.dewpointC,
  AirTemp_2m: air => air.tempC,
  'Thunderstorm-Prob': air => 80 * air.storminess,
};

const exception = (code: string): DemoReply => ({
  status: 200,
  body: `<ogc:ServiceExceptionReport><ogc:ServiceException code="${code}"/></ogc:ServiceExceptionReport>`,
});

export function geometReply(query: URLSearchParams, world: DemoWorld): DemoReply {
  const layer = query.get('LAYERS') ?? '';
  const time = query.get('TIME') ?? '';
  const valueOf = LAYERS[layer.replace(/^.*?km_/, '')];
  if (valueOf === undefined) return exception('InvalidLayersParameter');
  if (!time.endsWith(':00:00Z')) return exception('NoMatch');

  const newestRun = new Date(floorToHours(world.nowMs - 3 * HOUR_MS, 6)).toISOString().replace('.000', '');
  const properties = {
    value: valueOf(demoAir(world, Date.parse(time))),
    time,
    dim_reference_time: query.get('DIM_REFERENCE_TIME') ?? newestRun,
  };
  const features = [{ type: 'Feature', geometry: null, properties }];
  return { status: 200, body: JSON.stringify({ type: 'FeatureCollection', layer, features }) };
}
