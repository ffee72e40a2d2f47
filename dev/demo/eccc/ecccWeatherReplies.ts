import type { DemoWorld } from '../scenario';
import { demoHour, type DemoHour } from '../weather/demoHours';

/** Close enough for every point in Canada to have a site within reach. */
const SITE_SPACING_DEG = 1.7;

/** A demo site's id is its position, so that no reply needs a memory. */
export function sitesReply(): object {
  const features = [];
  for (let lat = 42; lat < 84; lat += SITE_SPACING_DEG) {
    const stepDeg = SITE_SPACING_DEG / Math.cos((lat * Math.PI) / 180);
    for (let lon = -141; lon < -52 + stepDeg; lon += stepDeg) {
      const coordinates = [lon, lat].map(degrees => Number(degrees.toFixed(2)));
      const id = coordinates.join('_');
      features.push({
        type: 'Feature',
        id,
        properties: { identifier: id },
        geometry: { type: 'Point', coordinates },
      });
    }
  }
  return { type: 'FeatureCollection', features, numberMatched: features.length };
}

const measure = (value: number): object => ({ value: { en: value } });

function conditions({ sky, tempC, windKmh, windFromDeg }: DemoHour): object {
  return {
    condition: { en: sky.text },
    iconCode: { value: sky.ecccIcon },
    temperature: measure(tempC),
    wind: { speed: measure(windKmh), bearing: measure(windFromDeg) },
  };
}

export function cityPageReply(id: string, world: DemoWorld): object {
  const [lon = 0, lat = 0] = id.split('_').map(Number);
  const now = demoHour({ lat, lon }, world, 0);
  const hours = Array.from({ length: 24 }, (_, index) => demoHour({ lat, lon }, world, index + 1));
  return {
    type: 'Feature',
    id,
    properties: {
      currentConditions: {
        ...conditions(now),
        timestamp: { en: new Date(now.startMs) },
        relativeHumidity: measure(now.humidityPct),
      },
      hourlyForecastGroup: {
        hourlyForecasts: hours.map(hour => ({ ...conditions(hour), timestamp: new Date(hour.startMs) })),
      },
    },
  };
}
