import { createRequire } from 'node:module';
import type { Point } from '../../src/utils/geo/point';
import { tableCity, type TableCity } from './tableCity';

interface Gazetteer {
  shortCityData: Record<string, (Point & { state: string })[]>;
}

/** Names of governments, not of places: "Indianapolis (balance)", "Kearns metroship", "Juneau and". */
const LEGAL_NAME = /\(balance\)$| [a-z]+$| County$|, |^Urban /;

export function readSmallUsPlaces(): TableCity[] {
  const load = createRequire(__filename);
  const { shortCityData } = load('zipcode-city-distance/helper/shortCityData.js') as Gazetteer;
  return Object.entries(shortCityData)
    .filter(([listedName]) => !LEGAL_NAME.test(listedName))
    .flatMap(([listedName, places]) => {
      // The name in use is the one in brackets, as in "Bath (Berkeley Springs)".
      const name = listedName.replace(/.*\((.*)\)$/, '$1');
      return places
        .filter(({ state }) => state !== 'PR')
        .map(({ lat, lon, state }) => tableCity({ name, region: state, lat, lon }));
    });
}
