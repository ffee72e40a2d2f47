import { decodeLine } from '../../src/screens/shared/map/basemapFormat';
import { isInsideArea } from '../../src/utils/geo/area';
import { distanceToPathKm } from '../../src/utils/geo/distance';
import { builtAssets } from '../assets/builtAssets';
import { detailShapes, outlineShapes } from './basemapShapes';
import { labelTiers } from './labelTiers';

const detail = detailShapes();

describe.each([
  ['outline', outlineShapes()],
  ['detailed map', detail],
])('the %s', (_, { land, lakes }) => {
  const covers = (polygons, point) =>
    isInsideArea(
      point,
      polygons.map(rings => rings.map(decodeLine)),
    );

  test.each([
    ['Moore', 35.34, -97.49, true],
    ['Edmonton', 53.55, -113.47, true],
    ['Puerto Rico', 18.22, -66.43, true],
    ['Hawaii', 19.6, -155.5, true],
    ['Lake Michigan', 43.5, -87.1, false],
    ['the Gulf', 26, -90, false],
  ])('knows whether %s is land', (_name, lat, lon, isLand) => {
    expect(covers(land, { lat, lon }) && !covers(lakes, { lat, lon })).toBe(isLand);
  });
});

test('state lines meet at Four Corners', () => {
  const monument = { lat: 36.999, lon: -109.0452 };
  const gapsKm = detail.states.map(line => distanceToPathKm(monument, decodeLine(line)));
  expect(Math.min(...gapsKm)).toBeLessThan(0.3);
});

test('names a city first, its suburb once there is room, and every place in the end', () => {
  const tiers = labelTiers([
    { name: 'Oklahoma City', lat: 35.468, lon: -97.516, population: 681_000 },
    { name: 'Moore', lat: 35.34, lon: -97.487, population: 60_000 },
    { name: 'Next Door', lat: 35.341, lon: -97.487, population: 90 },
    { name: 'Pilger', lat: 42.007, lon: -97.054, population: null },
  ]);
  const firstZoom = name => tiers.find(({ names }) => names.includes(name)).minZoom;

  expect(['Oklahoma City', 'Oklahoma', 'Pilger', 'Moore', 'Next Door'].map(firstZoom)).toEqual([
    3, 4, 6, 9, 11,
  ]);
});

test.each(['map/page', 'basemap/detail', 'basemap/labels'])(
  'the built %s is ASCII, which Hermes stores at half the size',
  async name => {
    expect((await builtAssets.read(name)).match(/[\u0080-\uffff]/)?.[0]).toBeUndefined();
  },
);
