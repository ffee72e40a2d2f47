import type { GenericSchema } from 'valibot';
import { roundPoint, type Point } from '../../../utils/geo/point';
import { SourceError } from '../../transport/SourceError';
import type { Transport } from '../../transport/transport';

export const NWS_ORIGIN = 'https://api.weather.gov';

/** About 100 m. Any coarser could put a place on the wrong side of a warning's edge, or in the sea. */
const POINT_DECIMALS = 3;

const OUTSIDE_COVERAGE = /problems\/InvalidPoint|out of bounds/;

export function nwsPoint(point: Point): string {
  const { lat, lon } = roundPoint(point, POINT_DECIMALS);
  return `${lat},${lon}`;
}

/** Fetches an address that names a point, and tells a point outside coverage from any other refusal. */
export async function fetchForPoint<T>(
  transport: Transport,
  url: string,
  schema: GenericSchema<unknown, T>,
): Promise<T> {
  try {
    return await transport.json(url, schema);
  } catch (error) {
    const isOutside = error instanceof SourceError && OUTSIDE_COVERAGE.test(error.replyText);
    throw isOutside ? new SourceError({ kind: 'notCovered' }) : error;
  }
}
