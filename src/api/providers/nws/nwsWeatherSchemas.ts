import * as v from 'valibot';
import { compassBearingDeg } from '../../../utils/geo/compass';
import { fahrenheitToCelsius, kmhToMetresPerSecond, mphToMetresPerSecond } from '../../../utils/units/units';
import type { WeatherSample } from '../../../utils/weather/currentWeather';
import { instantSchema, orNull, readEach, wordsOrNull } from '../wireSchemas';
import { nwsCondition } from './nwsCondition';

type Conversions = Map<string, (value: number) => number>;

const TO_CELSIUS: Conversions = new Map([
  ['degC', celsius => celsius],
  ['degF', fahrenheitToCelsius],
]);
const TO_METRES_PER_SECOND: Conversions = new Map([
  ['km_h-1', kmhToMetresPerSecond],
  ['km/h', kmhToMetresPerSecond],
  ['mph', mphToMetresPerSecond],
]);

/** Null for a unit that is not in the table: a guess could be far off. */
function convert(value: number, unit: string, conversions: Conversions): number | null {
  return conversions.get(unit)?.(value) ?? null;
}

const quantity = (conversions: Conversions): v.GenericSchema<unknown, number | null> =>
  v.pipe(
    v.object({ value: v.number(), unitCode: v.string() }),
    v.transform(({ value, unitCode }) => convert(value, unitCode.replace(/^\w+:/, ''), conversions)),
  );

const plainValue = orNull(
  v.pipe(
    v.object({ value: v.number() }),
    v.transform(({ value }) => value),
  ),
);

/** "7 mph", or the upper end of "5 to 10 mph". */
const speedInWords = v.pipe(
  v.string(),
  v.transform(text => {
    const [, speed, unit = ''] = /(\d+) (mph|km\/h)/.exec(text) ?? [];
    return convert(Number(speed), unit, TO_METRES_PER_SECOND);
  }),
);

const periodSchema = v.pipe(
  v.object({
    startTime: instantSchema,
    temperature: orNull(
      v.union([
        v.number(),
        v.pipe(
          quantity(TO_CELSIUS),
          v.transform(celsius => ({ celsius })),
        ),
      ]),
    ),
    temperatureUnit: v.fallback(v.string(), 'F'),
    windSpeed: orNull(v.union([speedInWords, quantity(TO_METRES_PER_SECOND)])),
    windDirection: orNull(v.pipe(v.string(), v.transform(compassBearingDeg))),
    relativeHumidity: plainValue,
    icon: wordsOrNull,
    shortForecast: wordsOrNull,
  }),
  v.transform((period): WeatherSample => ({
    timeMs: period.startTime,
    tempC:
      typeof period.temperature === 'number'
        ? convert(period.temperature, `deg${period.temperatureUnit}`, TO_CELSIUS)
        : (period.temperature?.celsius ?? null),
    windMs: period.windSpeed,
    windFromDeg: period.windDirection,
    humidityPct: period.relativeHumidity,
    symbol: nwsCondition(period.icon, period.shortForecast),
  })),
);

export const hourlySchema = v.pipe(
  v.object({ properties: v.object({ periods: v.array(v.unknown()) }) }),
  v.transform(({ properties }) => readEach(periodSchema, properties.periods).items),
);

export const observationSchema = v.pipe(
  v.object({
    properties: v.object({
      timestamp: instantSchema,
      temperature: orNull(quantity(TO_CELSIUS)),
      windSpeed: orNull(quantity(TO_METRES_PER_SECOND)),
      windDirection: plainValue,
      relativeHumidity: plainValue,
      icon: wordsOrNull,
      textDescription: wordsOrNull,
    }),
  }),
  v.transform(({ properties: observed }): WeatherSample => ({
    timeMs: observed.timestamp,
    tempC: observed.temperature,
    windMs: observed.windSpeed,
    windFromDeg: observed.windDirection,
    humidityPct: observed.relativeHumidity,
    symbol: nwsCondition(observed.icon, observed.textDescription),
  })),
);
