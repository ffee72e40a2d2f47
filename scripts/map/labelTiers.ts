import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { encodeLine, type LabelTier } from '../../src/screens/shared/map/basemapFormat';
import { toPosition, type Position } from '../../src/utils/geo/point';
import type { City } from '../../src/utils/places/place';
import { regionName } from '../../src/utils/places/regions';
import { readNorthAmerica } from './atlases';

const ZOOMS = [3, 4, 5, 6, 7, 8, 9, 10, 11];
const LAST_ZOOM = 11;
const REGION_ZOOM = 4;
/** The room that a name needs around it: about 64 pixels at zoom 0, halved at each zoom after. */
const SPACING_KM = 3900;
const SIZES = ['city', 'town', 'village'] as const;

function sizeOf({ population }: City): (typeof SIZES)[number] {
  if (population === null || population < 8000) return 'village';
  return population < 150_000 ? 'town' : 'city';
}

/** However lonely, a small place is not named on a view of half the continent. */
const EARLIEST_ZOOM = { city: 3, town: 4, village: 6 };

/** For each place, the first zoom at which no larger place that is already named crowds it. */
function firstZooms(cities: City[]): number[] {
  const index = new KDBush(cities.length);
  cities.forEach(({ lon, lat }) => index.add(lon, lat));
  index.finish();

  const zooms = cities.map(() => LAST_ZOOM);
  for (const zoom of ZOOMS.filter(each => each < LAST_ZOOM)) {
    const crowded = new Set<number>();
    const claimRoom = ({ lon, lat }: City): void =>
      around(index, lon, lat, Infinity, SPACING_KM / 2 ** zoom).forEach(row => crowded.add(row));
    cities.filter((_, row) => zooms[row] !== LAST_ZOOM).forEach(claimRoom);
    cities.forEach((city, row) => {
      if (crowded.has(row) || zoom < EARLIEST_ZOOM[sizeOf(city)]) return;
      zooms[row] = zoom;
      claimRoom(city);
    });
  }
  return zooms;
}

function tier(kind: LabelTier['kind'], minZoom: number, labels: [string, Position][]): LabelTier {
  // Neighbours in a row make short steps, which encode in fewer characters.
  const sorted = labels.toSorted(
    ([, a], [, b]) => Math.floor(a[1] * 2) - Math.floor(b[1] * 2) || a[0] - b[0],
  );
  return {
    kind,
    minZoom,
    names: sorted.map(([name]) => name),
    points: encodeLine(sorted.map(([, position]) => position)),
  };
}

function regionLabels(): [string, Position][] {
  return readNorthAmerica().objects.subunits.geometries.flatMap(({ id, properties }): [string, Position][] =>
    properties?.ct ? [[regionName(String(id)), properties.ct]] : [],
  );
}

/** `cities` come largest first. */
export function labelTiers(cities: City[]): LabelTier[] {
  const zooms = firstZooms(cities);
  const townTiers = ZOOMS.flatMap(zoom =>
    SIZES.map(size => {
      const towns = cities.filter((city, row) => zooms[row] === zoom && sizeOf(city) === size);
      return tier(
        size,
        zoom,
        towns.map(town => [town.name, toPosition(town)]),
      );
    }),
  );
  return [tier('region', REGION_ZOOM, regionLabels()), ...townTiers];
}
