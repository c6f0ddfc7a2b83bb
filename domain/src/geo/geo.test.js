import { assert, double, property, record } from 'fast-check';
import {
  formatDistance,
  getBounds,
  getBoundsAround,
  getDistanceKm,
  getRouteDistanceKm,
  projectPosition,
  unprojectPoint,
} from './index.js';

const LONDON = { lat: 51.47, lng: -0.454 };
const NEW_YORK = { lat: 40.64, lng: -73.779 };
const AUCKLAND = { lat: -37, lng: 175 };
const RAROTONGA = { lat: -21, lng: -160 };

test('distances follow the great circle, also across 180°', () => {
  expect(getDistanceKm(LONDON, NEW_YORK)).toBeCloseTo(5540, -1);
  expect(getDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.2, 1);
});

test('a route skips places without coordinates', () => {
  const route = [LONDON, { lat: null, lng: null }, NEW_YORK, LONDON];
  expect(getRouteDistanceKm(route)).toBeCloseTo(2 * getDistanceKm(LONDON, NEW_YORK));
  expect(getRouteDistanceKm([])).toBe(0);
});

test('bounds take the short way around the world', () => {
  expect(getBounds([RAROTONGA, AUCKLAND])).toEqual({
    south: -37,
    north: -21,
    west: 175,
    east: 200,
  });
  expect(getBounds([LONDON, NEW_YORK])).toMatchObject({ west: NEW_YORK.lng, east: LONDON.lng });
  expect(getBounds([])).toBeNull();
});

test('bounds around a position near a pole span every longitude', () => {
  const { north, west, east } = getBoundsAround({ lat: 89, lng: 10 }, 500);
  expect([north, east - west]).toEqual([90, 360]);
});

test('unprojectPoint inverts projectPosition', () => {
  const positions = record({
    lat: double({ min: -85, max: 85, noNaN: true }),
    lng: double({ min: -180, max: 180, noNaN: true }),
  });
  assert(
    property(positions, (position) => {
      expect(getDistanceKm(unprojectPoint(projectPosition(position)), position)).toBeCloseTo(0, 6);
    }),
    { seed: 2027 },
  );
});

test.each([
  [0.347, '350 m'],
  [0.999, '1 km'],
  [4.24, '4.2 km'],
  [12_480.4, '12,480 km'],
])('formatDistance(%p) is %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
