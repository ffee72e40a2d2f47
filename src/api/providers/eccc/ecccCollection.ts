import * as v from 'valibot';
import type { Transport } from '../../transport/transport';

export const ECCC_COLLECTIONS_URL = 'https://api.weather.gc.ca/collections';

const PAGE_SIZE = 1000;
const MAX_PAGES = 5;
/** An alert comes once for each of its areas, with the area's whole outline. */
const MAX_PAGE_BYTES = 8_000_000;

const pageSchema = v.object({ features: v.array(v.unknown()), numberMatched: v.fallback(v.number(), 0) });

/** Every feature that matches a filter such as "bbox=…". It rejects rather than return only some. */
export async function fetchFeatures(
  transport: Transport,
  itemsUrl: string,
  filter: string,
): Promise<unknown[]> {
  const features: unknown[] = [];
  for (let pages = 0; pages < MAX_PAGES; pages++) {
    const offset = pages === 0 ? '' : `&offset=${features.length}`;
    const url = `${itemsUrl}?f=json&limit=${PAGE_SIZE}&${filter}${offset}`;
    const page = await transport.json(url, pageSchema, MAX_PAGE_BYTES);
    features.push(...page.features);
    if (features.length >= page.numberMatched) return features;
  }
  throw new RangeError('The agency matched more features than it sent');
}
