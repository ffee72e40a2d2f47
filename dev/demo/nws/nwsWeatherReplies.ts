import { NWS_ORIGIN } from '../../../src/api/providers/nws/nwsRequest';
import { compassPoint } from '../../../src/utils/geo/compass';
import type { Point } from '../../../src/utils/geo/point';
import { HOUR_MS } from '../../../src/utils/time/durations';
import { celsiusToFahrenheit, KM_PER_MILE } from '../../../src/utils/units/units';
import type { DemoWorld } from '../scenario';
import { demoHour, type DemoHour } from '../weather/demoHours';

// A demo grid cell and its station are named after their position, so that no reply needs a memory.
const nameOf = ({ lat, lon }: Point): string => `${lat},${lon}`;
const iconOf = ({ sky }: DemoHour): string => `${NWS_ORIGIN}/icons/land/day/${sky.nwsIcon}?size=small`;
const quantity = (unit: string, value: number): object => ({ unitCode: `wmoUnit:${unit}`, value });

export function pointReply(point: Point): object {
  const cell = `${NWS_ORIGIN}/gridpoints/DEM/${nameOf(point)}`;
  return {
    properties: { forecastHourly: `${cell}/forecast/hourly`, observationStations: `${cell}/stations` },
  };
}

export function stationsReply(point: Point): object {
  return { features: [{ properties: { stationIdentifier: nameOf(point) } }] };
}

export function hourlyReply(point: Point, world: DemoWorld): object {
  const periods = Array.from({ length: 156 }, (_, ahead) => demoHour(point, world, ahead)).map(hour => ({
    startTime: new Date(hour.startMs),
    endTime: new Date(hour.startMs + HOUR_MS),
    temperature: Math.round(celsiusToFahrenheit(hour.tempC)),
    temperatureUnit: 'F',
    relativeHumidity: quantity('percent', hour.humidityPct),
    windSpeed: `${Math.round(hour.windKmh / KM_PER_MILE)} mph`,
    windDirection: compassPoint(hour.windFromDeg),
    icon: iconOf(hour),
    shortForecast: hour.sky.text,
  }));
  return { properties: { periods } };
}

export function observationReply(point: Point, world: DemoWorld): object {
  const hour = demoHour(point, world, 0);
  return {
    properties: {
      timestamp: new Date(hour.startMs),
      textDescription: hour.sky.text,
      icon: iconOf(hour),
      temperature: quantity('degC', hour.tempC),
      windDirection: quantity('degree_(angle)', hour.windFromDeg),
      windSpeed: quantity('km_h-1', hour.windKmh),
      relativeHumidity: quantity('percent', hour.humidityPct),
    },
  };
}
