import type { MapTiles } from '../../src/api/mapPorts';
import type { DemoScenario } from '../demo/scenario';

export function demoTiles(_scenario: DemoScenario): MapTiles {
  return { standard: null };
}
