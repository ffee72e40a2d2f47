import { distanceToAreaKm, isInsideArea } from './area';
import { boundsAround, boundsOf } from './bounds';
import { compassPoint } from './compass';
import { bearingDeg, distanceKm, distanceToPathKm } from './distance';

const square = (west, south, size) => [
  [west, south],
  [west + size, south],
  [west + size, south + size],
  [west, south + size],
  [west, south],
];

test('a degree of latitude in Oklahoma is 111 km', () => {
  expect(distanceKm({ lat: 35, lon: -97 }, { lat: 36, lon: -97 })).toBeCloseTo(110.95, 1);
});

test('measures to the middle of a path, not to its ends', () => {
  const path = [
    [-98, 35],
    [-96, 35],
  ];
  expect(distanceToPathKm({ lat: 35.1, lon: -97 }, path)).toBeCloseTo(11.1, 1);
  expect(distanceToPathKm({ lat: 35.1, lon: -98 }, path.slice(0, 1))).toBeCloseTo(11.1, 1);
});

test('an area holds its edge but not its holes', () => {
  const area = [[square(-98, 35, 2), square(-97.5, 35.5, 1)]];
  expect(isInsideArea({ lat: 35, lon: -97 }, area)).toBe(true);
  expect(isInsideArea({ lat: 36, lon: -97 }, area)).toBe(false);
  expect(distanceToAreaKm({ lat: 35.2, lon: -97 }, area)).toBe(0);
  expect(distanceToAreaKm({ lat: 34.9, lon: -97 }, area)).toBeCloseTo(11.1, 1);
});

test('bounds enclose their points and their radius', () => {
  expect(boundsOf(square(-98, 35, 2))).toEqual([-98, 35, -96, 37]);
  expect(boundsAround({ lat: 35, lon: -97 }, 111)[3]).toBeCloseTo(36, 2);
});

test('names a direction on either rose', () => {
  expect(compassPoint(bearingDeg({ lat: 35, lon: -97 }, { lat: 35, lon: -98 }))).toBe('W');
  expect([compassPoint(157), compassPoint(157, 8), compassPoint(355)]).toEqual(['SSE', 'SE', 'N']);
});
