import CheapRuler from 'cheap-ruler';
import { find as findZones } from 'geo-tz/all';
import KDBush from 'kdbush';
import { boundsOf } from '../../../src/utils/geo/bounds';
import { distanceToPathKm } from '../../../src/utils/geo/distance';
import { placeLabel, type City } from '../../../src/utils/places/place';
import type { TornadoEvent } from '../../../src/utils/tornadoes/tornado';
import { tornadoPath } from '../../../src/utils/tornadoes/tornadoPath';
import { radiusKm } from '../../cities/cityLimits';
import type { Site } from '../importers/report';

const REACHES_KM = [12, 30, 100, 500, 3000];

type Located = Pick<TornadoEvent, 'country' | 'start' | 'end' | 'trackGeo'>;

type Gazetteer = (tornado: Located, site: Site) => Pick<TornadoEvent, 'nearPlace' | 'timeZone'>;

/** Gives a tornado the place that it is titled after, and the time zone of its touchdown. */
export function createGazetteer(towns: City[]): Gazetteer {
  const index = new KDBush(towns.length);
  for (const { lon, lat } of towns) index.add(lon, lat);
  index.finish();
  const inhabitedZones = new Set(towns.map(({ country, timeZone }) => country + timeZone));

  /** Measured to the town's edge, so that a city that was struck outranks a hamlet that was too. */
  function closestTown(tornado: Located): City {
    const path = tornadoPath(tornado);
    const ruler = new CheapRuler(tornado.start.lat);
    for (const reachKm of REACHES_KM) {
      const [closest] = index
        .range(...ruler.bufferBBox(boundsOf(path), reachKm))
        .map(at => towns[at])
        .filter((town): town is City => town?.country === tornado.country)
        .map(town => ({ town, km: distanceToPathKm(town, path) - radiusKm(town) }))
        .sort((a, b) => a.km - b.km);
      if (closest && closest.km <= reachKm) return closest.town;
    }
    throw new Error(`No town in ${tornado.country} is near ${tornado.start.lat}, ${tornado.start.lon}`);
  }

  return (tornado, site) => {
    const { country, start } = tornado;
    const town = closestTown(tornado);
    // At sea or just over the border, the town's zone is the one that people went by.
    const zone = findZones(start.lat, start.lon).find(name => inhabitedZones.has(country + name));
    return {
      nearPlace: placeLabel(site.name ? { name: site.name, region: site.region } : town),
      timeZone: zone ?? town.timeZone,
    };
  };
}
