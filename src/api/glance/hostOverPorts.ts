import { fromByteArray } from 'base64-js';
import type { Http, HttpResult, Ports } from '../ports';
import type { GlanceHost, HostRequest } from './glanceHost';

async function reply(http: Http, { url, maxBytes, binary }: HostRequest): Promise<HttpResult<string>> {
  if (!binary) return http.getText({ url, maxBytes });
  const result = await http.getBytes({ url, maxBytes });
  return 'failure' in result ? result : { ...result, body: fromByteArray(result.body) };
}

/** A host for where the app's own ports are at hand, as they are for Android's widgets. */
export function hostOverPorts({
  http,
  surfaces,
  assets,
}: Pick<Ports, 'http' | 'surfaces' | 'assets'>): GlanceHost {
  return {
    get: async requestJson => JSON.stringify(await reply(http, JSON.parse(requestJson) as HostRequest)),
    readShared: name => surfaces.readShared(name),
    writeShared: (name, json) => surfaces.writeShared(name, json),
    readAsset: name => assets.read(name).catch(() => null),
  };
}
