import { setTimeout as delay } from 'node:timers/promises';
import { USER_AGENT } from '../../../src/api/transport/userAgent';
import { SECOND_MS } from '../../../src/utils/time/durations';
import { errorMessage } from '../../assets/command';

const PATIENCE = {
  /** If no agency at all has answered by then, the machine is offline. */
  firstAnswerMs: 7 * SECOND_MS,
  retryDelaysMs: [SECOND_MS / 2, 2 * SECOND_MS],
};

export type Download = (url: string) => Promise<Buffer>;

export class Refusal extends Error {
  constructor(readonly status: number) {
    super(`the server answered HTTP ${status}`);
  }

  get isFinal(): boolean {
    return this.status < 500 && this.status !== 429;
  }
}

/** With a proxy, "https://host/path" is asked for as "PROXY/host/path". */
export function createDownloader(proxy?: string, patience = PATIENCE): Download {
  const offline = new AbortController();
  const silence = setTimeout(
    () => offline.abort(new Error('no agency answered')),
    patience.firstAnswerMs,
  ).unref();

  async function fetchOnce(url: string): Promise<Buffer> {
    const response = await fetch(proxy ? url.replace('https:/', proxy.replace(/\/$/, '')) : url, {
      headers: { 'User-Agent': USER_AGENT },
      signal: offline.signal,
    });
    clearTimeout(silence);
    const body = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Refusal(response.status);
    return body;
  }

  async function fetchWithRetries(url: string, [delayMs, ...laterDelaysMs]: number[]): Promise<Buffer> {
    try {
      return await fetchOnce(url);
    } catch (cause) {
      const isLastTry = delayMs === undefined || offline.signal.aborted;
      if (cause instanceof Refusal && (cause.isFinal || isLastTry)) throw cause;
      if (isLastTry) throw new Error(`no connection (${errorMessage(cause)})`, { cause });
      await delay(delayMs);
      return fetchWithRetries(url, laterDelaysMs);
    }
  }

  return url => fetchWithRetries(url, patience.retryDelaysMs);
}
