import type { Point } from '../geo/point';
import { HOUR_MS } from '../time/durations';
import { isNightAt, moonAt } from './sunAndMoon';
import type { WeatherSnapshot } from './weatherSnapshot';

const HOURS_SHOWN = 24;

/** Brings the parts that follow the clock up to date: day or night, the moon, and the hours still to come. */
export function weatherAt(
  weather: Omit<WeatherSnapshot, 'placeId' | 'isNight' | 'moonPhase'>,
  place: Point & { id: string },
  nowMs: number,
): WeatherSnapshot {
  return {
    ...weather,
    placeId: place.id,
    isNight: isNightAt(place, nowMs),
    moonPhase: moonAt(nowMs).phase,
    hourly: weather.hourly.filter(hour => hour.timeMs + HOUR_MS > nowMs).slice(0, HOURS_SHOWN),
  };
}
