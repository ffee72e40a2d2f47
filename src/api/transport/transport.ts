import { parse, type GenericSchema } from 'valibot';
import type { Http, HttpResult } from '../ports';
import { shareInFlight } from './shareInFlight';
import { SourceError } from './SourceError';

const DEFAULT_MAX_BYTES = 2_000_000;

/** What the clients fetch with. Each call resolves to the body of a successful reply, or rejects. */
export interface Transport {
  text(url: string, maxBytes?: number): Promise<string>;
  bytes(url: string, maxBytes?: number): Promise<Uint8Array>;
  json<T>(url: string, schema: GenericSchema<unknown, T>, maxBytes?: number): Promise<T>;
}

/** A server error is often one bad machine behind a balancer, so it gets a second try. Nothing else does. */
async function fetchBody<Body>(get: () => Promise<HttpResult<Body>>): Promise<Body> {
  const first = await get();
  const result = 'status' in first && first.status >= 500 ? await get() : first;
  if ('failure' in result) throw new SourceError({ kind: result.failure });
  const { status, body } = result;
  if (status !== 200)
    throw new SourceError({ kind: 'refused', status }, typeof body === 'string' ? body : '');
  return body;
}

export function createTransport(http: Http): Transport {
  const shareText = shareInFlight();
  const shareBytes = shareInFlight();

  const text: Transport['text'] = (url, maxBytes = DEFAULT_MAX_BYTES) =>
    shareText(url, () => fetchBody(() => http.getText({ url, maxBytes })));

  return {
    text,
    bytes: (url, maxBytes = DEFAULT_MAX_BYTES) =>
      shareBytes(url, () => fetchBody(() => http.getBytes({ url, maxBytes }))),
    json: async (url, schema, maxBytes) => parse(schema, JSON.parse(await text(url, maxBytes))),
  };
}
