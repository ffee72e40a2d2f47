import CheapRuler from 'cheap-ruler';
import type { MapTiles, RadarService, TileLayer } from '../../src/api/mapPorts';
import { toPosition } from '../../src/utils/geo/point';
import type { DemoScenario } from '../demo/scenario';
import { ALERT_SCRIPTS } from '../demo/weather/alertScripts';
import { stormCentre } from '../demo/weather/demoAlerts';

/** A query that puts a storm in the middle of each of the demo's warnings. */
function warnedStorms(): string {
  if (stormCentre === null) return '';
  const { point } = stormCentre;
  return ALERT_SCRIPTS.filter(({ event }) => event.endsWith('Warning'))
    .map(({ cornersKm }) => {
      const middle = (axis: 0 | 1): number =>
        cornersKm.reduce((sum, corner) => sum + corner[axis], 0) / cornersKm.length;
      return `&storm=${new CheapRuler(point.lat).offset(toPosition(point), middle(0), middle(1)).join()}`;
    })
    .join('');
}

/** The addresses that `standInTilesPlugin` answers. The standard map is the bundled one. */
export function demoTiles(scenario: DemoScenario): MapTiles {
  const standIn = (kind: string, maxZoom: number, query = ''): TileLayer => ({
    address: `${location.origin}/stand-in-tiles/${scenario}/${kind}/{z}/{x}/{y}.png${query}`,
    maxZoom,
    credit: { short: `Stand-in ${kind}`, full: `The ${kind} is drawn by the dev server and is not real.` },
  });
  const startedAtMs = Date.now();
  const liveRadar = (service: RadarService): TileLayer => {
    const layer = standIn('radar', 8, `?service=${service}&time={time}&start=${startedAtMs}`);
    return {
      ...layer,
      // The demo's storms follow the place on screen.
      get address() {
        return layer.address + warnedStorms();
      },
    };
  };
  const isFailing = scenario === 'offline' || scenario === 'errors';
  return {
    streets: isFailing ? standIn('streets', 14) : null,
    imagery: [standIn('imagery', 14)],
    terrain: standIn('terrain', 9),
    liveRadar: {
      mrms: liveRadar('mrms'),
      geomet: liveRadar('geomet'),
    },
    pastRadar: standIn('radar', 9, '?product={product}&time={time}'),
  };
}
