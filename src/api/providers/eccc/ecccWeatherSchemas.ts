import * as v from 'valibot';
import { kmhToMetresPerSecond } from '../../../utils/units/units';
import type { AgencyWeather, WeatherSample } from '../../../utils/weather/currentWeather';
import { instantSchema, orNull, wordsOrNull, wordsSchema } from '../wireSchemas';
import { ecccCondition } from './ecccCondition';

/** The English half of a bilingual value. */
const english = <T>(schema: v.GenericSchema<unknown, T>): v.GenericSchema<unknown, T> =>
  v.pipe(
    v.object({ en: v.unknown() }),
    v.transform(({ en }) => en),
    schema,
  );

const numeric = v.union([
  v.number(),
  v.pipe(
    wordsSchema,
    v.transform(text => (/^calm$/i.test(text) ? 0 : Number(text))),
    v.finite(),
  ),
]);

const measure = orNull(
  v.pipe(
    v.object({ value: english(numeric) }),
    v.transform(({ value }) => value),
  ),
);

/** Current conditions or one forecast hour. Gusts and wind chill are left out: old values linger in them. */
const sampleSchema = v.pipe(
  v.object({
    timestamp: v.union([instantSchema, english(instantSchema)]),
    temperature: measure,
    relativeHumidity: measure,
    wind: orNull(v.object({ speed: measure, bearing: measure })),
    iconCode: orNull(v.object({ value: numeric })),
    condition: orNull(english(wordsSchema)),
  }),
  v.transform(({ timestamp, temperature, relativeHumidity, wind, iconCode, condition }): WeatherSample => {
    const windKmh = wind?.speed ?? null;
    return {
      timeMs: timestamp,
      tempC: temperature,
      windMs: windKmh === null ? null : kmhToMetresPerSecond(windKmh),
      windFromDeg: wind?.bearing ?? null,
      humidityPct: relativeHumidity,
      symbol: ecccCondition(iconCode?.value ?? null, condition),
    };
  }),
);

export const cityPageSchema = v.pipe(
  v.object({
    properties: v.object({
      currentConditions: orNull(sampleSchema),
      hourlyForecastGroup: orNull(v.object({ hourlyForecasts: v.array(orNull(sampleSchema)) })),
    }),
  }),
  v.transform(({ properties }): AgencyWeather => ({
    observation: properties.currentConditions,
    hours: properties.hourlyForecastGroup?.hourlyForecasts.filter(hour => hour !== null) ?? [],
  })),
);

export const siteSchema = v.pipe(
  v.object({
    id: wordsOrNull,
    properties: orNull(v.object({ identifier: wordsSchema })),
    geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
  }),
  v.transform(
    ({
      id,
      properties,
      geometry: {
        coordinates: [lon, lat],
      },
    }) => ({ id: properties?.identifier ?? id, lat, lon }),
  ),
  v.object({ id: v.string(), lat: v.number(), lon: v.number() }),
);
