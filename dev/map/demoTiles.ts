import type { MapTiles, TileLayer } from '../../src/api/mapPorts';
import type { DemoScenario } from '../demo/scenario';

/** The addresses that `standInTilesPlugin` answers. The standard map is the bundled one. */
export function demoTiles(scenario: DemoScenario): MapTiles {
  const standIn = (kind: string, maxZoom: number, query = ''): TileLayer => ({
    address: `${location.origin}/stand-in-tiles/${scenario}/${kind}/{z}/{x}/{y}.png${query}`,
    maxZoom,
    credit: { short: `Stand-in ${kind}`, full: `The ${kind} is drawn by the dev server and is not real.` },
  });
  const isFailing = scenario === 'offline' || scenario === 'errors';
  return {
    streets: isFailing ? standIn('streets', 14) : null,
    imagery: [standIn('imagery', 14)],
    terrain: standIn('terrain', 9),
    liveRadar: {
      mrms: standIn('radar', 8, '?service=mrms&time={time}'),
      geomet: standIn('radar', 8, '?service=geomet&time={time}'),
    },
    pastRadar: standIn('radar', 9, '?product={product}&time={time}'),
  };
}
