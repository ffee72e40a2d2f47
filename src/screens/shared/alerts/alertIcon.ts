import type { Alert } from '../../../utils/alerts/alert';
import type { IconName } from '../components/Icon';

/** The first match wins. A tornado watch keeps the plain triangle, so that it never looks like a warning. */
const ICONS: [RegExp, IconName][] = [
  [/tornado warning/i, 'weather-tornado'],
  [/thunderstorm/i, 'weather-lightning'],
  [/hurricane|tropical|typhoon/i, 'weather-hurricane'],
  [/flood|rainfall|surge/i, 'home-flood'],
  [/winter|snow|blizzard|\bice\b|freez|frost|cold/i, 'snowflake'],
  [/heat/i, 'thermometer-high'],
  [/fire|red flag/i, 'fire'],
  [/fog|smoke|dust|air quality/i, 'weather-fog'],
  [/wind|gale/i, 'weather-windy'],
  [/marine|craft|surf|rip current|beach|tsunami/i, 'waves'],
  [/statement/i, 'information-outline'],
];

export function alertIcon({ event }: Alert): IconName {
  return ICONS.find(([pattern]) => pattern.test(event))?.[1] ?? 'alert';
}
