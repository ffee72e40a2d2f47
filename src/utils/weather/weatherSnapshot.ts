export const CONDITIONS = [
  'clear',
  'partlyCloudy',
  'cloudy',
  'wind',
  'rain',
  'thunderstorm',
  'violentStorm',
  'snow',
  'ice',
  'fog',
] as const;

export type Condition = (typeof CONDITIONS)[number];

export interface HourForecast {
  timeMs: number;
  tempC: number | null;
  symbol: Condition | null;
}

/** Null means that the agency gave no value. */
export interface WeatherSnapshot {
  placeId: string;
  fetchedAtMs: number;
  tempC: number | null;
  windMs: number | null;
  /** Where the wind comes from, in degrees clockwise from north. */
  windFromDeg: number | null;
  humidityPct: number | null;
  symbol: Condition | null;
  isNight: boolean;
  /** 0 is new, 0.5 is full. */
  moonPhase: number;
  hourly: HourForecast[];
}
