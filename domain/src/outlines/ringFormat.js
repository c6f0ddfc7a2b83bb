import { decodeDeltas, encodeDeltas } from '../encoding/index.js';

/** Grid cells across the Mercator world: 305 m each at the equator, finer than the source data. */
const GRID_SIZE = 2 ** 17;

/** Returns one line of text for a ring of projected `{ x, y }` points. */
export function formatRing(countryCode, points) {
  const xs = points.map(({ x }) => Math.round(x * GRID_SIZE));
  const ys = points.map(({ y }) => Math.round(y * GRID_SIZE));
  const box = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  const coordinates = xs.flatMap((x, index) => [x, ys[index]]);
  return [countryCode, ...box, encodeDeltas(coordinates, 2)].join(' ');
}

function parseRing(line) {
  const [countryCode, minX, minY, maxX, maxY, encodedPoints] = line.split(' ');
  return {
    countryCode,
    minX: minX / GRID_SIZE,
    minY: minY / GRID_SIZE,
    maxX: maxX / GRID_SIZE,
    maxY: maxY / GRID_SIZE,
    encodedPoints,
    points: null,
  };
}

/**
 * Returns the closed rings of every country's outline, each with its bounding box in the units of
 * `projectPosition`. A ring that crosses the antimeridian extends beyond [0, 1].
 */
export function parseOutlines(text) {
  return text.split('\n').map(parseRing);
}

/** Returns the ring's projected points as x0, y0, x1, y1, …, decoding them on first use. */
export function getRingPoints(ring) {
  ring.points ??= decodeDeltas(ring.encodedPoints, 2).map((coordinate) => coordinate / GRID_SIZE);
  return ring.points;
}
