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

function bodyOf<Body>(result: HttpResult<Body>): Body {
  if ('failure' in result) throw new SourceError({ kind: result.failure });
  if (result.status !== 200) throw new SourceError({ kind: 'refused', status: result.status });
  return result.body;
}

export function createTransport(http: Http): Transport {
  const shareText = shareInFlight();
  const shareBytes = shareInFlight();

  const text: Transport['text'] = (url, maxBytes = DEFAULT_MAX_BYTES) =>
    shareText(url, () => http.getText({ url, maxBytes }).then(bodyOf));

  return {
    text,
    bytes: (url, maxBytes = DEFAULT_MAX_BYTES) =>
      shareBytes(url, () => http.getBytes({ url, maxBytes }).then(bodyOf)),
    json: async (url, schema, maxBytes) => parse(schema, JSON.parse(await text(url, maxBytes))),
  };
}
