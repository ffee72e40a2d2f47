import { distanceKm } from '../../../utils/geo/distance';
import type { Point } from '../../../utils/geo/point';
import type { AgencyWeather } from '../../../utils/weather/currentWeather';
import { SourceError } from '../../transport/SourceError';
import type { Transport } from '../../transport/transport';
import { ECCC_COLLECTIONS_URL, fetchFeatures } from './ecccCollection';
import { cityPageSchema, siteSchema } from './ecccWeatherSchemas';

const CITY_PAGES_URL = `${ECCC_COLLECTIONS_URL}/citypageweather-realtime/items`;

/** Our choice. In the north the nearest site can be so far away that its weather is another place's. */
const MAX_SITE_DISTANCE_KM = 150;

/** A town that has a forecast page. */
export interface EcccSite extends Point {
  id: string;
}

export async function fetchEcccSites(transport: Transport): Promise<EcccSite[]> {
  const { items } = await fetchFeatures(
    transport,
    CITY_PAGES_URL,
    'properties=identifier,name.en',
    siteSchema,
  );
  if (items.length === 0) throw new RangeError('The list of sites is empty');
  return items;
}

export async function fetchEcccWeather(
  transport: Transport,
  point: Point,
  sites: EcccSite[],
): Promise<AgencyWeather> {
  const [nearest] = sites
    .map(site => ({ id: site.id, km: distanceKm(point, site) }))
    .filter(({ km }) => km <= MAX_SITE_DISTANCE_KM)
    .sort((a, b) => a.km - b.km);
  if (nearest === undefined) throw new SourceError({ kind: 'notCovered' });
  return transport.json(`${CITY_PAGES_URL}/${encodeURIComponent(nearest.id)}?f=json`, cityPageSchema);
}
