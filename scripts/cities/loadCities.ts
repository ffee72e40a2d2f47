import { distanceKm } from '../../src/utils/geo/distance';
import { nameKey } from '../../src/utils/places/nameWords';
import type { City } from '../../src/utils/places/place';
import { readGeoNames } from './geoNames';
import { readSmallCanadianPlaces } from './smallCanadianPlaces';
import { readSmallUsPlaces } from './smallUsPlaces';
import { inFull } from './spellings';
import { tableCity, type TableCity } from './tableCity';

/** Known for a tornado, and too small for any of the lists. */
const TORNADO_TOWNS = [
  { name: 'Manchester', region: 'SD', lat: 44.37, lon: -97.72 },
  { name: 'Picher', region: 'OK', lat: 36.98, lon: -94.83 },
  { name: 'Elie', region: 'MB', lat: 49.9, lon: -97.76 },
  { name: 'Pine Lake', region: 'AB', lat: 52.11, lon: -113.48 },
  { name: 'Dunrobin', region: 'ON', lat: 45.42, lon: -76.02 },
  { name: 'Alonsa', region: 'MB', lat: 50.8, lon: -98.98 },
];

const SAME_TOWN_KM = 15;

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

function mergeSources(): TableCity[] {
  const known = readGeoNames();
  const supplement = [
    ...readSmallUsPlaces(),
    ...readSmallCanadianPlaces(known),
    ...TORNADO_TOWNS.map(tableCity),
  ];
  return [...known, ...missingFrom(known, supplement)].sort(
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
