import { parse, type GenericSchema } from 'valibot';
import type { Http, HttpRequest, HttpResult } from '../ports';
import { shareInFlight } from './shareInFlight';
import { SourceError } from './SourceError';

const DEFAULT_MAX_BYTES = 2_000_000;

/** What the clients fetch with. Each call resolves to the body of a successful reply, or rejects. */
export interface Transport {
  text(url: string, maxBytes?: number): Promise<string>;
  /** Tried only once: model files come from a host with a strict request budget. */
  bytes(url: string, maxBytes?: number): Promise<Uint8Array>;
  json<T>(url: string, schema: GenericSchema<unknown, T>, maxBytes?: number): Promise<T>;
}

function bodyOf<Body>(result: HttpResult<Body>): Body {
  if ('failure' in result) throw new SourceError({ kind: result.failure });
  const { status, body } = result;
  if (status !== 200)
    throw new SourceError({ kind: 'refused', status }, typeof body === 'string' ? body : '');
  return body;
}

/** A server error is often one bad machine behind a balancer, so it gets a second try. Nothing else does. */
async function getText(http: Http, request: HttpRequest): Promise<HttpResult<string>> {
  const result = await http.getText(request);
  return 'status' in result && result.status >= 500 ? http.getText(request) : result;
}

export function createTransport(http: Http): Transport {
  const shareText = shareInFlight();
  const shareBytes = shareInFlight();

  const text: Transport['text'] = (url, maxBytes = DEFAULT_MAX_BYTES) =>
    shareText(url, () => getText(http, { url, maxBytes }).then(bodyOf));

  return {
    text,
    bytes: (url, maxBytes = DEFAULT_MAX_BYTES) =>
      shareBytes(url, () => http.getBytes({ url, maxBytes }).then(bodyOf)),
    json: async (url, schema, maxBytes) => parse(schema, JSON.parse(await text(url, maxBytes))),
  };
}
