import { conditionFromText } from '../../../utils/weather/conditionFromText';
import { CONDITIONS, type Condition } from '../../../utils/weather/weatherSnapshot';

const ICON_CODES: Record<Condition, (number | null)[]> = {
  clear: [0, 1, 30, 31],
  partlyCloudy: [2, 4, 5, 22, 32, 34, 35],
  cloudy: [3, 10, 33],
  wind: [43],
  rain: [6, 11, 12, 13, 28, 36],
  thunderstorm: [9, 19, 39, 46, 47],
  violentStorm: [41, 42, 48],
  snow: [8, 16, 17, 18, 25, 26, 38, 40],
  ice: [7, 14, 15, 27, 37],
  fog: [20, 21, 23, 24, 44, 45],
};

export function ecccCondition(iconCode: number | null, text: string | null): Condition | null {
  return CONDITIONS.find(condition => ICON_CODES[condition].includes(iconCode)) ?? conditionFromText(text);
}
