import * as v from 'valibot';
import type { Point } from '../../../utils/geo/point';
import { utcSecond } from '../../../utils/time/utcText';
import type { Transport } from '../../transport/transport';
import { withQuery } from '../../transport/withQuery';
import { instantSchema } from '../wireSchemas';
import { GEOMET_MODELS, type GeometInput, type GeometModelName } from './geometModels';

export interface GeometQuery {
  model: GeometModelName;
  input: GeometInput;
  point: Point;
  timeMs: number;
  /** The newest run unless set. */
  runMs?: number;
}

export interface GeometValue {
  amount: number;
  runMs: number;
}

const ADDRESS = 'https://geo.weather.gc.ca/geomet';
const REACH_DEG = 0.05;
const MAX_BYTES = 20_000;

// An error is XML and "no value" is `{}`, both with status 200. Neither gets past this.
const replySchema = v.object({
  features: v.tuple([
    v.object({ properties: v.object({ value: v.number(), dim_reference_time: instantSchema }) }),
  ]),
});

/** One layer at one time, which is all that GeoMet gives in a reply. */
export async function fetchGeometValue(transport: Transport, query: GeometQuery): Promise<GeometValue> {
  const { lat, lon } = query.point;
  const layer = GEOMET_MODELS[query.model].layers[query.input];
  const address = withQuery(ADDRESS, {
    SERVICE: 'WMS',
    VERSION: '1.3.0',
    REQUEST: 'GetFeatureInfo',
    LAYERS: layer,
    QUERY_LAYERS: layer,
    CRS: 'EPSG:4326',
    BBOX: [lat - REACH_DEG, lon - REACH_DEG, lat + REACH_DEG, lon + REACH_DEG]
      .map(degrees => degrees.toFixed(2))
      .join(),
    WIDTH: 3,
    HEIGHT: 3,
    I: 1,
    J: 1,
    INFO_FORMAT: 'application/json',
    TIME: utcSecond(query.timeMs),
    ...(query.runMs !== undefined && { DIM_REFERENCE_TIME: utcSecond(query.runMs) }),
  });
  const [{ properties }] = (await transport.json(address, replySchema, MAX_BYTES)).features;
  return { amount: properties.value, runMs: properties.dim_reference_time };
}
