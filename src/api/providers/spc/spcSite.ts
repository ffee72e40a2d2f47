import { toFailure } from '../../transport/SourceError';
import type { Transport } from '../../transport/transport';

const SITE = 'https://www.spc.noaa.gov';
const MAP_SERVICES = 'https://mapservices.weather.noaa.gov/vector/rest/services/outlooks';
const FORMATS = { geojson: 'f=geojson', json: 'outSR=4326&f=json' };

/** The site now and then drops a connection, and a second try usually works. */
export function fetchSpcFile(transport: Transport, path: string): Promise<string> {
  const fetchFile = (): Promise<string> => transport.text(`${SITE}/${path}`);
  return fetchFile().catch((error: unknown) => {
    if (toFailure(error).kind === 'offline') return fetchFile();
    throw error;
  });
}

/** Every feature of a map service layer. An error comes with status 200, and no `features`. */
export function mapServiceAddress(service: string, layerId: number, format: keyof typeof FORMATS): string {
  return `${MAP_SERVICES}/${service}/MapServer/${layerId}/query?where=1%3D1&outFields=*&${FORMATS[format]}`;
}
