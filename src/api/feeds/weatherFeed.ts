import type { Place } from '../../utils/places/place';
import { DAY_MS, MINUTE_MS } from '../../utils/time/durations';
import { currentWeather } from '../../utils/weather/currentWeather';
import { weatherAt } from '../../utils/weather/weatherAt';
import type { WeatherSnapshot } from '../../utils/weather/weatherSnapshot';
import { WEATHER_LOADERS } from './agencyWeather';
import type { Feed } from './feed';

export const weatherFeed: Feed<Place, WeatherSnapshot> = {
  freshMs: 15 * MINUTE_MS,
  keepMs: DAY_MS,
  key: ({ lat, lon }) => `weather/${lat},${lon}`,
  async load(place, context) {
    const weather = await WEATHER_LOADERS[place.country](place, context);
    const nowMs = context.clock.nowMs();
    const current = currentWeather(weather, nowMs);
    if (Object.values(current).every(value => value === null)) {
      throw new RangeError('The reply holds no weather for the present');
    }
    const hourly = weather.hours.map(({ timeMs, tempC, symbol }) => ({ timeMs, tempC, symbol }));
    return weatherAt({ ...current, hourly, fetchedAtMs: nowMs }, place, nowMs);
  },
};
