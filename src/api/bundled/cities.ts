import { distanceToAreaKm, isInsideArea } from '../../utils/geo/area';
import { boundsAround, boundsOverlap } from '../../utils/geo/bounds';
import type { Circle } from '../../utils/geo/circle';
import { distanceKm } from '../../utils/geo/distance';
import type { Bounds, Point } from '../../utils/geo/point';
import { readCityQuery } from '../../utils/places/cityQuery';
import { decodeCity, type Borders, type CityIndex } from '../../utils/places/cityTable';
import { searchNameIndex } from '../../utils/places/nameIndex';
import { namePoint } from '../../utils/places/namePoint';
import { COUNTRIES, type City, type Country, type Locality } from '../../utils/places/place';
import type { Assets } from '../ports';
import { openFolder } from './openFolder';

/** In Canada and Alaska they reach a town from the top of the Arctic. Elsewhere only open sea lies beyond them. */
const LOCATE_RADII_KM = { north: [20, 80, 300, 1500], south: [20, 80, 150] };
const SOUTH_OF_ALASKA_LAT = 50;
/** The border outline puts a few riverside towns on the wrong bank, so in a town's centre the table wins. */
const TOWN_CENTRE_KM = 0.4;

export interface Cities {
  /** Up to ten suggestions: exact names first, then the biggest places. */
  search(text: string): Promise<City[]>;
  /** Names any point after a nearby town, keeping its position. Null outside the U.S. and Canada. */
  locate(point: Point): Promise<Locality | null>;
  /** The towns in a box, biggest first, without neighborhoods. */
  within(bounds: Bounds): Promise<City[]>;
  /** The countries that a circle touches. */
  countriesNear(circle: Circle): Promise<Country[]>;
}

export function createCities(assets: Assets): Cities {
  const { read, json } = openFolder(assets, 'cities');
  const readIndex = (): Promise<CityIndex> => json('index');
  const readBorders = (): Promise<Borders> => json('borders');

  async function search(text: string): Promise<City[]> {
    const meanings = readCityQuery(text);
    if (meanings === null) return [];
    const initial = meanings.nameOnly.key.charAt(0);
    const [index, names] = await Promise.all([readIndex(), read(`names-${initial}`, String)]);
    return searchNameIndex(names, meanings).map(row => decodeCity(row, index.timeZones));
  }

  async function rowsWithin(bounds: Bounds): Promise<City[]> {
    const { areas, timeZones } = await readIndex();
    const decode = (text: string): City[] => text.split('\n').map(row => decodeCity(row, timeZones));
    const pieces = areas.flatMap((area, at) =>
      boundsOverlap(area, bounds) ? [read(`area-${at}`, decode)] : [],
    );
    return (await Promise.all(pieces))
      .flat()
      .filter(({ lat, lon }) => boundsOverlap([lon, lat, lon, lat], bounds))
      .sort((a, b) => (b.population ?? 0) - (a.population ?? 0));
  }

  async function within(bounds: Bounds): Promise<City[]> {
    return (await rowsWithin(bounds)).filter(town => !town.isNeighborhood);
  }

  async function around(point: Point, radiusKm: number): Promise<City[]> {
    // The western Aleutians lie across the date line from every town.
    const centre = { lat: point.lat, lon: point.lon > 0 ? point.lon - 360 : point.lon };
    return (await rowsWithin(boundsAround(centre, radiusKm))).filter(
      town => distanceKm(point, town) <= radiusKm,
    );
  }

  async function locate(point: Point): Promise<Locality | null> {
    const [borders, here] = await Promise.all([readBorders(), around(point, TOWN_CENTRE_KM)]);
    const country = COUNTRIES.find(code => isInsideArea(point, borders[code]));
    const centres = here.filter(town => !town.isNeighborhood);
    if (centres.length > 0 || country === undefined) return namePoint(point, centres);
    const isNorth = country === 'CA' || point.lat > SOUTH_OF_ALASKA_LAT;
    for (const radiusKm of LOCATE_RADII_KM[isNorth ? 'north' : 'south']) {
      const towns = (await around(point, radiusKm)).filter(town => town.country === country);
      if (towns.length > 0) return namePoint(point, towns);
    }
    return null;
  }

  async function countriesNear({ centre, radiusKm }: Circle): Promise<Country[]> {
    const borders = await readBorders();
    return COUNTRIES.filter(code => distanceToAreaKm(centre, borders[code]) <= radiusKm);
  }

  return { search, locate, within, countriesNear };
}
