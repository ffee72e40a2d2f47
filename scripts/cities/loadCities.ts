import { distanceKm } from '../../src/utils/geo/distance';
import { nameKey } from '../../src/utils/places/nameWords';
import type { City } from '../../src/utils/places/place';
import { enclosingCityFinder } from './cityLimits';
import { readGeoNames } from './geoNames';
import { readSmallCanadianPlaces } from './smallCanadianPlaces';
import { readSmallUsPlaces } from './smallUsPlaces';
import { inFull } from './spellings';
import { tableCity, type TableCity } from './tableCity';

/** In none of the lists, though known for a tornado or as a part of Toronto. */
const UNLISTED = [
  { name: 'Manchester', region: 'SD', lat: 44.37, lon: -97.72 },
  { name: 'Picher', region: 'OK', lat: 36.98, lon: -94.83 },
  { name: 'Elie', region: 'MB', lat: 49.9, lon: -97.76 },
  { name: 'Pine Lake', region: 'AB', lat: 52.11, lon: -113.48 },
  { name: 'Dunrobin', region: 'ON', lat: 45.42, lon: -76.02 },
  { name: 'Alonsa', region: 'MB', lat: 50.8, lon: -98.98 },
  { name: 'Grand Valley', region: 'ON', lat: 43.9, lon: -80.32 },
  { name: 'North York', region: 'ON', lat: 43.76, lon: -79.41, isNeighborhood: true },
  { name: 'Scarborough', region: 'ON', lat: 43.77, lon: -79.26, isNeighborhood: true },
];

const SAME_TOWN_KM = 15;
const USUAL_NEIGHBORHOOD_POPULATION = 10_000;
const CITY_POPULATION = 20_000;
const BIG_CITY_POPULATION = 400_000;

const fullKey = ({ name, region }: City): string => `${nameKey(inFull(name))} ${region}`;
const bareKey = (city: City): string =>
  fullKey({ ...city, name: city.name.replace(/ (City|Town|Village|Center)$/, '') });

/**
 * A supplement's points are centers of areas, some of them offshore, so it adds only the names that
 * are missing. "Boise City" beside Boise is not missing either.
 */
function missingFrom(known: TableCity[], supplement: TableCity[]): TableCity[] {
  const names = new Set(known.map(fullKey));
  const byBareName = new Map(known.map(city => [bareKey(city), city]));
  return supplement.filter(city => {
    const namesake = byBareName.get(bareKey(city));
    return !names.has(fullKey(city)) && (namesake === undefined || distanceKm(city, namesake) > SAME_TOWN_KM);
  });
}

/** GeoNames lists many districts of big cities as towns. The census does not. */
function markDistricts(known: TableCity[], census: TableCity[]): TableCity[] {
  const bigCityAround = enclosingCityFinder(known, BIG_CITY_POPULATION);
  const enclosed = known.filter(
    town => town.county && (town.population ?? 0) < BIG_CITY_POPULATION && bigCityAround(town),
  );
  const districts = new Set(missingFrom(census, enclosed));
  return known.map(town => (districts.has(town) ? { ...town, isNeighborhood: true } : town));
}

function mergeSources(): TableCity[] {
  const census = readSmallUsPlaces();
  const known = markDistricts(readGeoNames(), census);
  const supplement = [...census, ...readSmallCanadianPlaces(known)];
  return [...known, ...missingFrom(known, supplement), ...UNLISTED.map(tableCity)].sort(
    (a, b) =>
      Number(a.isNeighborhood) - Number(b.isNeighborhood) || (b.population ?? 0) - (a.population ?? 0),
  );
}

let table: TableCity[] | undefined;

/** Everything that can be searched for: the towns, biggest first, and then the neighborhoods. */
export function loadCityTable(): TableCity[] {
  return (table ??= mergeSources());
}

/** The towns of both countries, biggest first. */
export function loadCities(): City[] {
  return loadCityTable().filter(city => !city.isNeighborhood);
}

/** Neighborhoods under the name of their city, which carry that name out to the city's edge. */
export function loadCityParts(): City[] {
  const cityAround = enclosingCityFinder(loadCities(), CITY_POPULATION);
  return loadCityTable().flatMap(place => {
    const city = place.isNeighborhood ? cityAround(place) : undefined;
    return city
      ? { ...place, name: city.name, population: place.population ?? USUAL_NEIGHBORHOOD_POPULATION }
      : [];
  });
}
