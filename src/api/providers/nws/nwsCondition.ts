import { conditionFromText } from '../../../utils/weather/conditionFromText';
import { CONDITIONS, type Condition } from '../../../utils/weather/weatherSnapshot';

const ICON_CODES: Record<Condition, string[]> = {
  clear: ['skc', 'few', 'hot', 'cold'],
  partlyCloudy: ['sct'],
  cloudy: ['bkn', 'ovc'],
  wind: ['wind_skc', 'wind_few', 'wind_sct', 'wind_bkn', 'wind_ovc'],
  rain: ['rain', 'rain_showers', 'rain_showers_hi'],
  thunderstorm: ['tsra', 'tsra_sct', 'tsra_hi'],
  violentStorm: ['tornado', 'hurricane', 'tropical_storm'],
  snow: ['snow', 'blizzard'],
  ice: ['rain_snow', 'rain_sleet', 'snow_sleet', 'sleet', 'fzra', 'rain_fzra', 'snow_fzra'],
  fog: ['fog', 'haze', 'smoke', 'dust'],
};

/** Reads the first code of an icon's path. Icons are deprecated, so the text stands in for them. */
export function nwsCondition(iconPath: string | null, text: string | null): Condition | null {
  const code = iconPath?.match(/\/(?:day|night)\/(\w+)/)?.[1] ?? '';
  return CONDITIONS.find(condition => ICON_CODES[condition].includes(code)) ?? conditionFromText(text);
}
