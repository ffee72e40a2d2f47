import type { Point } from '../../../src/utils/geo/point';
import { HOUR_MS } from '../../../src/utils/time/durations';
import type { DemoWorld } from '../scenario';

const CLEAR = { text: 'Clear', nwsIcon: 'skc', ecccIcon: 0, coolingC: 0 };
const FAIR = { text: 'Partly Cloudy', nwsIcon: 'sct', ecccIcon: 2, coolingC: 0.5 };
const CLOUDY = { text: 'Cloudy', nwsIcon: 'ovc', ecccIcon: 10, coolingC: 2 };
const RAIN = { text: 'Showers', nwsIcon: 'rain_showers,60', ecccIcon: 12, coolingC: 2 };
const STORM = { text: 'Thunderstorms', nwsIcon: 'tsra,80', ecccIcon: 19, coolingC: 0 };

/** `skies` starts at the present hour, and it is clear after the last. */
const AIR = {
  severe: {
    skies: [STORM, STORM, STORM, STORM, RAIN, RAIN, CLOUDY, CLOUDY, FAIR],
    meanC: 24,
    windKmh: 35,
    windFromDeg: 160,
    humidityPct: 76,
  },
  quiet: {
    skies: [CLEAR, CLEAR, CLEAR, CLEAR, FAIR, FAIR],
    meanC: 17,
    windKmh: 8,
    windFromDeg: 350,
    humidityPct: 45,
  },
};

export interface DemoHour {
  startMs: number;
  sky: typeof CLEAR;
  tempC: number;
  windKmh: number;
  windFromDeg: number;
  humidityPct: number;
}

/** Cooler to the north, and warmest in mid-afternoon by the sun. */
export function demoHour({ lat, lon }: Point, { weather, nowMs }: DemoWorld, hoursAhead: number): DemoHour {
  const { skies, meanC, ...air } = AIR[weather];
  const hour = Math.floor(nowMs / HOUR_MS) + hoursAhead;
  const sky = skies[hoursAhead] ?? CLEAR;
  const sunC = 4 * Math.cos(((hour + lon / 15 - 15) / 12) * Math.PI);
  const tempC = Number((meanC - (lat - 35) * 0.4 + sunC - sky.coolingC).toFixed(1));
  return { ...air, startMs: hour * HOUR_MS, sky, tempC };
}
