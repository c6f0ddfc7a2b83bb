import { loadOutlines } from '../../testing/outlineFiles';
import { layOutLabels, layOutMarkers } from './overlayLayout';
import { interpolateRoute, projectLine } from './routeLines';
import { buildLandPath, buildRoutePath } from './svgPaths';
import { fitPositions, getScaleBar, getScreenPoint, panViewport, zoomViewport } from './viewport';

const SIZE = { width: 390, height: 300 };
const FIT_OPTIONS = { padding: { top: 30, right: 30, bottom: 30, left: 30 }, minSpanKm: 4 };
const AUCKLAND = { lat: -37.008, lng: 174.792 };
const RAROTONGA = { lat: -21.203, lng: -159.806 };
const LISBON = { lat: 38.717, lng: -9.133 };

test('the line from Auckland to Rarotonga spans 25° across 180°, in one piece and in view', () => {
  const positions = interpolateRoute([AUCKLAND, RAROTONGA]);
  const line = projectLine(positions);
  expect(Math.round((line.maxX - line.minX) * 360)).toBe(25);
  expect([line.minX < 1, line.maxX > 1]).toEqual([true, true]);

  const viewport = fitPositions(positions, SIZE, FIT_OPTIONS);
  expect(buildRoutePath([line], viewport).match(/M/g)).toHaveLength(1);
  const [start, end] = [AUCKLAND, RAROTONGA].map((position) => getScreenPoint(viewport, position));
  expect(start.x).toBeGreaterThan(29);
  expect(end.x).toBeGreaterThan(start.x);
  expect(end.x).toBeLessThan(361);
});

test('a long route follows the great circle, and a repeated stop adds nothing', () => {
  const positions = interpolateRoute([
    { lat: 51.5, lng: 0 },
    { lat: 35.7, lng: 139.7 },
  ]);
  expect(Math.max(...positions.map(({ lat }) => lat))).toBeGreaterThan(70);
  expect(interpolateRoute([LISBON, LISBON])).toEqual([LISBON]);
});

test.each([[[]], [[LISBON]], [[{ lat: 90, lng: 180 }]]])('fitting %j is finite', (positions) => {
  expect(Object.values(fitPositions(positions, SIZE, FIT_OPTIONS)).every(Number.isFinite)).toBe(
    true,
  );
});

test('zooming keeps its focus stationary, and panning moves the content', () => {
  const viewport = panViewport(fitPositions([LISBON], SIZE, FIT_OPTIONS), 50, -20);
  const focus = getScreenPoint(viewport, LISBON);
  const expected = { x: expect.closeTo(245), y: expect.closeTo(130) };
  expect(focus).toEqual(expected);
  expect(getScreenPoint(zoomViewport(viewport, 2, focus), LISBON)).toEqual(expected);
});

test('the scale bar shows a round distance at its true length', () => {
  expect(getScaleBar(fitPositions([LISBON], SIZE, FIT_OPTIONS), 100)).toEqual({
    distanceKm: 1,
    width: expect.closeTo(75),
  });
});

test('overlapping markers become dots, except the selected one', () => {
  const markers = Array.from({ length: 1000 }, (_, id) => ({ id, ...LISBON }));
  const { pins, dots } = layOutMarkers(markers, fitPositions(markers, SIZE, FIT_OPTIONS), 500);
  expect(pins.map(({ marker }) => marker.id)).toEqual([500]);
  expect(dots).toHaveLength(999);
});

test('labels at one position take different sides until none is free', () => {
  const places = ['A', 'B', 'C', 'D'].map((name) => ({ name, ...LISBON }));
  const labels = layOutLabels(places, fitPositions(places, SIZE, FIT_OPTIONS), {});
  expect(labels.map(({ box }) => box.textAlign)).toEqual(['left', 'right']);
});

test('the name of a place under a pin goes beside the head of the pin', () => {
  const viewport = fitPositions([LISBON], SIZE, FIT_OPTIONS);
  const { pins } = layOutMarkers([{ id: 'a', ...LISBON }], viewport);
  const [{ box }] = layOutLabels([{ name: 'Lisbon', ...LISBON }], viewport, { pins });
  expect(box.left - pins[0].x).toBeGreaterThan(23);
  expect(box.top + box.height).toBeLessThan(pins[0].y);
});

test('a label avoids the route', () => {
  const routeLines = [[LISBON, { ...LISBON, lng: -9 }]];
  const viewport = fitPositions([LISBON], SIZE, FIT_OPTIONS);
  const [label] = layOutLabels([{ name: 'Lisbon', ...LISBON }], viewport, { routeLines });
  expect(label.box.textAlign).toBe('right');
});

test.each([
  ['Bali', 'ID', { lat: -8.45, lng: 115.19 }],
  ['Malta', 'MT', { lat: 35.9, lng: 14.4 }],
  ['Fiji east of 180°', 'FJ', { lat: -16.83, lng: -179.97 }],
  ['Moscow', 'RU', { lat: 55.75, lng: 37.62 }],
])('the outline around %s is present and short', async (_name, countryCode, position) => {
  const rings = (await loadOutlines('medium')).filter((ring) => ring.countryCode === countryCode);
  const path = buildLandPath(rings, fitPositions([position], SIZE, { minSpanKm: 50 }));
  expect(path).toMatch(/^M[-\d. LMZ]{20,2000}Z$/);
});
