import { SECOND_MS } from '../../utils/time/durations';
import type { Http, HttpRequest, HttpResult } from '../ports';

const TIMEOUT_MS = 10 * SECOND_MS;

/** `Http` over the platform's `fetch`. `init` carries what differs: headers on a phone, cache mode in a browser. */
export function createFetchHttp(init: RequestInit): Http {
  async function get<Body extends { length: number }>(
    { url, maxBytes }: HttpRequest,
    readBody: (response: Response) => Promise<Body>,
  ): Promise<HttpResult<Body>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await fetch(url, { ...init, signal: controller.signal });
      if (Number(response.headers.get('content-length')) > maxBytes) {
        controller.abort();
        return { failure: 'tooLarge' };
      }
      const body = await readBody(response);
      if (body.length > maxBytes) return { failure: 'tooLarge' };
      return { status: response.status, body, date: response.headers.get('date') };
    } catch {
      return { failure: controller.signal.aborted ? 'timeout' : 'offline' };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    getText: request => get(request, response => response.text()),
    getBytes: request => get(request, async response => new Uint8Array(await response.arrayBuffer())),
  };
}
