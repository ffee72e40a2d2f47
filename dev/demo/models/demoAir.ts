import { floorToHours } from '../../../src/utils/potential/modelHour';
import { HOUR_MS } from '../../../src/utils/time/durations';
import type { DemoWorld } from '../scenario';

const QUIET = { cape: 0, cin: 0, shearMs: 8, srh01: 30, tempC: 19, dewpointC: 8, storminess: 0 };

export type DemoAir = typeof QUIET;

const SPENT = { cape: 1000, cin: -150, shearMs: 21, srh01: 95, tempC: 21, dewpointC: 17, storminess: 0.3 };

/** From the current hour: supercells peak in two hours, and then the cap returns. */
const SEVERE_HOURS: DemoAir[] = [
  { cape: 2400, cin: -55, shearMs: 23, srh01: 125, tempC: 26, dewpointC: 21, storminess: 0.6 },
  { cape: 2700, cin: -35, shearMs: 25, srh01: 180, tempC: 26, dewpointC: 21, storminess: 0.8 },
  { cape: 2900, cin: -20, shearMs: 28, srh01: 290, tempC: 25, dewpointC: 22, storminess: 1 },
  { cape: 2300, cin: -45, shearMs: 27, srh01: 205, tempC: 24, dewpointC: 21, storminess: 0.9 },
  { cape: 1600, cin: -95, shearMs: 24, srh01: 130, tempC: 22, dewpointC: 19, storminess: 0.6 },
];

export function demoAir({ weather, nowMs }: DemoWorld, timeMs: number): DemoAir {
  const hoursAhead = Math.max((timeMs - floorToHours(nowMs)) / HOUR_MS, 0);
  return weather === 'quiet' ? QUIET : (SEVERE_HOURS[hoursAhead] ?? SPENT);
}
