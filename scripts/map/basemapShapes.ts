import { merge, mesh } from 'topojson-client';
import type { GeometryObject, Topology } from 'topojson-specification';
import { encodeLine, type BasemapShapes } from '../../src/screens/shared/map/basemapFormat';
import type { Position } from '../../src/utils/geo/point';
import { simplifyLine } from '../../src/utils/geo/simplifyLine';
import { readCensus, readNorthAmerica, readWorld, type AtlasArea, type NaturalEarth } from './atlases';

/** How far simplifying may move a shore. The outline's is under a pixel at the zooms that it is for. */
const TOLERANCE_M = { detail: 0, outline: 4000, otherContinents: 20_000 };
const MIN_RING_LENGTH = 4;
/** Their rings would streak across a flat map. */
const ACROSS_THE_DATE_LINE = ['ATA', 'RUS', 'FJI'];

function areas(atlas: Topology, geometries: AtlasArea[], toleranceM: number): string[][] {
  return merge(atlas, geometries)
    .coordinates.map(rings => rings.map(ring => simplifyLine(ring as Position[], toleranceM)))
    .filter(([outline = []]) => outline.length >= MIN_RING_LENGTH)
    .map(rings => rings.map(encodeLine));
}

/** The lines where two of a collection's areas meet. */
function borders(atlas: Topology, collection: GeometryObject): string[] {
  return mesh(atlas, collection, (a, b) => a !== b).coordinates.map(encodeLine);
}

function regionBorders(continent: NaturalEarth, country: 'USA' | 'CAN'): string[] {
  const geometries = continent.objects.subunits.geometries.filter(
    region => region.properties?.gu === country,
  );
  return borders(continent, { type: 'GeometryCollection', geometries });
}

/** The continent, in a coarse world so that a wide view has no false coast. */
function landAndLakes(continent: NaturalEarth, toleranceM: number): Pick<BasemapShapes, 'land' | 'lakes'> {
  const world = readWorld();
  const countries = continent.objects.countries.geometries;
  const skipped = new Set([...countries.map(({ id }) => id), ...ACROSS_THE_DATE_LINE]);
  const elsewhere = world.objects.countries.geometries.filter(({ id }) => !skipped.has(id));
  return {
    land: [
      ...areas(continent, countries, toleranceM),
      ...areas(world, elsewhere, TOLERANCE_M.otherContinents),
    ],
    lakes: areas(continent, continent.objects.lakes.geometries, toleranceM),
  };
}

/** Enough for a view of the whole continent, and small enough to draw at once. */
export function outlineShapes(): BasemapShapes {
  const continent = readNorthAmerica();
  return {
    ...landAndLakes(continent, TOLERANCE_M.outline),
    rivers: [],
    counties: [],
    states: [
      ...borders(continent, continent.objects.countries),
      ...regionBorders(continent, 'USA'),
      ...regionBorders(continent, 'CAN'),
    ],
  };
}

/** State lines come from the Census, like the counties, since Natural Earth's lie up to a kilometre off. */
export function detailShapes(): BasemapShapes {
  const continent = readNorthAmerica();
  const census = readCensus();
  return {
    ...landAndLakes(continent, TOLERANCE_M.detail),
    rivers: mesh(continent, continent.objects.rivers).coordinates.map(encodeLine),
    counties: borders(census, census.objects.counties),
    states: [
      ...borders(continent, continent.objects.countries),
      ...regionBorders(continent, 'CAN'),
      ...borders(census, census.objects.states),
    ],
  };
}
