import type { Http } from '../../src/api/ports';

/** Answers by URL pattern. The newest matching route wins; the rest goes to `fallback`, else gets 404. */
export class FakeHttp implements Http {
  requests: string[] = [];
  isOffline = false;
  routes = [];

  constructor(private fallback?: Http) {}

  /** `result` is an HttpResult, or a function from the URL to one or to a promise of one. */
  on(pattern: string | RegExp, result) {
    this.routes.unshift({ pattern, result });
    return this;
  }

  /** Replies 200 with text, bytes or, for anything else, JSON. */
  reply(pattern: string | RegExp, body) {
    const isRaw = typeof body === 'string' || ArrayBuffer.isView(body);
    return this.on(pattern, { status: 200, body: isRaw ? body : JSON.stringify(body) });
  }

  getText(request) {
    return this.answer(request, 'getText', body => Buffer.from(body).toString());
  }

  getBytes(request) {
    return this.answer(request, 'getBytes', body => new Uint8Array(Buffer.from(body)));
  }

  private async answer(request, method, convert) {
    const { url, maxBytes } = request;
    this.requests.push(url);
    if (this.isOffline) return { failure: 'offline' };
    const route = this.routes.find(({ pattern }) =>
      typeof pattern === 'string' ? url.includes(pattern) : pattern.test(url),
    );
    if (!route) return this.fallback?.[method](request) ?? { status: 404, body: convert('') };
    const result = await (typeof route.result === 'function' ? route.result(url) : route.result);
    if (result.failure) return result;
    return result.body.length > maxBytes
      ? { failure: 'tooLarge' }
      : { ...result, body: convert(result.body) };
  }
}
