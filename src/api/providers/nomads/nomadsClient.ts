import type { Point } from '../../../utils/geo/point';
import type { ModelHour } from '../../../utils/potential/modelHour';
import { HOUR_MS } from '../../../utils/time/durations';
import { utcDigits } from '../../../utils/time/utcText';
import { SourceError } from '../../transport/SourceError';
import type { Transport } from '../../transport/transport';
import { withQuery } from '../../transport/withQuery';
import { boxEnvironment } from './boxEnvironment';
import { readGrib2 } from './grib2';
import { GRIB_FIELDS } from './gribFields';
import { NOMADS_MODELS, type NomadsModelName } from './nomadsModels';

export interface NomadsQuery {
  model: NomadsModelName;
  point: Point;
  runMs: number;
  timeMs: number;
}

const MAX_BYTES = 100_000;
const ERROR_PAGE_BYTES = 1000;

function addressOf({ model, point, runMs, timeMs }: NomadsQuery): string {
  const { address, path, variables, levels, reach } = NOMADS_MODELS[model];
  const run = utcDigits(runMs);
  const switches = [...variables.map(name => `var_${name}`), ...levels.map(name => `lev_${name}`)];
  return withQuery(address, {
    ...path(run.slice(0, 8), run.slice(8, 10), String((timeMs - runMs) / HOUR_MS)),
    ...Object.fromEntries(switches.map(name => [name, 'on'])),
    subregion: '',
    toplat: (point.lat + reach.lat).toFixed(2),
    bottomlat: (point.lat - reach.lat).toFixed(2),
    leftlon: (point.lon - reach.lon).toFixed(2),
    rightlon: (point.lon + reach.lon).toFixed(2),
  });
}

export async function fetchNomadsHour(transport: Transport, query: NomadsQuery): Promise<ModelHour> {
  const { model, point, timeMs } = query;
  if (!NOMADS_MODELS[model].covers(point)) throw new SourceError({ kind: 'notCovered' });
  const bytes = await transport.bytes(addressOf(query), MAX_BYTES);
  // The filter also reports a file that is not out yet as a web page with status 200.
  if (/not present/i.test(String.fromCharCode(...bytes.subarray(0, ERROR_PAGE_BYTES)))) {
    throw new SourceError({ kind: 'refused', status: 404 });
  }
  const messages = readGrib2(bytes);
  const cape = messages.find(({ field }) => field === GRIB_FIELDS.cape);
  if (cape?.validMs !== timeMs) throw new RangeError('The model sent no CAPE for this hour');
  return { model, runMs: cape.runMs, timeMs, environment: boxEnvironment(NOMADS_MODELS[model], messages) };
}
