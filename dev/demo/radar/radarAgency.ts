import { RADAR_SERVICES } from '../../../src/api/providers/radar/radarServices';
import { HOUR_MS, MINUTE_MS } from '../../../src/utils/time/durations';
import type { DemoAgency, DemoReply } from '../scenario';

const iso = (timeMs: number): string => new Date(timeMs).toISOString();
const newestMs = (nowMs: number, stepMs: number): number => nowMs - (nowMs % stepMs) - stepMs;

function capabilities(layer: string, times: string): DemoReply {
  const body = `<?xml version="1.0" encoding="UTF-8"?>
<WMS_Capabilities version="1.3.0"><Capability><Layer><Name>${layer}</Name>
<Dimension name="time" units="ISO8601">${times}</Dimension>
</Layer></Capability></WMS_Capabilities>`;
  return { status: 200, body };
}

function mrmsTimes(nowMs: number): string {
  const stepMs = 2 * MINUTE_MS;
  return Array.from({ length: 60 }, (_, stepsBack) => iso(newestMs(nowMs, stepMs) - stepsBack * stepMs))
    .reverse()
    .join();
}

function geometTimes(nowMs: number): string {
  const endMs = newestMs(nowMs, 6 * MINUTE_MS);
  return `${iso(endMs - 3 * HOUR_MS)}/${iso(endMs)}/PT6M`.replaceAll('.000', '');
}

export const radarAgency: DemoAgency = ({ origin, pathname, searchParams }, { nowMs }) => {
  if (searchParams.get('request') !== 'GetCapabilities') return undefined;
  const { mrms, geomet } = RADAR_SERVICES;
  if (origin + pathname === mrms.base) return capabilities(mrms.layer, mrmsTimes(nowMs));
  return searchParams.get('layer') === geomet.layer
    ? capabilities(geomet.layer, geometTimes(nowMs))
    : undefined;
};
