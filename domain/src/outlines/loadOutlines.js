import { decodeRing, GRID_SIZE } from './ringFormat.js';

const IMPORTERS = {
  coarse: () => import('../../generated/coarseOutlines.cjs'),
  medium: () => import('../../generated/mediumOutlines.cjs'),
  fine: () => import('../../generated/fineOutlines.cjs'),
};

const ringsByResolution = {};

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
 * Loads the closed rings of every country's outline, each with its bounding box in the units of
 * `projectPosition`. A ring that crosses the antimeridian extends beyond [0, 1].
 *
 * @param {'coarse' | 'medium' | 'fine'} resolution Natural Earth's 1:110m, 1:50m or 1:10m scale.
 */
export async function loadOutlines(resolution) {
  const { default: outlineData } = await IMPORTERS[resolution]();
  ringsByResolution[resolution] ??= outlineData.rings.split('\n').map(parseRing);
  return ringsByResolution[resolution];
}

/** Returns the ring's projected points as x0, y0, x1, y1, …, decoding them on first use. */
export function getRingPoints(ring) {
  ring.points ??= decodeRing(ring.encodedPoints).map((coordinate) => coordinate / GRID_SIZE);
  return ring.points;
}
