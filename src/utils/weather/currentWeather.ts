import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { WeatherSnapshot } from './weatherSnapshot';

const MAX_GAP_MS = 90 * MINUTE_MS;

type Measures = Pick<WeatherSnapshot, 'tempC' | 'windMs' | 'windFromDeg' | 'humidityPct' | 'symbol'>;

/** The weather at one time, observed or forecast. */
export interface WeatherSample extends Measures {
  timeMs: number;
}

export interface AgencyWeather {
  observation: WeatherSample | null;
  hours: WeatherSample[];
}

/** A station's "latest" reading can be hours old. */
export function isRecent(sample: WeatherSample, nowMs: number): boolean {
  return Math.abs(nowMs - sample.timeMs) <= MAX_GAP_MS;
}

/** A recent observation, with its holes filled from the forecast for this hour. */
export function currentWeather({ observation, hours }: AgencyWeather, nowMs: number): Measures {
  const thisHour = hours.find(hour => hour.timeMs + HOUR_MS > nowMs);
  const samples = [observation, thisHour].flatMap(sample =>
    sample && isRecent(sample, nowMs) ? sample : [],
  );
  const having = (measure: keyof Measures): WeatherSample | undefined =>
    samples.find(sample => sample[measure] !== null);
  const wind = having('windMs');
  return {
    tempC: having('tempC')?.tempC ?? null,
    windMs: wind?.windMs ?? null,
    // A calm has no direction, though stations report it as north.
    windFromDeg: wind?.windMs ? wind.windFromDeg : null,
    humidityPct: having('humidityPct')?.humidityPct ?? null,
    symbol: having('symbol')?.symbol ?? null,
  };
}
