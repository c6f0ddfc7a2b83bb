import { getBoundsAround, getDistanceKm, normalizeLongitude } from '../geo/index.js';
import {
  encodeRecordPrefix,
  findFirstRowIndex,
  getLatitudeBand,
  readArea,
  readPlace,
  readPosition,
  readRank,
} from './records.js';

const NEAREST_SEARCH_RADII_KM = [20, 100, 500, 2000];

/** A town that ranks this much higher than another names positions twice as far away. */
const RANK_PER_DOUBLED_RADIUS = 14;

/** Much of central Rome is nearer to the Vatican's centre than to Rome's. */
const VATICAN_RADIUS_KM = 0.5;

function listRowsInBounds(placeIndex, layers, bounds) {
  const west = normalizeLongitude(bounds.west);
  const east = west + Math.min(359.99, bounds.east - bounds.west);
  const longitudeRanges = [[west, Math.min(180, east)]];
  if (east > 180) longitudeRanges.push([-180, east - 360]);

  const rowIndexes = [];
  const lastBand = getLatitudeBand(bounds.north);
  for (const layer of layers) {
    for (let band = getLatitudeBand(bounds.south); band <= lastBand; band += 1) {
      for (const [minLng, maxLng] of longitudeRanges) {
        const start = findFirstRowIndex(placeIndex, encodeRecordPrefix(layer, band, minLng));
        // "~" sorts after every digit, which includes the records at `maxLng`.
        const end = findFirstRowIndex(placeIndex, `${encodeRecordPrefix(layer, band, maxLng)}~`);
        for (let rowIndex = start; rowIndex < end; rowIndex += 1) rowIndexes.push(rowIndex);
      }
    }
  }
  return rowIndexes;
}

/** Returns `{ rowIndex, distanceKm }` for the rows of `layers` within `radiusKm`, nearest first. */
export function listNearbyRows(placeIndex, layers, position, radiusKm) {
  return listRowsInBounds(placeIndex, layers, getBoundsAround(position, radiusKm))
    .map((rowIndex) => ({
      rowIndex,
      distanceKm: getDistanceKm(position, readPosition(placeIndex, rowIndex)),
    }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => a.distanceKm - b.distanceKm);
}

/**
 * Returns the town that names `position`, with its `distanceKm`, or null when none is within
 * 2,000 km. A city wins over a slightly nearer suburb, but only in the nearest town's country and
 * time zone.
 */
export function findNearestPlace(placeIndex, position) {
  for (const radiusKm of NEAREST_SEARCH_RADII_KM) {
    const rows = listNearbyRows(placeIndex, ['city', 'town'], position, radiusKm).filter(
      ({ rowIndex, distanceKm }) =>
        distanceKm <= VATICAN_RADIUS_KM || readArea(placeIndex, rowIndex).countryCode !== 'VA',
    );
    if (rows.length === 0) continue;

    const nearestArea = readArea(placeIndex, rows[0].rowIndex);
    const getWeightedDistance = ({ rowIndex, distanceKm }) =>
      (distanceKm + 1) / 2 ** (readRank(placeIndex, rowIndex) / RANK_PER_DOUBLED_RADIUS);
    const bestRow = rows
      .filter(({ rowIndex }) => {
        const { countryCode, timezone } = readArea(placeIndex, rowIndex);
        return countryCode === nearestArea.countryCode && timezone === nearestArea.timezone;
      })
      .reduce((best, row) => (getWeightedDistance(row) < getWeightedDistance(best) ? row : best));
    return { ...readPlace(placeIndex, bestRow.rowIndex), distanceKm: bestRow.distanceKm };
  }
  return null;
}

/** Returns the best-known places in `bounds` that suit a map of that extent, highest rank first. */
export function findPlacesInBounds(placeIndex, bounds, maxResultCount) {
  const spanDegrees = Math.max(bounds.north - bounds.south, bounds.east - bounds.west);
  const layers = ['city'];
  if (spanDegrees < 5) layers.push('town', 'island', 'nature');
  if (spanDegrees < 0.4) layers.push('landmark');
  return listRowsInBounds(placeIndex, layers, bounds)
    .map((rowIndex) => ({ rowIndex, rank: readRank(placeIndex, rowIndex) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, maxResultCount)
    .map(({ rowIndex }) => readPlace(placeIndex, rowIndex));
}
