import CheapRuler from 'cheap-ruler';
import { find as findZones } from 'geo-tz/all';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceToPathKm } from '../../../src/utils/geo/distance';
import { toPosition, type Position } from '../../../src/utils/geo/point';
import { placeLabel, type City, type Country } from '../../../src/utils/places/place';
import type { TornadoRecord } from '../../../src/utils/tornadoes/tornado';
import { tornadoPath } from '../../../src/utils/tornadoes/tornadoPath';
import type { Report } from '../importers/report';

const SAMPLE_STEP_KM = 8;
const TOWNS_PER_SAMPLE = 3;
const PEOPLE_PER_KM2 = 1000;

export type Gazetteer = (report: Report) => Pick<TornadoRecord, 'nearPlace' | 'timeZone'>;

function samplesAlong(path: Position[], lat: number): Position[] {
  const ruler = new CheapRuler(lat);
  const length = Math.round(ruler.lineDistance(path) / SAMPLE_STEP_KM);
  return Array.from({ length }, (_sample, at) => ruler.along(path, (at + 1) * SAMPLE_STEP_KM));
}

/** Negative inside the town. Measuring to its edge makes a city that was struck outrank a hamlet that was too. */
function distanceToEdgeKm(town: City, path: Position[]): number {
  return distanceToPathKm(town, path) - Math.sqrt((town.population ?? 0) / PEOPLE_PER_KM2 / Math.PI);
}

/** Gives a tornado the place that it is titled after, and the time zone of its touchdown. */
export function createGazetteer(towns: City[]): Gazetteer {
  const index = new KDBush(towns.length, 16);
  for (const { lon, lat } of towns) index.add(lon, lat);
  index.finish();
  const inhabitedZones = new Set(towns.map(({ country, timeZone }) => `${country} ${timeZone}`));

  const nearest = ([lon, lat]: Position, country: Country): City[] =>
    around(index, lon, lat, TOWNS_PER_SAMPLE, Infinity, at => towns[at]?.country === country).flatMap(
      at => towns[at] ?? [],
    );

  return report => {
    const { country, start, place, region } = report;
    const path = tornadoPath(report);
    const candidates = [toPosition(start), ...samplesAlong(path, start.lat)].flatMap(at =>
      nearest(at, country),
    );
    const [atTouchdown] = candidates;
    if (atTouchdown === undefined) throw new Error(`The city table has no town in ${country}`);
    const town = candidates.reduce((best, other) =>
      distanceToEdgeKm(other, path) < distanceToEdgeKm(best, path) ? other : best,
    );
    // At sea or just over the border, the nearest town's zone is the one that people went by.
    const zone = findZones(start.lat, start.lon).find(name => inhabitedZones.has(`${country} ${name}`));
    return {
      nearPlace: placeLabel(place === null ? town : { name: place, region }),
      timeZone: zone ?? atTouchdown.timeZone,
    };
  };
}
