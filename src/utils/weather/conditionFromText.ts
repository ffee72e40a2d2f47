import type { Condition } from './weatherSnapshot';

/** The first match wins, so "Thunderstorms and Rain" is a thunderstorm and "Freezing Fog" is fog. */
const PATTERNS: [RegExp, Condition][] = [
  [/tornado|funnel|waterspout|hurricane|tropical storm/i, 'violentStorm'],
  [/thunder|t-storm/i, 'thunderstorm'],
  [/freezing (rain|drizzle)|sleet|pellets|wintry mix|rain.*(snow|flurries)|snow.*rain/i, 'ice'],
  [/snow|flurries|blizzard|ice crystals/i, 'snow'],
  [/rain|shower|drizzle/i, 'rain'],
  [/fog|mist|haze|smoke|dust/i, 'fog'],
  [/wind|breezy|blustery/i, 'wind'],
  [/partly|mix of sun/i, 'partlyCloudy'],
  [/clear|sunny|fair|few clouds/i, 'clear'],
  [/cloud|overcast/i, 'cloudy'],
];

/** Reads an agency's words for the sky, for when its icon code is missing or unknown. */
export function conditionFromText(text: string | null): Condition | null {
  return PATTERNS.find(([pattern]) => pattern.test(text ?? ''))?.[1] ?? null;
}
