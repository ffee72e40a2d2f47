import type { Condition } from '../../../utils/weather/weatherSnapshot';
import type { IconName } from '../components/Icon';

const ICONS: Record<Condition, { day: IconName; night?: IconName }> = {
  clear: { day: 'weather-sunny', night: 'weather-night' },
  partlyCloudy: { day: 'weather-partly-cloudy', night: 'weather-night-partly-cloudy' },
  cloudy: { day: 'weather-cloudy' },
  wind: { day: 'weather-windy' },
  rain: { day: 'weather-pouring' },
  thunderstorm: { day: 'weather-lightning-rainy' },
  violentStorm: { day: 'weather-tornado' },
  snow: { day: 'weather-snowy' },
  ice: { day: 'weather-snowy-rainy' },
  fog: { day: 'weather-fog' },
};

export function conditionIcon(condition: Condition | null, isNight: boolean): IconName {
  if (condition === null) return 'minus';
  const { day, night = day } = ICONS[condition];
  return isNight ? night : day;
}
