import { boundsOf } from '../../src/utils/geo/bounds';
import { toPosition } from '../../src/utils/geo/point';
import { encodeCity, type CityIndex } from '../../src/utils/places/cityTable';
import { nameEntry } from '../../src/utils/places/nameIndex';
import { nameWords } from '../../src/utils/places/nameWords';
import type { City } from '../../src/utils/places/place';
import { cluster } from '../archive/catalogue/cluster';
import type { AssetFiles, AssetGroup } from '../assets/assetGroup';
import { spellings } from './spellings';

const MAX_TOWNS_PER_AREA = 300;
const INITIALS = 'abcdefghijklmnopqrstuvwxyz0123456789';

function splitIntoAreas(towns: City[]): City[][] {
  return cluster(
    towns.map(town => ({ ...town, bounds: boundsOf([toPosition(town)]) })),
    MAX_TOWNS_PER_AREA,
  );
}

/** An entry for each spelling of the name, from each of its words on. */
function nameEntries(city: City, row: string): Set<string> {
  const entries = spellings(city)
    .map(nameWords)
    .flatMap(words =>
      words.map((_word, at) =>
        nameEntry(words.slice(at).join(''), at === 0 ? 'firstWord' : 'laterWord', row),
      ),
    );
  return new Set(entries);
}

function nameIndexes(cities: City[], timeZones: string[]): AssetFiles {
  const files: AssetFiles = Object.fromEntries([...INITIALS].map(initial => [`names-${initial}`, '']));
  for (const city of cities) {
    for (const entry of nameEntries(city, encodeCity(city, timeZones))) {
      files[`names-${entry.trimStart().charAt(0)}`] += entry;
    }
  }
  return files;
}

async function build(): Promise<AssetFiles> {
  // Loaded late, so that a run with nothing to rebuild does not pay for the zone map and the borders.
  const { loadCities, loadCityParts, loadCityTable } = await import('./loadCities');
  const { cutBorders } = await import('./borders');
  const timeZones = [...new Set(loadCityTable().map(city => city.timeZone))];
  const areas = splitIntoAreas([...loadCities(), ...loadCityParts()]);
  const index: CityIndex = { timeZones, areas: areas.map(towns => boundsOf(towns.map(toPosition))) };
  const encodeArea = (towns: City[]): string => towns.map(town => encodeCity(town, timeZones)).join('\n');
  return {
    index: JSON.stringify(index),
    borders: JSON.stringify(cutBorders()),
    ...nameIndexes(loadCityTable(), timeZones),
    ...Object.fromEntries(areas.map((towns, number) => [`area-${number}`, encodeArea(towns)])),
  };
}

export const citiesGroup: AssetGroup = {
  name: 'cities',
  inputs: ['scripts/cities', 'src/utils/places'],
  build,
};
