import * as v from 'valibot';
import type { Transport } from '../../transport/transport';
import { readEach, type ReadList } from '../wireSchemas';

export const ECCC_COLLECTIONS_URL = 'https://api.weather.gc.ca/collections';

/** An alert comes once for each of its areas, with the area's whole outline. */
const MAX_BYTES = 8_000_000;

const replySchema = v.object({ features: v.array(v.unknown()), numberMatched: v.fallback(v.number(), 0) });

/** The features that match a filter such as "bbox=…". Any that matched but were not sent count as unreadable. */
export async function fetchFeatures<T>(
  transport: Transport,
  itemsUrl: string,
  filter: string,
  schema: v.GenericSchema<unknown, T>,
): Promise<ReadList<T>> {
  const { features, numberMatched } = await transport.json(
    `${itemsUrl}?f=json&limit=1000&${filter}`,
    replySchema,
    MAX_BYTES,
  );
  return readEach(schema, features, numberMatched);
}
