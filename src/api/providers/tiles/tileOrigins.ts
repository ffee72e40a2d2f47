import type { MapTiles } from '../../mapPorts';

const REDIRECTS: Record<string, string[]> = {
  'https://mesonet.agron.iastate.edu': ['https://iem.weather.im'],
};

/** Every origin that a set of tiles is served from, those that it redirects to included. */
export function tileOrigins({ streets, imagery, terrain, liveRadar, pastRadar }: MapTiles): string[] {
  const origins = [streets, ...imagery, terrain, ...Object.values(liveRadar), pastRadar]
    .flatMap(layer => layer?.address.match(/^https?:\/\/[^/]+/) ?? [])
    .flatMap(origin => [origin, ...(REDIRECTS[origin] ?? [])]);
  return [...new Set(origins)];
}
