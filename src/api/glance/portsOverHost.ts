import { toByteArray } from 'base64-js';
import { SECOND_MS } from '../../utils/time/durations';
import type { Clock, HttpRequest, HttpResult, Ports } from '../ports';
import { USER_AGENT } from '../transport/userAgent';
import type { GlanceHost, HostRequest } from './glanceHost';
import { sharedStorage } from './sharedStorage';

/** iOS ends a run after 25 s. A chain of slow models must not take a warning that did arrive down with it. */
const LAST_REQUEST_MS = 12 * SECOND_MS;

/** The ports for one run. */
export function portsOverHost(
  host: GlanceHost,
  clock: Clock,
): Pick<Ports, 'http' | 'storage' | 'clock' | 'assets'> {
  const startMs = clock.nowMs();

  async function get(request: HttpRequest, binary: boolean): Promise<HttpResult<string>> {
    if (clock.nowMs() - startMs > LAST_REQUEST_MS) return { failure: 'timeout' };
    const hostRequest: HostRequest = { ...request, binary, headers: { 'User-Agent': USER_AGENT } };
    return JSON.parse(await host.get(JSON.stringify(hostRequest))) as HttpResult<string>;
  }

  return {
    clock,
    storage: sharedStorage(host),
    http: {
      getText: request => get(request, false),
      async getBytes(request) {
        const result = await get(request, true);
        return 'failure' in result ? result : { ...result, body: toByteArray(result.body) };
      },
    },
    assets: {
      async read(name) {
        const text = await host.readAsset(name);
        if (text === null) throw new Error(`The app has no asset "${name}"`);
        return text;
      },
    },
  };
}
