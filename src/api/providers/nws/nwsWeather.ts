import * as v from 'valibot';
import type { Point } from '../../../utils/geo/point';
import type { WeatherSample } from '../../../utils/weather/currentWeather';
import { SourceError } from '../../transport/SourceError';
import type { Transport } from '../../transport/transport';
import { readEach, wordsSchema } from '../wireSchemas';
import { fetchForPoint, NWS_ORIGIN, nwsPoint } from './nwsRequest';
import { hourlySchema, observationSchema } from './nwsWeatherSchemas';

/** Where the service keeps the weather of one cell of its forecast grid. */
export interface NwsGridCell {
  hourlyUrl: string;
  stationsUrl: string;
}

/** A reply may not send the app to a host that the privacy note does not list. */
const ownUrl = v.nullable(v.pipe(v.string(), v.startsWith(`${NWS_ORIGIN}/`)));

const pointSchema = v.object({
  properties: v.object({ forecastHourly: ownUrl, observationStations: ownUrl }),
});
const stationSchema = v.object({ properties: v.object({ stationIdentifier: wordsSchema }) });
const stationsSchema = v.object({ features: v.array(v.unknown()) });

export async function fetchNwsGridCell(transport: Transport, point: Point): Promise<NwsGridCell> {
  const { properties } = await fetchForPoint(
    transport,
    `${NWS_ORIGIN}/points/${nwsPoint(point)}`,
    pointSchema,
  );
  const { forecastHourly: hourlyUrl, observationStations: stationsUrl } = properties;
  if (hourlyUrl === null || stationsUrl === null) throw new SourceError({ kind: 'notCovered' });
  return { hourlyUrl, stationsUrl };
}

/** Nearest first. */
export async function fetchNwsStationIds(transport: Transport, cell: NwsGridCell): Promise<string[]> {
  const { features } = await transport.json(`${cell.stationsUrl}?limit=5`, stationsSchema);
  return readEach(stationSchema, features).items.map(station => station.properties.stationIdentifier);
}

export function fetchNwsHours(transport: Transport, cell: NwsGridCell): Promise<WeatherSample[]> {
  return transport.json(cell.hourlyUrl, hourlySchema);
}

export function fetchNwsObservation(transport: Transport, stationId: string): Promise<WeatherSample> {
  const url = `${NWS_ORIGIN}/stations/${encodeURIComponent(stationId)}/observations/latest`;
  return transport.json(url, observationSchema);
}
