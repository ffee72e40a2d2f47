import { fromByteArray } from 'base64-js';
import type { Assets, Http, HttpResult } from '../ports';
import type { GlanceHost, HostRequest, SharedFiles } from './glanceHost';

interface HostPorts {
  http: Http;
  surfaces: SharedFiles;
  assets: Assets;
}

async function reply(http: Http, { url, maxBytes, binary }: HostRequest): Promise<HttpResult<string>> {
  if (!binary) return http.getText({ url, maxBytes });
  const result = await http.getBytes({ url, maxBytes });
  return 'failure' in result ? result : { ...result, body: fromByteArray(result.body) };
}

/** A host for where the app's own ports are at hand, as they are for Android's widgets. */
export function hostOverPorts({ http, surfaces, assets }: HostPorts): GlanceHost {
  return {
    get: async requestJson => JSON.stringify(await reply(http, JSON.parse(requestJson) as HostRequest)),
    readShared: name => surfaces.readShared(name),
    writeShared: (name, json) => surfaces.writeShared(name, json),
    readAsset: name => assets.read(name).catch(() => null),
  };
}
