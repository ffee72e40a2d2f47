import type { GlanceHost } from '../../src/api/glance/glanceHost';
import { CONTEXT_FILE, type PlaceOption } from '../../src/api/glance/sharedContext';
import { run, type GlanceRequest } from '../../src/glance';

// The two things that native code does with a host.

export async function askGlance<Reply>(host: GlanceHost, request: GlanceRequest): Promise<Reply> {
  return JSON.parse(await run(host, JSON.stringify(request))) as Reply;
}

export async function readPlaceOptions(host: GlanceHost): Promise<PlaceOption[]> {
  const json = (await host.readShared(CONTEXT_FILE)) ?? '{}';
  const { placeOptions = [] } = JSON.parse(json) as { placeOptions?: PlaceOption[] };
  return [{ id: 'active', label: 'Active place' }, ...placeOptions];
}
