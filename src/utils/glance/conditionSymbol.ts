import type { Condition } from '../weather/weatherSnapshot';

const SF_SYMBOLS: Record<Condition, { day: string; night?: string }> = {
  clear: { day: 'sun.max', night: 'moon.stars' },
  partlyCloudy: { day: 'cloud.sun', night: 'cloud.moon' },
  cloudy: { day: 'cloud' },
  wind: { day: 'wind' },
  rain: { day: 'cloud.rain' },
  thunderstorm: { day: 'cloud.bolt.rain' },
  violentStorm: { day: 'cloud.bolt' },
  snow: { day: 'cloud.snow' },
  ice: { day: 'cloud.sleet' },
  fog: { day: 'cloud.fog' },
};

export function conditionSymbol(condition: Condition, isNight: boolean): string {
  const { day, night = day } = SF_SYMBOLS[condition];
  return isNight ? night : day;
}
